import type { Outcome } from '../../../domain/karuta/reading';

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

export function getRabbitPose(outcome: Outcome | null) {
  return outcome ? RABBIT_POSES[outcome.kind] : 'reading';
}
