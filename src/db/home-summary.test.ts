import { createTestDatabase } from '../../test/test-database';
import { writeDailyLog } from './daily-logs';
import { readHomeSummary } from './home-summary';

test('the recent logs cover the past week and today, including days without study', async () => {
  const { database } = await createTestDatabase();
  for (const date of ['2026-11-10', '2026-11-11', '2026-11-17', '2026-11-19']) {
    writeDailyLog(database, { date, answerCount: 10, correctCount: 10, goalMet: true });
  }
  const { recentLogs } = readHomeSummary(database, '2026-11-18');
  expect(recentLogs.map((log) => log.answerCount)).toEqual([10, 0, 0, 0, 0, 0, 10, 0]);
});
