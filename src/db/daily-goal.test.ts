import { createTestDatabase } from '../../test/test-database';
import { expectAtomicWrites } from '../../test/write-failures';
import { writeDailyGoal } from './daily-goal';
import { readDailyLog, readDailyLogs, writeDailyLog } from './daily-logs';

const TODAY = '2026-11-18';
const UNMET_LOG = { date: TODAY, answerCount: 15, correctCount: 12, goalMet: false };

test.each([
  [10, true],
  [20, false],
] as const)('with 15 answers, a goal of %d sets goalMet to %s', async (dailyGoal, goalMet) => {
  const { database } = await createTestDatabase();
  writeDailyLog(database, UNMET_LOG);
  writeDailyGoal(database, dailyGoal, TODAY);
  expect(readDailyLog(database, TODAY).goalMet).toBe(goalMet);
});

test('raising the goal keeps it met', async () => {
  const { database } = await createTestDatabase();
  writeDailyLog(database, { ...UNMET_LOG, goalMet: true });
  writeDailyGoal(database, 50, TODAY);
  expect(readDailyLog(database, TODAY).goalMet).toBe(true);
});

test('changing the goal creates no study day', async () => {
  const { database } = await createTestDatabase();
  writeDailyGoal(database, 20, TODAY);
  expect(readDailyLogs(database, TODAY, TODAY)).toEqual([]);
});

test('the goal and the log change together or not at all', async () => {
  const testDatabase = await createTestDatabase();
  writeDailyLog(testDatabase.database, UNMET_LOG);
  expect(expectAtomicWrites(testDatabase, (database) => writeDailyGoal(database, 10, TODAY))).toBe(
    2,
  );
});
