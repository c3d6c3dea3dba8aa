import { buildMonthWeeks, getMonthStart } from './progress-calendar';

test('the month before 31 March is February', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

test('the month before January is in the previous year', () => {
  expect(getMonthStart('2027-01-09', -1)).toBe('2026-12-01');
});

test('a month that starts on Friday has five empty cells first', () => {
  expect(buildMonthWeeks('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('February of a leap year ends on the 29th', () => {
  expect(buildMonthWeeks('2028-02-01').at(-1)?.slice(2, 4)).toEqual(['2028-02-29', null]);
});

test.each([
  ['2026-02-01', 4],
  ['2026-11-01', 5],
  ['2027-01-01', 6],
])('the month of %s has %d weeks', (monthStart, expectedWeekCount) => {
  expect(buildMonthWeeks(monthStart)).toHaveLength(expectedWeekCount);
});
