import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getConfirmationSheetProps } from '../../ui/screen/confirmation-sheet';
import { PauseMenu } from '../../ui/screen/pause-menu';
import { Sheet } from '../../ui/screen/sheet';

interface PauseSheetProps {
  poemNumber: number | null;
  onResume: () => void;
  onQuit: () => void;
}

export function PauseSheet({ poemNumber, onResume, onQuit }: PauseSheetProps) {
  const { t } = useTranslation(['flashcards', 'common']);
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);

  if (isConfirmingQuit) {
    const sheetProps = getConfirmationSheetProps({
      title: t('quit.title'),
      message: t('quit.message'),
      confirmLabel: t('quit.confirm'),
      cancelLabel: t('quit.cancel'),
      onConfirm: onQuit,
      onCancel: () => setIsConfirmingQuit(false),
    });
    return <Sheet {...sheetProps} />;
  }
  return (
    <Sheet title={t('common:paused')} message={t('pause.message')} onClose={onResume}>
      <PauseMenu
        poemNumber={poemNumber}
        resumeLabel={t('pause.resume')}
        quitLabel={t('pause.quit')}
        onResume={onResume}
        onQuit={() => setIsConfirmingQuit(true)}
      />
    </Sheet>
  );
}
