import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KARUTA_SETTINGS, type GameMode } from '../../../domain/karuta/rules';
import { useSettingsSection } from '../../../hooks/use-settings';
import { ToggleRow } from '../../../ui/controls/toggle-row';
import { Tag } from '../../../ui/indicators/tag';
import { ListPanel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { ShowTextToggle, VoicingMarksToggle } from '../display-toggles';

const COMPETITION_RULES = ['deadCards', 'shortening'] as const;

export function OptionsPanel({ mode }: { mode: GameMode }) {
  const { t } = useTranslation('karuta');
  const [{ hasHints, isCompetition }, updateSettings] = useSettingsSection(KARUTA_SETTINGS);

  return (
    <ListPanel>
      <ToggleRow
        title={t('options.hints')}
        subtitle={t('options.hintsNote')}
        isOn={hasHints}
        onChange={(isOn) => updateSettings({ hasHints: isOn })}
      />
      <ShowTextToggle />
      <VoicingMarksToggle />
      {mode !== 'drill' && (
        <View style={styles.competition}>
          <ToggleRow
            title={t('options.competition')}
            isOn={isCompetition}
            onChange={(isOn) => updateSettings({ isCompetition: isOn })}
          />
          {COMPETITION_RULES.map((rule) => (
            <View key={rule} accessible style={styles.rule}>
              <Tag tone="neutral" label={t(`competition.${rule}`)} />
              <Text variant="caption" color="textSecondary" style={styles.note}>
                {t(`competition.${rule}Note`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  competition: { paddingBottom: spacing.xs },
  rule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingBottom: 6,
  },
  note: { flexShrink: 1 },
});
