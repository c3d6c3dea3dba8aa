import * as fc from 'fast-check';

import {
  chooseRandomSlot,
  createTestGame,
  getFirstPoemNumbers,
  simulateGame,
} from '../../../test/karuta-simulation';
import { getPoem, POEMS } from '../../content/poems';
import { createRange } from '../arrays';
import { ALL_POEM_NUMBERS } from '../poem';
import { spellDecidingSyllables } from '../poem-text/deciding-syllables';
import type { Deal } from './deal';
import { calculateCurrentDecidingLength, chooseReading, isDeadReading } from './reading';
import type { GameOptions } from './rules';

const COMPETITION = { isCompetition: true, poemNumbers: ALL_POEM_NUMBERS };
const URAMI_WABI = 65;
const UKARIKERU = 74;
const ASABORAKE_ARIAKE = 31;
const ASABORAKE_UJI = 64;
const ASAJIU = 39;

/** With a random value of 0.5, an opponent reacts in the middle of its range. */
function chooseFixedReading(
  options: Partial<GameOptions>,
  deal: Partial<Deal>,
  readNumbers: number[],
) {
  const { game, environment } = createTestGame(options);
  const emptyDeal = { field: [], drawPile: [], deadPile: [], reusablePoemNumbers: [] };
  return chooseReading(game.rules, { ...emptyDeal, ...deal }, readNumbers, {
    ...environment,
    random: () => 0.5,
  });
}

describe('dead cards', () => {
  test.each([
    [100, 20],
    [20, 10],
    [15, 7],
    [2, 1],
  ])('a set of %i deals %i cards and sets as many others aside', (poemCount, expectedCount) => {
    const poemNumbers = getFirstPoemNumbers(poemCount);
    const { field, drawPile, deadPile } = createTestGame({ ...COMPETITION, poemNumbers }).game.deal;

    expect([...field, ...drawPile]).toHaveLength(expectedCount);
    expect(new Set([...field, ...drawPile, ...deadPile]).size).toBe(2 * expectedCount);
  });

  test('two seeds give different dead cards', () => {
    const [first, second] = [1, 2].map(
      (seed) => new Set(createTestGame({ ...COMPETITION, seed }).game.deal.deadPile),
    );
    expect(first).not.toEqual(second);
  });

  test('about half of the readings are dead', () => {
    const readings = createRange(50).flatMap((seed) =>
      simulateGame({ ...COMPETITION, seed }).states.map((game) => game.reading),
    );
    expect(readings.filter(isDeadReading).length / readings.length).toBeCloseTo(0.5, 1);
  });

  test('a dead reading ends with its upper verse', () => {
    expect(chooseFixedReading(COMPETITION, { deadPile: [17] }, [])).toMatchObject({
      clips: [{ kind: 'upper', poemNumber: 17 }],
      deadlineMs: 7590,
    });
  });

  test('a dead reading without a touch is not stored as a take', () => {
    expect(simulateGame(COMPETITION).finalGame.takes).toHaveLength(20);
  });

  test('a touch during a dead reading is a fault that gives the opponent no card', () => {
    const { finalGame } = simulateGame({ ...COMPETITION, opponent: 'cat' }, chooseRandomSlot);
    const deadTake = finalGame.takes.find((take) => take.isDeadCard);
    expect(deadTake).toMatchObject({ fault: true, byOpponent: false });
  });

  test('a drill has none', () => {
    expect(createTestGame({ ...COMPETITION, mode: 'drill' }).game.deal.deadPile).toEqual([]);
  });
});

describe('changing deciding syllables', () => {
  function spellCurrentSyllables(poemNumber: number, readNumbers: number[]): string {
    const decidingLength = calculateCurrentDecidingLength(POEMS, poemNumber, readNumbers);
    return spellDecidingSyllables(getPoem(poemNumber), decidingLength);
  }

  function findUniquePrefixLength(poemNumber: number, readNumbers: readonly number[]): number {
    const getSounds = (number: number) => getPoem(number).spokenReading.replaceAll(' ', '');
    const unreadSounds = ALL_POEM_NUMBERS.filter((number) => !readNumbers.includes(number)).map(
      getSounds,
    );
    for (let length = 1; ; length += 1) {
      const prefix = getSounds(poemNumber).slice(0, length);
      if (unreadSounds.filter((sounds) => sounds.startsWith(prefix)).length <= 1) return length;
    }
  }

  test('うらみわび is decided by う after うかりける is read', () => {
    expect(spellCurrentSyllables(URAMI_WABI, [UKARIKERU])).toBe('う');
  });

  test('the second あさぼらけ is decided by あさぼ while あさぢふ is unread', () => {
    expect(spellCurrentSyllables(ASABORAKE_UJI, [ASABORAKE_ARIAKE])).toBe('あさぼ');
  });

  test('the second あさぼらけ is decided by あさ once あさぢふ is read too', () => {
    expect(spellCurrentSyllables(ASABORAKE_UJI, [ASABORAKE_ARIAKE, ASAJIU])).toBe('あさ');
  });

  test('equal the shortest unique prefix in any reading order of the hundred', () => {
    const readingOrders = fc.shuffledSubarray(ALL_POEM_NUMBERS, { minLength: 100 });
    const property = fc.property(readingOrders, (order) => {
      expect(
        order.map((number, index) =>
          calculateCurrentDecidingLength(POEMS, number, order.slice(0, index)),
        ),
      ).toEqual(
        order.map((number, index) => findUniquePrefixLength(number, order.slice(0, index))),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('follow every earlier reading of a game, dead ones included', () => {
    const readings = simulateGame(COMPETITION).states.map((game) => game.reading);
    const order = readings.map((reading) => reading.poemNumber);
    expect(readings.map((reading) => reading.decidingLength)).toEqual(
      order.map((number, index) => findUniquePrefixLength(number, order.slice(0, index))),
    );
  });

  test.each([
    [true, { decidingTimeMs: 300, deadlineMs: 1200 }],
    [false, { decidingTimeMs: 500, deadlineMs: 1400 }],
  ])(
    'with isCompetition %s, the player and the opponent are timed by %j',
    (isCompetition, expectedTimes) => {
      const options = { isCompetition, opponent: 'master' } as const;
      expect(chooseFixedReading(options, { field: [URAMI_WABI] }, [UKARIKERU])).toMatchObject(
        expectedTimes,
      );
    },
  );
});
