import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemAt } from '../../../domain/arrays';
import { COMPUTER_COUNTS } from '../../../domain/monk-flip/setup';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Divider, Panel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';
import { ComputerAvatar } from '../player-avatar';
import { COMPUTER_IDS } from '../player-profiles';
import { NameField } from './name-field';
import type { SetupPanelProps } from './use-setup-draft';

/** A longer name wraps, so that the avatars stay evenly spaced. */
const MAX_NAME_WIDTH = 60;

export function ComputerPlayersPanel({
  setup: { names, computerCount },
  inputsRef,
  onChange,
}: SetupPanelProps) {
  const { t } = useTranslation('monkFlip');
  const maxNameWidth = MAX_NAME_WIDTH * useTextScale();
  return (
    <Panel>
      <Text variant="bodyBold">{t('setup.ownName')}</Text>
      <NameField
        ref={(input) => {
          inputsRef.current[0] = input;
        }}
        playerIndex={0}
        label={t('setup.ownName')}
        value={getItemAt(names, 0)}
        onChangeText={(name) => onChange({ names: [name, ...names.slice(1)] })}
      />
      <Divider />
      <Text variant="bodyBold">{t('setup.computerCount')}</Text>
      <SegmentedControl
        label={t('setup.computerCount')}
        options={COMPUTER_COUNTS.map((value) => ({
          value,
          label: t('setup.computerCountOption', { computerCount: value }),
        }))}
        selectedValue={computerCount}
        onSelect={(value) => onChange({ computerCount: value })}
      />
      <View style={styles.computers}>
        {COMPUTER_IDS.slice(0, computerCount).map((computerId) => (
          <View key={computerId} style={styles.computer}>
            <ComputerAvatar computerId={computerId} size={54} />
            <Text variant="label" size={12} align="center" style={{ maxWidth: maxNameWidth }}>
              {t(`computerNames.${computerId}`)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  computers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  computer: { alignItems: 'center', gap: spacing.xxs },
});
