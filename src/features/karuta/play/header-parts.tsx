import { useTranslation } from 'react-i18next';

import { isDeadReading } from '../../../domain/karuta/reading';
import { countPlayedCards } from '../../../domain/karuta/takes';
import { ProgressBar } from '../../../ui/indicators/progress-bar';
import { FeedbackHeaderButton } from '../../../ui/screen/feedback-links';
import { PauseButton } from '../../../ui/screen/pause-menu';
import { Quantity } from '../../../ui/text/quantity';
import {
  useGameActor,
  useGameRules,
  useReportablePoemNumber,
  useScoredOutcome,
  useTakes,
} from './game-actor';

export function GamePauseButton() {
  const actor = useGameActor();
  return <PauseButton onPress={() => actor.send({ type: 'pause' })} />;
}

export function GameFeedbackButton() {
  return <FeedbackHeaderButton poemNumber={useReportablePoemNumber()} />;
}

/** The number advances with the next reading, whether or not that one is dead. */
export function CardCounter() {
  const { t } = useTranslation('karuta');
  const { cardCount } = useGameRules();
  const outcome = useScoredOutcome();
  const isCurrentCardCounted = outcome !== null && !isDeadReading(outcome.reading);
  return (
    <Quantity
      value={countPlayedCards(useTakes()) + (isCurrentCardCounted ? 0 : 1)}
      unit={t('play.totalCards', { cardCount })}
      size={30}
      color="onInverse"
      unitColor="onInverseMuted"
    />
  );
}

export function GameProgressBar() {
  const { cardCount } = useGameRules();
  return <ProgressBar fraction={countPlayedCards(useTakes()) / cardCount} />;
}
