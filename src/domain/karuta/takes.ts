import { z } from 'zod';

import { poemNumberSchema } from '../poem';

const FOLLOW_UP_CARD_COUNT = 8;

export const takeSchema = z.object({
  /** The poem that was read. */
  poemNumber: poemNumberSchema,
  responseTimeMs: z.int().nonnegative(),
  fault: z.boolean(),
  /** The card went to the opponent, through its own take or the player's fault. */
  byOpponent: z.boolean(),
  /** A dead reading is stored only when it ends in a fault. */
  isDeadCard: z.boolean(),
});

export type Take = z.infer<typeof takeSchema>;

export function isPlayerTake(take: Take): boolean {
  return !take.fault && !take.byOpponent;
}

export function countPlayerTakes(takes: readonly Take[]): number {
  return takes.filter(isPlayerTake).length;
}

export function countOpponentCards(takes: readonly Take[]): number {
  return takes.filter((take) => take.byOpponent).length;
}

/** Counts the cards that have left the field. */
export function countPlayedCards(takes: readonly Take[]): number {
  return takes.filter((take) => !take.isDeadCard).length;
}

/** Counts the player's consecutive takes at the end of `takes`. */
export function countTakeStreak(takes: readonly Take[]): number {
  return takes.reduce((streak, take) => (isPlayerTake(take) ? streak + 1 : 0), 0);
}

/** Averages the player's takes, and returns null when there is none. */
export function calculateAverageResponseMs(takes: readonly Take[]): number | null {
  const playerTakes = takes.filter(isPlayerTake);
  if (playerTakes.length === 0) return null;
  const totalMs = playerTakes.reduce((sumMs, take) => sumMs + take.responseTimeMs, 0);
  return Math.round(totalMs / playerTakes.length);
}

/** Returns the player's takes, slowest first. */
export function sortSlowestTakes(takes: readonly Take[]): Take[] {
  return takes
    .filter(isPlayerTake)
    .sort((first, second) => second.responseTimeMs - first.responseTimeMs);
}

/** Returns the worst take of each card: faults, then the opponent's takes, then the slowest. */
export function rankWorstTakes(takes: readonly Take[]): Take[] {
  const rankedTakes = [
    ...takes.filter((take) => take.fault && !take.isDeadCard),
    ...takes.filter((take) => take.byOpponent),
    ...sortSlowestTakes(takes),
  ];
  const poemNumbers = rankedTakes.map((take) => take.poemNumber);
  return rankedTakes.filter((take, index) => poemNumbers.indexOf(take.poemNumber) === index);
}

/** Selects the cards of the drill that Results offers. */
export function selectFollowUpTakes(takes: readonly Take[]): Take[] {
  return rankWorstTakes(takes).slice(0, FOLLOW_UP_CARD_COUNT);
}
