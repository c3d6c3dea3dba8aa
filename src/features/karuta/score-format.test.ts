import { formatScore } from './score-format';

test.each([
  [1999, 'seconds', '1.9'],
  [0, 'seconds', '0.0'],
  [null, 'seconds', '–'],
  [960, 'points', '960'],
  [2500, 'points', '2,500'],
] as const)('formats %s in %s as %s', (value, unit, expectedText) => {
  expect(formatScore(value, unit)).toBe(expectedText);
});
