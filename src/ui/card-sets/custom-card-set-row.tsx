import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomCardSet } from '../../domain/card-sets';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { spacing } from '../theme';

interface CustomCardSetRowProps extends ComponentProps<typeof Touchable> {
  cardSet: CustomCardSet;
  leading: ReactNode;
  subtitle: string;
}

/** A row for a `ListPanel`, with a second button that opens the editor. */
export function CustomCardSetRow({
  cardSet,
  leading,
  subtitle,
  ...touchableProps
}: CustomCardSetRowProps) {
  const { t } = useTranslation('cardSets');
  return (
    <View style={styles.row}>
      <Touchable {...touchableProps} style={styles.control}>
        {leading}
        <View style={styles.texts}>
          <Text variant="bodyBold" isUserText>
            {cardSet.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={t('edit', { name: cardSet.name })}
        icon={PencilSimpleIcon}
        variant="surface"
        onPress={() => router.navigate(`/card-sets/edit?customId=${cardSet.customId}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xxs },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
