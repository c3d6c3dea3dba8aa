import {
  chooseRandomSlot,
  createTestGame,
  getFirstPoemNumbers,
  simulateGame,
} from '../../../test/karuta-simulation';
import { createRange, getItemAt } from '../arrays';
import { advanceGame } from './game';

test.each([
  ['solo', 100, 25],
  ['solo', 2, 25],
  ['match', 100, 20],
  ['match', 15, 15],
  ['drill', 100, 20],
  ['drill', 7, 7],
] as const)('%s with %i poems has %i readings', (mode, poemCount, expectedCount) => {
  const { states } = simulateGame({ mode, poemNumbers: getFirstPoemNumbers(poemCount) });
  expect(states).toHaveLength(expectedCount);
});

test('rejects a set of one poem', () => {
  expect(() => createTestGame({ poemNumbers: [1] })).toThrow(
    'poemNumbers must hold at least 2 poems, received 1',
  );
});

test('deals each of 96 selected cards once, and not in number order', () => {
  const poemNumbers = getFirstPoemNumbers(96);
  const { field, drawPile } = createTestGame({ poemNumbers }).game.deal;
  const dealtNumbers = [...field, ...drawPile].map(Number);

  expect(dealtNumbers).not.toEqual(poemNumbers);
  expect(dealtNumbers.sort((first, second) => first - second)).toEqual(poemNumbers);
});

test('replaces the card that was read in its slot, and moves no other card', () => {
  const { game, environment } = createTestGame({});
  const deal = { ...game.deal, field: [1, 2, 3, 4], drawPile: [9, 10] };
  const reading = { ...game.reading, poemNumber: 3 };

  expect(advanceGame({ ...game, deal, reading }, environment).deal.field).toEqual([1, 2, 9, 4]);
});

test('reads each slot of the field equally often', () => {
  const slotIndexes = createRange(200).flatMap((seed) =>
    simulateGame({ seed }).states.map((game) => game.reading.slotIndex),
  );
  for (const slotIndex of createRange(4)) {
    const readingCount = slotIndexes.filter((index) => index === slotIndex).length;
    expect(readingCount / slotIndexes.length).toBeCloseTo(0.25, 1);
  }
});

test.each([
  [3, 3],
  [9, 8],
  [20, 8],
])('a solo field from %i poems always holds %i different cards', (poemCount, expectedCount) => {
  const { states } = simulateGame({ fieldSize: 8, poemNumbers: getFirstPoemNumbers(poemCount) });
  const cardCounts = states.map(({ deal }) => new Set(deal.field.filter(Boolean)).size);
  expect([...new Set(cardCounts)]).toEqual([expectedCount]);
});

test('solo repeats no poem of a set of 25', () => {
  const { finalGame } = simulateGame({ poemNumbers: getFirstPoemNumbers(25) });
  expect(new Set(finalGame.readPoemNumbers).size).toBe(25);
});

test('the last reading of a match empties the field', () => {
  const { states } = simulateGame({ opponent: 'cat', poemNumbers: getFirstPoemNumbers(100) });
  expect(getItemAt(states, 19).deal.field.filter(Boolean)).toHaveLength(1);
});

test('a fault in a match gives the card that was read to the opponent', () => {
  const { takes } = simulateGame({ opponent: 'fawn' }, chooseRandomSlot).finalGame;
  expect(takes.find((take) => take.fault)).toMatchObject({ byOpponent: true });
});

test.each([
  ['solo', ['upper', 'lower']],
  ['match', ['upper', 'lower']],
  ['drill', ['deciding']],
] as const)('a reading in %s plays the clips %j', (mode, expectedKinds) => {
  const { clips } = createTestGame({ mode }).game.reading;
  expect(clips.map((clip) => clip.kind)).toEqual(expectedKinds);
});
