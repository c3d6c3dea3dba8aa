import * as fc from 'fast-check';

import {
  createSampleGame,
  SAMPLE_CARDS,
  type SampleGameOptions,
} from '../../../dev/scenarios/monk-flip';
import { createSeededRandom } from '../../../dev/seeded-random';
import { getPoem } from '../../content/poems';
import { listCardTransfers } from './card-transfers';
import { flipCard } from './flip';
import { createGame, flipSchema, type MonkFlipGame } from './game';

const { nobleman, princess, monk, semimaru, emperor, secondEmperor, empressJito } = SAMPLE_CARDS;

function flipTopCard(poemNumber: number, options: SampleGameOptions = {}): MonkFlipGame {
  return flipCard(
    createSampleGame({ handCounts: [4, 2, 3], pileCount: 6, topCards: [poemNumber], ...options }),
    getPoem,
  );
}

function getCounts({ players, pileCount }: MonkFlipGame) {
  return { handCounts: players.map(({ handCount }) => handCount), pileCount };
}

describe('cards', () => {
  test('the flipper keeps a nobleman', () => {
    expect(getCounts(flipTopCard(nobleman))).toEqual({ handCounts: [5, 2, 3], pileCount: 6 });
  });

  test.each([76, 96])('the lay priest of poem %i is a nobleman', (poemNumber) => {
    expect(getCounts(flipTopCard(poemNumber))).toEqual({ handCounts: [5, 2, 3], pileCount: 6 });
  });

  test('a princess goes to the flipper with the pile', () => {
    expect(getCounts(flipTopCard(princess))).toEqual({ handCounts: [11, 2, 3], pileCount: 0 });
  });

  test('a monk goes to the pile with the hand', () => {
    expect(getCounts(flipTopCard(monk, { monkRule: true }))).toEqual({
      handCounts: [0, 2, 3],
      pileCount: 11,
    });
  });

  test('蝉丸 with his rule sends every hand to the pile', () => {
    expect(getCounts(flipTopCard(semimaru, { monkRule: true }))).toEqual({
      handCounts: [0, 0, 0],
      pileCount: 16,
    });
  });

  test('蝉丸 without his rule is an ordinary monk', () => {
    expect(getCounts(flipTopCard(semimaru))).toEqual({ handCounts: [0, 2, 3], pileCount: 11 });
  });

  test('an emperor is kept and leaves the pile', () => {
    expect(getCounts(flipTopCard(emperor, { emperorRule: true }))).toEqual({
      handCounts: [5, 2, 3],
      pileCount: 6,
    });
  });

  test.each([true, false])('持統天皇 takes the pile when emperorRule is %s', (emperorRule) => {
    expect(getCounts(flipTopCard(empressJito, { emperorRule }))).toEqual({
      handCounts: [11, 2, 3],
      pileCount: 0,
    });
  });
});

describe('turns', () => {
  test('the turn passes from the last player to the first', () => {
    expect(
      flipCard({ ...createSampleGame(), currentPlayerIndex: 2 }, getPoem).currentPlayerIndex,
    ).toBe(0);
  });

  test.each([emperor, empressJito])(
    'poem %i keeps the turn with the emperor rule',
    (poemNumber) => {
      expect(flipTopCard(poemNumber, { emperorRule: true }).currentPlayerIndex).toBe(0);
    },
  );

  test.each([emperor, empressJito])(
    'poem %i passes the turn without the emperor rule',
    (poemNumber) => {
      expect(flipTopCard(poemNumber).currentPlayerIndex).toBe(1);
    },
  );

  test('each of two consecutive emperors gives another flip', () => {
    const first = flipTopCard(emperor, {
      emperorRule: true,
      topCards: [emperor, secondEmperor, nobleman],
    });
    const second = flipCard(first, getPoem);
    const third = flipCard(second, getPoem);
    expect([first, second, third].map((game) => game.currentPlayerIndex)).toEqual([0, 0, 1]);
  });

  test('an emperor as the last card ends the game without another flip', () => {
    const game = flipTopCard(emperor, { emperorRule: true, handCounts: [50, 43] });
    expect(game).toMatchObject({ state: 'finished', lastFlip: { hasExtraFlip: false } });
  });

  test('the pile that remains at the end belongs to no player', () => {
    expect(getCounts(flipTopCard(nobleman, { handCounts: [50, 43] }))).toEqual({
      handCounts: [51, 43],
      pileCount: 6,
    });
  });
});

describe('card transfers', () => {
  function getTransfers(game: MonkFlipGame) {
    return listCardTransfers(flipSchema.parse(game.lastFlip));
  }

  test('a nobleman moves alone to the hand', () => {
    expect(getTransfers(flipTopCard(nobleman))).toEqual([
      { source: 'flippedCard', destination: 0, cardCount: 1 },
    ]);
  });

  test('a princess moves the pile to the hand', () => {
    expect(getTransfers(flipTopCard(princess))).toEqual([
      { source: 'pile', destination: 0, cardCount: 6 },
      { source: 'flippedCard', destination: 0, cardCount: 1 },
    ]);
  });

  test('蝉丸 moves each hand that has cards to the pile', () => {
    expect(getTransfers(flipTopCard(semimaru, { monkRule: true, handCounts: [4, 0, 3] }))).toEqual([
      { source: 0, destination: 'pile', cardCount: 4 },
      { source: 2, destination: 'pile', cardCount: 3 },
      { source: 'flippedCard', destination: 'pile', cardCount: 1 },
    ]);
  });
});

describe('every game', () => {
  const gameHistories = fc
    .record({
      playerCount: fc.integer({ min: 2, max: 6 }),
      monkRule: fc.boolean(),
      emperorRule: fc.boolean(),
      seed: fc.integer(),
    })
    .map(({ playerCount, seed, ...rules }) => {
      const players = Array.from({ length: playerCount }, () => ({
        name: '',
        isComputer: false,
        handCount: 0,
      }));
      let game = createGame(players, rules, createSeededRandom(seed));
      return Array.from({ length: 100 }, () => (game = flipCard(game, getPoem)));
    });

  function assertProperty(checkHistory: (history: MonkFlipGame[]) => void) {
    fc.assert(fc.property(gameHistories, checkHistory), { seed: 1, numRuns: 100 });
  }

  test('has 100 cards in hands, pile and deck after each flip', () => {
    assertProperty((history) => {
      const totals = history.map(({ players, pileCount, deck }) =>
        players.reduce((total, { handCount }) => total + handCount, pileCount + deck.length),
      );
      expect([...new Set(totals)]).toEqual([100]);
    });
  });

  test('flips 100 different cards', () => {
    assertProperty((history) => {
      expect(new Set(history.map(({ lastFlip }) => lastFlip?.poemNumber)).size).toBe(100);
    });
  });

  test('ends with its hundredth flip', () => {
    assertProperty((history) => {
      expect(history.findIndex(({ state }) => state === 'finished')).toBe(99);
    });
  });
});
