import { createTestDatabase } from '../../test/test-database';
import { createRange } from '../domain/arrays';
import { addCalendarDays } from '../domain/calendar-date';
import { readStreakDayCount, writeDailyLog } from './daily-logs';

async function calculateStreak(today: string, metDates: string[], unmetDates: string[] = []) {
  const { database } = await createTestDatabase();
  for (const date of [...metDates, ...unmetDates]) {
    writeDailyLog(database, {
      date,
      answerCount: 5,
      correctCount: 5,
      goalMet: metDates.includes(date),
    });
  }
  return readStreakDayCount(database, today);
}

test('the streak includes today once the goal is met', async () => {
  expect(await calculateStreak('2026-11-18', ['2026-11-17', '2026-11-18'])).toBe(2);
});

test('the streak counts from yesterday while the goal is unmet', async () => {
  expect(await calculateStreak('2026-11-18', ['2026-11-16', '2026-11-17'], ['2026-11-18'])).toBe(2);
});

test('the streak is 0 on the day after a missed day', async () => {
  expect(await calculateStreak('2026-11-18', ['2026-11-15', '2026-11-16'])).toBe(0);
});

test('a study day with an unmet goal ends the streak', async () => {
  expect(await calculateStreak('2026-11-18', ['2026-11-16', '2026-11-18'], ['2026-11-17'])).toBe(1);
});

test('the streak continues across the year end', async () => {
  expect(await calculateStreak('2027-01-01', ['2026-12-31', '2027-01-01'])).toBe(2);
});

test('the streak continues across the start of daylight saving', async () => {
  expect(await calculateStreak('2027-03-15', ['2027-03-13', '2027-03-14', '2027-03-15'])).toBe(3);
});

test('after the clock is set back, the streak ignores later days', async () => {
  expect(await calculateStreak('2026-11-17', ['2026-11-16', '2026-11-17', '2026-11-18'])).toBe(2);
});

test.each([365, 366, 800])(
  'a missed day %d days ago ends a streak of that length',
  async (dayCount) => {
    const metDates = createRange(1000)
      .filter((daysAgo) => daysAgo !== dayCount)
      .map((daysAgo) => addCalendarDays('2026-11-18', -daysAgo));
    expect(await calculateStreak('2026-11-18', metDates)).toBe(dayCount);
  },
);
