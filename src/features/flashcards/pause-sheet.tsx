import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { ConfirmationActions } from '../../ui/screen/confirmation-sheet';
import { FeedbackRows } from '../../ui/screen/feedback-links';
import { Sheet } from '../../ui/screen/sheet';
import { ListPanel } from '../../ui/surfaces/panel';

interface PauseSheetProps {
  poemNumber: number;
  onResume: () => void;
  onQuit: () => void;
}

export function PauseSheet({ poemNumber, onResume, onQuit }: PauseSheetProps) {
  const { t } = useTranslation('flashcards');
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const resumeButton = (
    <Button label={t('pause.resume')} icon={PlayIcon} isIconFilled onPress={onResume} />
  );

  if (isConfirmingQuit) {
    return (
      <Sheet
        pose="thinking"
        title={t('quit.title')}
        message={t('quit.message')}
        onClose={() => setIsConfirmingQuit(false)}
      >
        <ConfirmationActions
          confirmLabel={t('quit.confirm')}
          cancelLabel={t('pause.resume')}
          onConfirm={onQuit}
          onCancel={onResume}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('pause.title')} message={t('pause.message')} onClose={onResume}>
      <ListPanel>
        <FeedbackRows poemNumber={poemNumber} />
      </ListPanel>
      {resumeButton}
      <Button
        variant="secondary"
        label={t('pause.quit')}
        onPress={() => setIsConfirmingQuit(true)}
      />
    </Sheet>
  );
}
