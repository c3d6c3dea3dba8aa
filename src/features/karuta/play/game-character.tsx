import type { ImageStyle, StyleProp } from 'react-native';

import { Character } from '../../../ui/art/character';
import { getOpponentExpression, getRabbitPose } from './character-reactions';
import { useGameRules, useScoredOutcome } from './game-actor';

/** The opponent, or the rabbit without one. It reacts to each outcome. */
export function GameCharacter(props: { height: number; style?: StyleProp<ImageStyle> }) {
  const { opponent } = useGameRules();
  const outcome = useScoredOutcome();
  if (opponent) {
    return <Character name={`opponent-${opponent}-${getOpponentExpression(outcome)}`} {...props} />;
  }
  return <Character name={`rabbit-${getRabbitPose(outcome)}`} {...props} />;
}
