import { splitMoras } from './moras';

test('a small kana belongs to the preceding mora', () => {
  expect(splitMoras('こいすちょう')).toEqual(['こ', 'い', 'す', 'ちょ', 'う']);
});

test('ん is a mora, and a space is not', () => {
  expect(splitMoras('らん この')).toEqual(['ら', 'ん', 'こ', 'の']);
});

test('an empty text has no mora', () => {
  expect(splitMoras('')).toEqual([]);
});
