import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { SubtitlesIcon } from 'phosphor-react-native/src/icons/Subtitles';
import { useTranslation } from 'react-i18next';

import { DEAD_CARD_PENALTY } from '../../../domain/karuta/score';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { getConfirmationSheetProps } from '../../../ui/screen/confirmation-sheet';
import { PauseMenu } from '../../../ui/screen/pause-menu';
import { Sheet } from '../../../ui/screen/sheet';
import { ShowTextToggle, VoicingMarksToggle } from '../display-toggles';
import type { GameRequest } from '../routes';
import { useGameSelector, useReportablePoemNumber } from './game-actor';
import { useGameFlow } from './use-game-flow';

function GamePauseMenu(props: { onResume: () => void; onQuit: () => void }) {
  const { t } = useTranslation('karuta');
  return (
    <PauseMenu
      {...props}
      poemNumber={useReportablePoemNumber()}
      resumeLabel={t('pause.resume')}
      quitLabel={t('pause.quit')}
    >
      <ShowTextToggle leading={<Icon glyph={SubtitlesIcon} color="secondary" />} />
      <VoicingMarksToggle leading={<Icon glyph={CardsIcon} color="secondary" />} />
    </PauseMenu>
  );
}

/** Every branch returns a `Sheet` at its root, so that one modal stays mounted between steps. */
export function GameSheet({ request }: { request: GameRequest }) {
  const { t } = useTranslation(['karuta', 'common']);
  const { step, resumeGame, closeGuide, saveResult, requestQuit, cancelQuit, quitGame } =
    useGameFlow(request);
  const isPaused = useGameSelector((snapshot) => snapshot.matches('paused'));

  if (step === 'deadCardGuide') {
    const penalty = request.opponent
      ? t('competition.cardPenalty')
      : t('competition.pointPenalty', { points: DEAD_CARD_PENALTY });
    return (
      <Sheet
        pose="reading"
        title={t('competition.guideTitle')}
        message={t('competition.guideMessage', { penalty })}
        onClose={closeGuide}
      >
        <Button label={t('competition.guideAction')} onPress={closeGuide} />
      </Sheet>
    );
  }
  if (step === 'confirmingQuit') {
    const sheetProps = getConfirmationSheetProps({
      title: t('quit.title'),
      message: t('quit.message'),
      confirmLabel: t('quit.confirm'),
      cancelLabel: t('quit.cancel'),
      onConfirm: quitGame,
      onCancel: cancelQuit,
    });
    return <Sheet {...sheetProps} />;
  }
  if (step === 'unsaved') {
    return (
      <Sheet pose="thinking" title={t('unsaved.title')} onClose={requestQuit}>
        <Button label={t('unsaved.save')} onPress={saveResult} />
        <Button variant="secondary" label={t('pause.quit')} onPress={requestQuit} />
      </Sheet>
    );
  }
  if (step === 'leaving' || !isPaused) return null;

  return (
    <Sheet title={t('common:paused')} onClose={resumeGame}>
      <GamePauseMenu onResume={resumeGame} onQuit={requestQuit} />
    </Sheet>
  );
}
