import { createProgressByPoem } from '../../dev/sample-records';
import { getPresetCardSet, PRESET_CARD_SETS } from '../content/card-sets';
import { buildMissedCardSet, filterCardSetsByKind } from './card-sets';
import { ALL_POEM_NUMBERS } from './poem';

test.each([
  ['numbered', [20, 20, 20, 20, 20]],
  ['syllable', [7, 42, 37, 6, 2, 6]],
  ['theme', [6, 4, 17, 6, 43, 12, 5]],
  ['color', [20, 20, 20, 20, 20]],
] as const)('the %s card sets have the sizes %j', (kind, expectedSizes) => {
  const cardSets = filterCardSetsByKind(PRESET_CARD_SETS, kind);
  expect(cardSets.map(({ poemNumbers }) => poemNumbers.length)).toEqual(expectedSizes);
});

test('course 2 runs from poem 21 to poem 40', () => {
  const { poemNumbers } = getPresetCardSet('course-2');
  expect([poemNumbers.at(0), poemNumbers.at(-1)]).toEqual([21, 40]);
});

test('missed poems are ordered by their share of wrong answers', () => {
  const progressByPoem = createProgressByPoem([
    { poemNumber: 1, correctCount: 9, wrongCount: 3 },
    { poemNumber: 2, correctCount: 5, wrongCount: 0 },
    { poemNumber: 3, correctCount: 1, wrongCount: 1 },
  ]);
  expect(buildMissedCardSet(progressByPoem).poemNumbers).toEqual([3, 1]);
});

test('the missed set has at most 20 poems', () => {
  const records = ALL_POEM_NUMBERS.map((poemNumber) => ({ poemNumber, wrongCount: 1 }));
  expect(buildMissedCardSet(createProgressByPoem(records)).poemNumbers).toHaveLength(20);
});
