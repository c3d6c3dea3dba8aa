import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/use-settings';
import { ToggleRow } from '../../ui/controls/toggle-row';
import { TitledPanel } from './titled-panel';

export function SoundSettings() {
  const { t } = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <TitledPanel title={t('sections.sound')}>
      <ToggleRow
        title={t('voice.title')}
        subtitle={t('voice.subtitle')}
        isOn={settings.isVoiceEnabled}
        onChange={(isVoiceEnabled) => updateSettings({ isVoiceEnabled })}
      />
    </TitledPanel>
  );
}
