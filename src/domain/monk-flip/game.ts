import { z } from 'zod';

import { getItemAt } from '../arrays';
import { ALL_POEM_NUMBERS, poemNumberSchema } from '../poem';
import { shuffleItems, type RandomSource } from '../random';
import { normalizePlayerName } from './player-name';
import type { MonkFlipSetup } from './setup';

export const playerSchema = z.object({
  /** Empty for the default name, which depends on the language. */
  name: z.string(),
  isComputer: z.boolean(),
  handCount: z.int().min(0),
});

export const flipSchema = z.object({
  poemNumber: poemNumberSchema,
  playerIndex: z.int().min(0),
  /** `emperor` and `specialMonk` occur only while their rule is on. */
  cardKind: z.enum(['nobleman', 'princess', 'monk', 'specialMonk', 'emperor']),
  hasExtraFlip: z.boolean(),
  /** Indexed by player. */
  handCountChanges: z.array(z.int()),
});

export type Player = z.infer<typeof playerSchema>;
export type Flip = z.infer<typeof flipSchema>;
export type CardKind = Flip['cardKind'];

export interface OptionalRules {
  monkRule: boolean;
  emperorRule: boolean;
}

export interface MonkFlipGame extends OptionalRules {
  players: Player[];
  pileCount: number;
  /** Poem numbers, top card first. */
  deck: number[];
  currentPlayerIndex: number;
  state: 'playing' | 'finished';
  lastFlip: Flip | null;
}

export function createPlayers({ mode, names, computerCount }: MonkFlipSetup): Player[] {
  const people = names.map((name) => ({
    name: normalizePlayerName(name),
    isComputer: false,
    handCount: 0,
  }));
  if (mode === 'group') return people;
  const computers = Array.from({ length: computerCount }, () => ({
    name: '',
    isComputer: true,
    handCount: 0,
  }));
  return [getItemAt(people, 0), ...computers];
}

export function createGame(
  players: readonly Player[],
  { monkRule, emperorRule }: OptionalRules,
  random: RandomSource,
): MonkFlipGame {
  return {
    players: players.map((player) => ({ ...player, handCount: 0 })),
    pileCount: 0,
    deck: shuffleItems(ALL_POEM_NUMBERS, random),
    currentPlayerIndex: 0,
    monkRule,
    emperorRule,
    state: 'playing',
    lastFlip: null,
  };
}

export function isComputerTurn(game: MonkFlipGame): boolean {
  return game.state === 'playing' && getItemAt(game.players, game.currentPlayerIndex).isComputer;
}
