import { z } from 'zod';

import type { OpponentId } from './opponent';

export const FIELD_SIZES = [4, 8] as const;
export const DEFAULT_FIELD_SIZES = { compact: 4, wide: 8 } as const;
export const MIN_POEM_COUNT = 2;
const SOLO_CARD_COUNT = 25;
const MAX_DEALT_CARD_COUNT = 20;

export type GameMode = 'solo' | 'match' | 'drill';

export const KARUTA_SETTINGS = {
  name: 'karuta',
  schema: z.object({
    /** Null until the user chooses, because the default depends on the window. */
    fieldSize: z.literal(FIELD_SIZES).nullable().catch(null),
    showsText: z.boolean().catch(true),
    hasHints: z.boolean().catch(false),
    isCompetition: z.boolean().catch(false),
    hasSeenDeadCardGuide: z.boolean().catch(false),
  }),
};

export interface GameType {
  mode: GameMode;
  /** Null unless `mode` is `match`. */
  opponent: OpponentId | null;
}

export interface GameOptions extends GameType {
  fieldSize: number;
  isCompetition: boolean;
  hasHints: boolean;
}

export interface GameRules extends GameOptions {
  /** The number of readings in the game, without those of dead cards. */
  cardCount: number;
  /** The size of the card set. */
  poemCount: number;
}

function countCards(mode: GameMode, isCompetition: boolean, poemCount: number): number {
  if (isCompetition) return Math.min(MAX_DEALT_CARD_COUNT, Math.floor(poemCount / 2));
  return mode === 'solo' ? SOLO_CARD_COUNT : Math.min(MAX_DEALT_CARD_COUNT, poemCount);
}

/** Fits `options` to a card set of `poemCount` poems. A small set shrinks the field. */
export function resolveRules(options: GameOptions, poemCount: number): GameRules {
  const { mode, opponent, hasHints } = options;
  const isCompetition = options.isCompetition && mode !== 'drill';
  const cardCount = countCards(mode, isCompetition, poemCount);
  const fieldSize = Math.min(options.fieldSize, cardCount, poemCount);
  return { mode, opponent, hasHints, isCompetition, cardCount, poemCount, fieldSize };
}
