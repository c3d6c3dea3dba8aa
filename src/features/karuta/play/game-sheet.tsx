import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SubtitlesIcon } from 'phosphor-react-native/src/icons/Subtitles';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { useLayout } from '../../../ui/layout/use-layout';
import { ConfirmationActions } from '../../../ui/screen/confirmation-sheet';
import { FeedbackRows } from '../../../ui/screen/feedback-links';
import { Sheet } from '../../../ui/screen/sheet';
import { ListPanel } from '../../../ui/surfaces/panel';
import { ShowTextToggle, VoicingMarksToggle } from '../display-toggles';
import type { GameRequest } from '../routes';
import { useGameSelector, useReportablePoemNumber } from './game-actor';
import { useGameFlow } from './use-game-flow';

function PauseOptions() {
  return (
    <ListPanel>
      <ShowTextToggle leading={<Icon glyph={SubtitlesIcon} color="secondary" />} />
      <VoicingMarksToggle leading={<Icon glyph={CardsIcon} color="secondary" />} />
      <FeedbackRows poemNumber={useReportablePoemNumber()} />
    </ListPanel>
  );
}

/** Every branch returns a `Sheet` at its root, so that one modal stays mounted between steps. */
export function GameSheet({ request }: { request: GameRequest }) {
  const { t } = useTranslation('karuta');
  const { step, resumeGame, closeGuide, saveResult, requestQuit, quitGame } = useGameFlow(request);
  const isPaused = useGameSelector((snapshot) => snapshot.matches('paused'));
  const { isShort, isNarrowForText } = useLayout();
  const quitButton = <Button variant="secondary" label={t('pause.quit')} onPress={requestQuit} />;

  if (step === 'deadCardGuide') {
    return (
      <Sheet
        pose="reading"
        title={t('competition.guideTitle')}
        message={t('competition.guideMessage')}
        onClose={closeGuide}
      >
        <Button label={t('competition.guideAction')} onPress={closeGuide} />
      </Sheet>
    );
  }
  if (step === 'confirmingQuit') {
    return (
      <Sheet
        pose="thinking"
        title={t('quit.title')}
        message={t('quit.message')}
        onClose={resumeGame}
      >
        <ConfirmationActions
          confirmLabel={t('quit.confirm')}
          cancelLabel={t('quit.cancel')}
          onConfirm={quitGame}
          onCancel={resumeGame}
        />
      </Sheet>
    );
  }
  if (step === 'unsaved') {
    return (
      <Sheet pose="thinking" title={t('unsaved.title')} onClose={requestQuit}>
        <Button label={t('unsaved.save')} onPress={saveResult} />
        {quitButton}
      </Sheet>
    );
  }
  if (step === 'leaving' || !isPaused) return null;

  const mayScroll = isShort || isNarrowForText;
  return (
    <Sheet title={t('pause.title')} onClose={resumeGame}>
      {!mayScroll && <PauseOptions />}
      <Button icon={PlayIcon} isIconFilled label={t('pause.resume')} onPress={resumeGame} />
      {quitButton}
      {mayScroll && <PauseOptions />}
    </Sheet>
  );
}
