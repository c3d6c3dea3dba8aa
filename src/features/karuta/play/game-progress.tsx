import { isDeadReading } from '../../../domain/karuta/reading';
import { countPlayedCards } from '../../../domain/karuta/takes';
import { ProgressBar } from '../../../ui/indicators/progress-bar';
import { CardCounter } from '../../../ui/screen/card-counter';
import { useGameRules, useScoredOutcome, useTakes } from './game-actor';

/** The number advances with the next reading, whether or not that one is dead. */
export function GameCardCounter() {
  const { cardCount } = useGameRules();
  const outcome = useScoredOutcome();
  const isCurrentCardCounted = outcome !== null && !isDeadReading(outcome.reading);
  return (
    <CardCounter
      cardNumber={countPlayedCards(useTakes()) + (isCurrentCardCounted ? 0 : 1)}
      cardCount={cardCount}
    />
  );
}

export function GameProgressBar() {
  const { cardCount } = useGameRules();
  return <ProgressBar fraction={countPlayedCards(useTakes()) / cardCount} />;
}
