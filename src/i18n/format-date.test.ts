import { formatLongDate } from './format-date';

test.each([
  ['en', 'Wednesday, November\u00A018'],
  ['ja', '霜月　11月18日（水）'],
] as const)('the long date in %s is %s', (language, expected) => {
  expect(formatLongDate('2026-11-18', language)).toBe(expected);
});
