import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../../ui/screen/navigate-back';
import { PauseMenu } from '../../../ui/screen/pause-menu';
import { Sheet } from '../../../ui/screen/sheet';

interface PauseSheetProps {
  /** The face-up card, or null before the first flip. */
  poemNumber: number | null;
  onResume: () => void;
}

export function PauseSheet({ poemNumber, onResume }: PauseSheetProps) {
  const { t } = useTranslation(['monkFlip', 'common']);
  return (
    <Sheet title={t('common:paused')} onClose={onResume}>
      <PauseMenu
        poemNumber={poemNumber}
        resumeLabel={t('setup.resume')}
        quitLabel={t('pause.leave')}
        onResume={onResume}
        onQuit={navigateBack}
      />
    </Sheet>
  );
}
