import type { RandomSource } from '../random';

export const OPPONENT_IDS = ['fawn', 'cat', 'master'] as const;
export type OpponentId = (typeof OPPONENT_IDS)[number];

const MISS_PROBABILITY = 0.05;

/** Measured from the end of the deciding syllables. */
export const OPPONENT_REACTION_RANGES = {
  fawn: { minMs: 3000, maxMs: 5000 },
  cat: { minMs: 1500, maxMs: 3000 },
  master: { minMs: 600, maxMs: 1200 },
} satisfies Record<OpponentId, unknown>;

/** Returns null for a miss: the opponent does not take during that reading. */
export function sampleOpponentReactionMs(
  opponent: OpponentId,
  random: RandomSource,
): number | null {
  if (random() < MISS_PROBABILITY) return null;
  const { minMs, maxMs } = OPPONENT_REACTION_RANGES[opponent];
  return Math.round(minMs + random() * (maxMs - minMs));
}
