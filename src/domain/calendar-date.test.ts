import {
  addCalendarDays,
  countDaysBetween,
  getMsUntilMidnight,
  toCalendarDate,
} from './calendar-date';

// The tests run in America/New_York, where 2027-03-14 has 23 hours and 2027-11-07 has 25.
const HOUR_MS = 3_600_000;

test('the last millisecond before local midnight belongs to the old day', () => {
  expect(toCalendarDate(new Date('2027-01-09T23:59:59.999'))).toBe('2027-01-09');
});

test('local midnight belongs to the new day', () => {
  expect(toCalendarDate(new Date('2027-01-10T00:00:00'))).toBe('2027-01-10');
});

test.each([
  ['the year end', '2026-12-31', '2027-01-01'],
  ['a leap day', '2028-02-28', '2028-02-29'],
  ['the start of daylight saving', '2027-03-14', '2027-03-15'],
  ['the end of daylight saving', '2027-11-07', '2027-11-08'],
])('counts one day across %s', (_, date, expectedDate) => {
  expect(addCalendarDays(date, 1)).toBe(expectedDate);
  expect(countDaysBetween(date, expectedDate)).toBe(1);
});

test.each([
  ['2027-03-14T00:00:00', 23],
  ['2027-11-07T00:00:00', 25],
])('midnight after %s is %d hours later', (time, expectedHours) => {
  expect(getMsUntilMidnight(new Date(time))).toBe(expectedHours * HOUR_MS);
});
