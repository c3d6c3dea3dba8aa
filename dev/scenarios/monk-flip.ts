import { getPoem } from '../../src/content/poems';
import { replaceMonkFlipGame } from '../../src/db/monk-flip-games';
import { writeSettings } from '../../src/db/settings';
import { getItemAt } from '../../src/domain/arrays';
import { flipCard } from '../../src/domain/monk-flip/flip';
import type { MonkFlipGame, OptionalRules } from '../../src/domain/monk-flip/game';
import { MONK_FLIP_SETUP, type MonkFlipSetup } from '../../src/domain/monk-flip/setup';
import { ALL_POEM_NUMBERS, POEM_COUNT } from '../../src/domain/poem';
import type { Scenario } from './scenario';

export const SAMPLE_CARDS = {
  nobleman: 24,
  princess: 57,
  monk: 86,
  semimaru: 10,
  emperor: 1,
  secondEmperor: 99,
  empressJito: 2,
};

const SHORT_NAMES = ['Aki', 'Ben', 'Chie'];
const FAMILY_NAMES = ['おじいちゃん', 'さくら', 'おかあさん', 'はると', 'ゆい', 'おとうさん'];
const LONGEST_NAMES = [
  'じゅげむじゅげむごこうの',
  '👨‍👩‍👧‍👦👍🏽🇯🇵🌸🎍🎌🐰🦌🐱🍊🎴🗻',
  'Christabella',
  'WWWWWWWWWWWW',
  '勘解由小路左衛門三郎太郎',
  'Grandma 👵🏻🇯🇵🌸🎍',
];

export interface SampleGameOptions extends Partial<OptionalRules> {
  names?: string[];
  /** Every player but the first is a computer. */
  hasComputers?: boolean;
  handCounts?: number[];
  pileCount?: number;
  topCards?: number[];
}

/** Returns a game at the first player's turn. The deck has every card that is not yet in play. */
export function createSampleGame({
  names = SHORT_NAMES,
  hasComputers = false,
  handCounts = [0, 0, 0],
  pileCount = 0,
  topCards = [],
  monkRule = false,
  emperorRule = false,
}: SampleGameOptions = {}): MonkFlipGame {
  const deckCount = handCounts.reduce(
    (count, handCount) => count - handCount,
    POEM_COUNT - pileCount,
  );
  return {
    players: handCounts.map((handCount, playerIndex) => {
      const isComputer = hasComputers && playerIndex > 0;
      return { name: isComputer ? '' : getItemAt(names, playerIndex), isComputer, handCount };
    }),
    pileCount,
    deck: [...new Set([...topCards, ...ALL_POEM_NUMBERS])].slice(0, deckCount),
    currentPlayerIndex: 0,
    monkRule,
    emperorRule,
    state: 'playing',
    lastFlip: null,
  };
}

export function createGameScenario(options: SampleGameOptions): Scenario {
  return ({ database }) => replaceMonkFlipGame(database, createSampleGame(options));
}

/** Stores a game whose first player has just flipped `poemNumber`. */
function createFlipScenario(poemNumber: number, options: SampleGameOptions = {}): Scenario {
  const defaults = {
    names: FAMILY_NAMES,
    handCounts: [10, 9, 11, 0],
    pileCount: 7,
    monkRule: true,
    emperorRule: true,
  };
  return ({ database }) => {
    const game = createSampleGame({ ...defaults, ...options, topCards: [poemNumber] });
    replaceMonkFlipGame(database, flipCard(game, getPoem));
  };
}

function createSetupScenario(setup: Partial<MonkFlipSetup>): Scenario {
  return ({ database }) => writeSettings(database, MONK_FLIP_SETUP, setup);
}

export const monkFlipScenarios = {
  monkFlipFamilySetup: createSetupScenario({
    names: FAMILY_NAMES.slice(0, 4),
    computerCount: 4,
    emperorRule: true,
  }),
  monkFlipLongNamesSetup: createSetupScenario({ names: LONGEST_NAMES }),
  monkFlipFirstTurn: createGameScenario({}),
  monkFlipBeforeMonk: createGameScenario({
    handCounts: [4, 2, 3],
    topCards: [SAMPLE_CARDS.monk, SAMPLE_CARDS.princess],
  }),
  monkFlipBeforeComputerTurn: createGameScenario({
    hasComputers: true,
    handCounts: [4, 7, 3],
    pileCount: 3,
    topCards: [SAMPLE_CARDS.nobleman],
  }),
  monkFlipPrincess: createFlipScenario(SAMPLE_CARDS.princess),
  monkFlipMonk: createFlipScenario(SAMPLE_CARDS.monk, { names: SHORT_NAMES, handCounts: [4, 21] }),
  monkFlipComputers: createFlipScenario(SAMPLE_CARDS.empressJito, {
    names: SHORT_NAMES,
    hasComputers: true,
    handCounts: [3, 9, 11, 0, 5, 2],
  }),
  monkFlipLongNames: createFlipScenario(SAMPLE_CARDS.semimaru, {
    names: LONGEST_NAMES,
    handCounts: [10, 9, 11, 0, 25, 2],
  }),
  monkFlipLastCard: createGameScenario({
    handCounts: [52, 30, 17],
    topCards: [SAMPLE_CARDS.nobleman],
  }),
  monkFlipWinner: createFlipScenario(SAMPLE_CARDS.nobleman, {
    names: SHORT_NAMES,
    hasComputers: true,
    handCounts: [30, 52, 17],
    pileCount: 0,
  }),
  monkFlipTie: createFlipScenario(SAMPLE_CARDS.nobleman, {
    handCounts: [26, 27, 19, 8, 13, 0],
    pileCount: 6,
  }),
  monkFlipLongNamesTie: createFlipScenario(SAMPLE_CARDS.nobleman, {
    names: LONGEST_NAMES,
    handCounts: [26, 27, 19, 8, 13, 0],
    pileCount: 6,
  }),
  monkFlipDraw: createFlipScenario(SAMPLE_CARDS.semimaru, {
    handCounts: [26, 27, 19, 8, 13, 0],
    pileCount: 6,
  }),
} satisfies Record<string, Scenario>;
