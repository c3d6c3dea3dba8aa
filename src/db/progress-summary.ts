import { min } from 'drizzle-orm';

import type { CalendarDate } from '../domain/calendar-date';
import { getMonthEnd } from '../domain/progress-calendar';
import { readDailyLogs } from './daily-logs';
import type { Database } from './database';
import { readProgressByPoem } from './poem-progress';
import { dailyLogsTable } from './schema/study';
import { readTitleAwards } from './title-awards';

export type MasterySummary = ReturnType<typeof readMasterySummary>;

export function readMasterySummary(database: Database) {
  return {
    progressByPoem: readProgressByPoem(database),
    earnedTitleIds: readTitleAwards(database).map((award) => award.titleId),
  };
}

/** Both reads search the primary key, so the logs of other months add no cost. */
export function readMonthSummary(database: Database, monthStart: CalendarDate) {
  const firstLog = database
    .select({ date: min(dailyLogsTable.date) })
    .from(dailyLogsTable)
    .get();
  return {
    logs: readDailyLogs(database, monthStart, getMonthEnd(monthStart)),
    firstStudyDate: firstLog?.date ?? null,
  };
}
