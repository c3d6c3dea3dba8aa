import { getPoem } from '../../content/poems';
import { getPhrases, getVerseOfPhrase } from './phrases';

test.each([
  ['kanji', ['わが庵は', '都のたつみ', 'しかぞ住む']],
  ['historical', ['わがいほは', 'みやこのたつみ', 'しかぞすむ']],
  ['modern', ['わがいおは', 'みやこのたつみ', 'しかぞすむ']],
  ['spoken', ['わがいおわ', 'みやこのたつみ', 'しかぞすむ']],
  ['romanized', ['waga io wa', 'miyako no tatsumi', 'shika zo sumu']],
] as const)('returns the upper verse in %s spelling', (spelling, expected) => {
  expect(getPhrases(getPoem(8), spelling, 'upper')).toEqual(expected);
});

test('returns the last two phrases as the lower verse', () => {
  expect(getPhrases(getPoem(17), 'kanji', 'lower')).toEqual(['からくれなゐに', '水くくるとは']);
});

test('assigns the first three phrases to the upper verse', () => {
  expect([2, 3].map(getVerseOfPhrase)).toEqual(['upper', 'lower']);
});
