import { preventMidPhraseBreaks } from './phrase-wrapping';

test('Japanese characters are joined except at a space and after punctuation', () => {
  expect(preventMidPhraseBreaks('5首 復習。次', 'ja')).toBe('5\u2060首 復\u2060習\u2060。次');
});

test('English text is unchanged', () => {
  expect(preventMidPhraseBreaks('5 poems', 'en')).toBe('5 poems');
});

test('a surrogate pair stays intact', () => {
  expect(preventMidPhraseBreaks('𠮷田', 'ja')).toBe('𠮷\u2060田');
});
