import { FeedbackHeaderButton } from '../../../ui/screen/feedback-links';
import { PauseButton } from '../../../ui/screen/pause-menu';
import { useGameActor, useReportablePoemNumber } from './game-actor';

export function GamePauseButton() {
  const actor = useGameActor();
  return <PauseButton onPress={() => actor.send({ type: 'pause' })} />;
}

export function GameFeedbackButton() {
  return <FeedbackHeaderButton poemNumber={useReportablePoemNumber()} />;
}
