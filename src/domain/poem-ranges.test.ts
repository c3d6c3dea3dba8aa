import * as fc from 'fast-check';

import { ALL_POEM_NUMBERS } from './poem';
import { formatPoemRanges, parsePoemRanges, togglePoemRange } from './poem-ranges';

test.each([
  '1-3, 20',
  '１〜３、２０番',
  '１～３，２０',
  '1ー3　20',
  '1−3・20。',
  ' 1 – 3 ; 20, ',
  '1番から3番までと20番',
  '第1番〜第3番\n第20番',
  '1ばんから3ばん、20ばんめ',
  '一〜三、二十',
  'Nos. 1 to 3 and #20.',
  '20 3 2 1 1-3',
  '001-003/020',
])('%j is poems 1, 2, 3 and 20', (text) => {
  expect(parsePoemRanges(text)).toEqual({ poemNumbers: [1, 2, 3, 20], invalidParts: [] });
});

test.each([
  ['0', 'outOfRange'],
  ['90-101', 'outOfRange'],
  ['1-99999999999999999999', 'outOfRange'],
  ['15-1', 'descending'],
  ['1-', 'notNumber'],
  ['1-2-3', 'notNumber'],
  ['1.5', 'notNumber'],
  ['none', 'notNumber'],
  ['ちはや', 'notNumber'],
])('the part %j is reported as %s, and the valid parts are kept', (text, reason) => {
  expect(parsePoemRanges(`7, ${text}`)).toEqual({
    poemNumbers: [7],
    invalidParts: [{ text, reason }],
  });
});

test('consecutive numbers are formatted as a range', () => {
  expect(formatPoemRanges([20, 3, 1, 2, 100])).toEqual(['1-3', '20', '100']);
});

test('parsing inverts formatting for any selection', () => {
  fc.assert(
    fc.property(fc.subarray(ALL_POEM_NUMBERS), (poemNumbers) => {
      const text = formatPoemRanges(poemNumbers).join(', ');
      expect(parsePoemRanges(text)).toEqual({ poemNumbers, invalidParts: [] });
    }),
    { seed: 1 },
  );
});

test('a range from an unselected poem is selected', () => {
  expect(togglePoemRange('3, 20', 1, 15)).toBe('1-15, 20');
});

test('a range from a selected poem is deselected, also backward', () => {
  expect(togglePoemRange('1-15', 12, 4)).toBe('1-3, 13-15');
});

test('toggling keeps an invalid part of the text', () => {
  expect(togglePoemRange('1, 120', 2, 2)).toBe('1-2, 120');
});
