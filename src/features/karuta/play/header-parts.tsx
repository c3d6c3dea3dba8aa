import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { useTranslation } from 'react-i18next';

import { isDeadReading } from '../../../domain/karuta/reading';
import { countPlayedCards } from '../../../domain/karuta/takes';
import { ProgressBar } from '../../../ui/indicators/progress-bar';
import { FeedbackHeaderButton } from '../../../ui/screen/feedback-links';
import { HeaderButton } from '../../../ui/screen/header';
import { Quantity } from '../../../ui/text/quantity';
import {
  useGameActor,
  useGameRules,
  useReportablePoemNumber,
  useScoredOutcome,
  useTakes,
} from './game-actor';

export function PauseButton() {
  const { t } = useTranslation('karuta');
  const actor = useGameActor();
  return (
    <HeaderButton
      label={t('play.pause')}
      icon={PauseIcon}
      onPress={() => actor.send({ type: 'pause' })}
    />
  );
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
