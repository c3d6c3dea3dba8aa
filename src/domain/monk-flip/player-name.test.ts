import { isNameTooLong, normalizePlayerName } from './player-name';

test.each([
  ['spaces of either width around a name', ' \u3000さくら\u3000 ', 'さくら'],
  ['a pasted line break', 'Aki\r\nSato', 'Aki Sato'],
  ['an invisible name', '\u200B \t', ''],
  ['a thirteenth character', 'abcdefghijklm', 'abcdefghijkl'],
  ['a space that truncation leaves at the end', 'abcdefghijk lm', 'abcdefghijk'],
])('removes %s', (_, text, expectedName) => {
  expect(normalizePlayerName(text)).toBe(expectedName);
});

test.each([
  ['an emoji with a skin tone', '👍🏽'],
  ['an emoji with joiners', '👨‍👩‍👧‍👦'],
  ['a flag', '🇯🇵'],
  ['a keycap', '1️⃣'],
  ['a kanji outside the basic plane', '𠮷'],
  ['a kanji with a variation selector', '葛\u{E0100}'],
  ['a kana with a combining voicing mark', 'か\u3099'],
  ['a half-width kana with a voicing mark', 'ｶﾞ'],
])('counts %s as one character', (_, grapheme) => {
  expect(normalizePlayerName(grapheme.repeat(13))).toBe(grapheme.repeat(12));
});

test('surrounding spaces do not count toward the limit', () => {
  expect(isNameTooLong('  abcdefghijkl  ')).toBe(false);
});

test('thirteen characters exceed the limit', () => {
  expect(isNameTooLong('abcdefghijklm')).toBe(true);
});
