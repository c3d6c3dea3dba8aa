import { POEMS, getPoem } from '../../content/poems';
import {
  findFirstDifferingKanaIndex,
  getTakingCardColumns,
  getTakingCardText,
} from './taking-card-text';

function removeVoicingMarks(text: string): string {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

test('keeps all 16 kana of poem 21', () => {
  expect(getTakingCardColumns(getPoem(21), true)).toEqual([
    'ありあけの',
    'つきをまち',
    'いてつるかな',
  ]);
});

test.each([
  [54, true],
  [54, false],
  [61, true],
  [61, false],
])('starts card %i with けふ when noVoicingMarks is %s', (poemNumber, noVoicingMarks) => {
  expect(getTakingCardText(getPoem(poemNumber), noVoicingMarks)).toMatch(/^けふ/);
});

test('prints voicing marks when noVoicingMarks is off', () => {
  expect(getTakingCardText(getPoem(1), false)).toBe('わがころもではつゆにぬれつつ');
});

test('prints no voicing mark on any card when noVoicingMarks is on', () => {
  const texts = POEMS.map((poem) => getTakingCardText(poem, true));
  expect(texts.filter((text) => text !== removeVoicingMarks(text))).toEqual([]);
});

test('changes more than the voicing marks only on cards 89 and 92', () => {
  const respelledPoems = POEMS.filter(
    (poem) => removeVoicingMarks(getTakingCardText(poem, false)) !== getTakingCardText(poem, true),
  );
  expect(respelledPoems.map((poem) => [poem.number, getTakingCardText(poem, true)])).toEqual([
    [89, 'しのふることのよはりもそする'],
    [92, 'ひとこそしらねかはくまもなし'],
  ]);
});

test('finds the seventh kana as the first difference between cards 1 and 15', () => {
  expect(findFirstDifferingKanaIndex(getPoem(1), getPoem(15), true)).toBe(6);
});

test.each([
  [false, 1],
  [true, 2],
])(
  'compares いつみ and いづこ as printed when noVoicingMarks is %s',
  (noVoicingMarks, expected) => {
    expect(findFirstDifferingKanaIndex(getPoem(27), getPoem(70), noVoicingMarks)).toBe(expected);
  },
);
