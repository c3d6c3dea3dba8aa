import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/button';
import { FeedbackRows } from '../../../ui/screen/feedback-links';
import { navigateBack } from '../../../ui/screen/navigate-back';
import { Sheet } from '../../../ui/screen/sheet';
import { ListPanel } from '../../../ui/surfaces/panel';

interface PauseSheetProps {
  /** The face-up card, or null before the first flip. */
  poemNumber: number | null;
  onResume: () => void;
}

export function PauseSheet({ poemNumber, onResume }: PauseSheetProps) {
  const { t } = useTranslation('monkFlip');
  return (
    <Sheet title={t('pause.title')} onClose={onResume}>
      <ListPanel>
        <FeedbackRows poemNumber={poemNumber} />
      </ListPanel>
      <Button label={t('setup.resume')} icon={PlayIcon} isIconFilled onPress={onResume} />
      <Button variant="secondary" label={t('pause.leave')} onPress={navigateBack} />
    </Sheet>
  );
}
