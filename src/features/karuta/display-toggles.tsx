import { useTranslation } from 'react-i18next';

import { KARUTA_SETTINGS } from '../../domain/karuta/rules';
import { useIsMuted } from '../../hooks/use-is-muted';
import { useSettings, useSettingsSection } from '../../hooks/use-settings';
import type { ListRowProps } from '../../ui/controls/list-row';
import { ToggleRow } from '../../ui/controls/toggle-row';

type DisplayToggleProps = Pick<ListRowProps, 'leading'>;

export function ShowTextToggle({ leading }: DisplayToggleProps) {
  const { t } = useTranslation('karuta');
  const [{ showsText }, updateSettings] = useSettingsSection(KARUTA_SETTINGS);
  return (
    <ToggleRow
      leading={leading}
      title={t('options.showsText')}
      subtitle={t(useIsMuted() ? 'options.showsTextForced' : 'options.showsTextNote')}
      isOn={showsText}
      onChange={(isOn) => updateSettings({ showsText: isOn })}
    />
  );
}

export function VoicingMarksToggle({ leading }: DisplayToggleProps) {
  const { t } = useTranslation('karuta');
  const [{ noVoicingMarks }, updateSettings] = useSettings();
  return (
    <ToggleRow
      leading={leading}
      title={t('options.noVoicingMarks')}
      isOn={noVoicingMarks}
      onChange={(isOn) => updateSettings({ noVoicingMarks: isOn })}
    />
  );
}
