import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { OPPONENT_IDS } from '../../domain/karuta/opponent';
import type { GameType } from '../../domain/karuta/rules';
import { poemNumberSchema } from '../../domain/poem';

export interface GameRequest extends GameType {
  /** Replaces the selected card set, in the drill that Results offers. */
  poemNumbers?: number[];
}

const poemNumbersSchema = z
  .string()
  .transform((text) => [...new Set(text.split(',').map(Number))])
  .pipe(z.array(poemNumberSchema))
  .optional();

const gameParamsSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('solo') }),
  z.object({ mode: z.literal('match'), opponent: z.enum(OPPONENT_IDS) }),
  z.object({ mode: z.literal('drill'), poemNumbers: poemNumbersSchema }),
]);

const resultsParamsSchema = z.object({
  resultId: z.coerce.number().int(),
  poemNumbers: poemNumbersSchema,
});

function formatPoemNumbersParam(poemNumbers?: number[]): string {
  return poemNumbers ? `&poemNumbers=${poemNumbers.join()}` : '';
}

export function getGamePath(
  screen: 'setup' | 'play',
  { mode, opponent, poemNumbers }: GameRequest,
): string {
  const opponentParam = opponent ? `&opponent=${opponent}` : '';
  return `/karuta/${screen}?mode=${mode}${opponentParam}${formatPoemNumbersParam(poemNumbers)}`;
}

export function getResultsPath(resultId: number, poemNumbers?: number[]): string {
  return `/karuta/results?resultId=${resultId}${formatPoemNumbersParam(poemNumbers)}`;
}

/** Returns null when the route's parameters are invalid. */
export function useGameRequest(): GameRequest | null {
  const { data } = gameParamsSchema.safeParse(useLocalSearchParams());
  return data ? { opponent: null, ...data } : null;
}

/** Returns no `resultId` when the route's parameters are invalid. */
export function useResultsParams(): Partial<z.infer<typeof resultsParamsSchema>> {
  return resultsParamsSchema.safeParse(useLocalSearchParams()).data ?? {};
}
