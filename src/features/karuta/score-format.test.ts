import { formatScore } from './score-format';

test.each([
  [2440, 'seconds', '2.4'],
  [0, 'seconds', '0.0'],
  [null, 'seconds', '--'],
  [960, 'points', '960'],
  [2500, 'points', '2,500'],
] as const)('formats %s in %s as %s', (value, unit, expectedText) => {
  expect(formatScore(value, unit)).toBe(expectedText);
});
