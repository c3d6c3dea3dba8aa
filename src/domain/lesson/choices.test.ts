import { createSeededRandom } from '../../../dev/seeded-random';
import { getPoem, POEMS } from '../../content/poems';
import { createRange } from '../arrays';
import { selectChoices } from './choices';

function selectChoiceSet(poemNumber: number, candidateNumbers: number[], seenNumbers: number[]) {
  const candidates = candidateNumbers.map(getPoem);
  return new Set(
    selectChoices(getPoem(poemNumber), candidates, new Set(seenNumbers), createSeededRandom(1)),
  );
}

// Poems 1, 2, 7, 8, 9, 12, 14 and 79 have three deciding syllables, and 3, 4, 5, 6 and 10 have two.
test('the same deciding length outranks having been seen', () => {
  expect(selectChoiceSet(1, [2, 3, 4, 5, 8, 9], [3, 4, 5])).toEqual(new Set([1, 2, 8, 9]));
});

test('within a deciding length, seen poems come first', () => {
  expect(selectChoiceSet(1, [2, 7, 8, 9, 12, 79], [2, 8, 9])).toEqual(new Set([1, 2, 8, 9]));
});

test('among equally familiar poems, those with the same opening sound come first', () => {
  expect(selectChoiceSet(1, [2, 7, 8, 12, 14, 79], [])).toEqual(new Set([1, 7, 12, 79]));
});

test('a deciding length with too few poems is filled with a similar lower verse', () => {
  expect(selectChoiceSet(1, [2, 4, 5, 6, 8, 10, 15], [])).toEqual(new Set([1, 2, 8, 15]));
});

test('the correct choice appears at every index', () => {
  const random = createSeededRandom(1);
  const indexes = createRange(40).map(() =>
    selectChoices(getPoem(1), POEMS, new Set(), random).indexOf(1),
  );
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test.each([
  'upper',
  'takingCardText',
  'decidingUpper',
  'author',
  'authorKana',
  'authorEnglish',
] as const)('no two poems share their %s, so only one choice is correct', (field) => {
  expect(new Set(POEMS.map((poem) => poem[field])).size).toBe(100);
});
