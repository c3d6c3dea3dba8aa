import { formatKanjiNumeral } from './kanji-numerals';

test.each([
  [1, '一'],
  [10, '十'],
  [17, '十七'],
  [20, '二十'],
  [99, '九十九'],
  [100, '百'],
])('formats %i as %s', (value, expected) => {
  expect(formatKanjiNumeral(value)).toBe(expected);
});

test.each([0, 101, 1.5])('rejects %d', (value) => {
  expect(() => formatKanjiNumeral(value)).toThrow(`received ${value}`);
});
