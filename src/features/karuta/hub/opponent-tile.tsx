import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { isOpponentLocked } from '../../../domain/locks';
import { useEntitlement } from '../../../hooks/use-entitlement';
import { Touchable } from '../../../ui/controls/touchable';
import { LockBadge } from '../../../ui/indicators/lock-badge';
import { useLayout } from '../../../ui/layout/use-layout';
import { Text } from '../../../ui/text/text';
import { colors, radii, shadows, spacing } from '../../../ui/theme';
import { CharacterMedallion } from '../character-medallion';
import { getGamePath } from '../routes';
import { useMatchRecordText } from '../use-records';

const NAME_SIZES = { large: 22, regular: 17 };

interface OpponentTileProps {
  opponent: OpponentId;
  discSize: number;
  /** Sets the name beside the character instead of below it. */
  isRow: boolean;
}

export function OpponentTile({ opponent, discSize, isRow }: OpponentTileProps) {
  const { t } = useTranslation(['karuta', 'common']);
  const isLocked = isOpponentLocked(opponent, useEntitlement().isUnlocked);
  const recordText = useMatchRecordText(opponent);
  const nameSize = NAME_SIZES[useLayout().isLargeWindow ? 'large' : 'regular'];
  const name = t(`opponents.${opponent}.name`);
  const level = t(`opponents.${opponent}.level`);
  const status = isLocked ? t('common:locked') : recordText;
  const path = isLocked ? '/unlock' : getGamePath('setup', { mode: 'match', opponent });

  return (
    <Touchable
      label={`${name}, ${level}, ${status}`}
      onPress={() => router.navigate(path)}
      style={isRow ? styles.row : styles.column}
    >
      <CharacterMedallion opponent={opponent} discSize={discSize} />
      <View style={[styles.nameplate, isRow ? styles.rowNameplate : styles.columnNameplate]}>
        <Text variant="label" size={13} color="accentText">
          {level}
        </Text>
        <Text variant="heading" size={nameSize} align="center">
          {name}
        </Text>
        <Text
          variant={isLocked ? 'label' : 'micro'}
          size={isLocked ? 11 : 12}
          color={isLocked ? 'secondary' : 'textSecondary'}
          align="center"
        >
          {status}
        </Text>
        {isLocked && <LockBadge style={styles.lock} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  nameplate: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderBottomWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rowNameplate: { flex: 1 },
  columnNameplate: { flexGrow: 1, alignSelf: 'stretch', marginTop: -10 },
  lock: { position: 'absolute', top: -8, right: -5 },
});
