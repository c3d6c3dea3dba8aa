import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { LANGUAGE_SETTINGS, TEXT_SCALES, type Settings } from '../../domain/settings';
import { useSettings } from '../../hooks/use-settings';
import { ChoiceRow } from '../../ui/controls/choice-row';
import { ToggleRow } from '../../ui/controls/toggle-row';
import { PoemLines } from '../../ui/poem/poem-lines';
import { Text } from '../../ui/text/text';
import { colors, radii, spacing } from '../../ui/theme';
import { TitledPanel } from './titled-panel';

const TEXT_SIZE_NAMES = { 1: 'standard', 1.15: 'large', 1.3: 'largest' } as const satisfies Record<
  Settings['textScale'],
  string
>;
const SAMPLE_POEM = getPoem(1);

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const [settings, updateSettings] = useSettings();

  return (
    <TitledPanel title={t('sections.display')}>
      <ToggleRow
        title={t('seasonalDecor.title')}
        subtitle={t('seasonalDecor.subtitle')}
        isOn={settings.seasonalDecor}
        onChange={(seasonalDecor) => updateSettings({ seasonalDecor })}
      />
      <ToggleRow
        title={t('noVoicingMarks.title')}
        subtitle={t('noVoicingMarks.subtitle')}
        isOn={settings.noVoicingMarks}
        onChange={(noVoicingMarks) => updateSettings({ noVoicingMarks })}
      />
      <ChoiceRow
        label={t('textSize.title')}
        options={TEXT_SCALES.map((value) => ({
          value,
          label: t(`textSize.${TEXT_SIZE_NAMES[value]}`),
        }))}
        selectedValue={settings.textScale}
        onSelect={(textScale) => updateSettings({ textScale })}
      >
        <View style={styles.sample}>
          <Text variant="label" size={12} color="accentText">
            {t('textSize.sample')}
          </Text>
          <PoemLines poem={SAMPLE_POEM} />
        </View>
      </ChoiceRow>
      <ChoiceRow
        label={t('language.title')}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
        selectedValue={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
    </TitledPanel>
  );
}

const styles = StyleSheet.create({
  sample: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
});
