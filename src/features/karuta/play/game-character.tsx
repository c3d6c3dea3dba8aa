import type { ImageStyle, StyleProp } from 'react-native';

import type { Outcome } from '../../../domain/karuta/reading';
import { Character } from '../../../ui/art/character';
import { useGameRules, useScoredOutcome } from './game-actor';

const OPPONENT_EXPRESSIONS = {
  take: 'surprised',
  fault: 'happy',
  opponentTake: 'happy',
  pass: 'neutral',
} as const;
const RABBIT_POSES = {
  take: 'cheering',
  fault: 'thinking',
  opponentTake: 'thinking',
  pass: 'greeting',
} as const;

export function getOpponentExpression(outcome: Outcome | null) {
  return outcome ? OPPONENT_EXPRESSIONS[outcome.kind] : 'neutral';
}

/** The opponent, or the rabbit without one. It reacts to each outcome. */
export function GameCharacter(props: { height: number; style?: StyleProp<ImageStyle> }) {
  const { opponent } = useGameRules();
  const outcome = useScoredOutcome();
  if (opponent) {
    return <Character name={`opponent-${opponent}-${getOpponentExpression(outcome)}`} {...props} />;
  }
  return (
    <Character name={`rabbit-${outcome ? RABBIT_POSES[outcome.kind] : 'reading'}`} {...props} />
  );
}
