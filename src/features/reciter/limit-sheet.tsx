import { router } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { TextButton } from '../../ui/controls/text-button';
import { Sheet } from '../../ui/screen/sheet';
import { playReading } from './navigation';

export function LimitSheet({ canResume, onClose }: { canResume: boolean; onClose: () => void }) {
  const { t } = useTranslation(['reciter', 'common']);

  function resumeReading() {
    onClose();
    playReading();
  }

  function openUnlock() {
    onClose();
    router.navigate('/unlock');
  }

  return (
    <Sheet
      pose="greeting"
      title={t('limit.title')}
      message={t(canResume ? 'limit.resumableMessage' : 'limit.message')}
      onClose={onClose}
    >
      {canResume && (
        <Button icon={PlayIcon} isIconFilled label={t('limit.resume')} onPress={resumeReading} />
      )}
      <Button
        variant="secondary"
        icon={LockKeyIcon}
        isIconFilled
        label={t('limit.unlock')}
        onPress={openUnlock}
      />
      <TextButton label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}
