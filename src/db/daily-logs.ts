import { and, between, count, eq, sql } from 'drizzle-orm';

import { getItemAt } from '../domain/arrays';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '../domain/calendar-date';
import { createEmptyDailyLog, getStreakEndDate, type DailyLog } from '../domain/study/daily-log';
import type { Database } from './database';
import { dailyLogsTable } from './schema/study';

const DAYS_PER_YEAR = 365;

export function readDailyLog(database: Database, date: CalendarDate): DailyLog {
  const log = database.select().from(dailyLogsTable).where(eq(dailyLogsTable.date, date)).get();
  return log ?? createEmptyDailyLog(date);
}

/** Returns the stored logs from `startDate` to `endDate`, both included. */
export function readDailyLogs(
  database: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): DailyLog[] {
  return database
    .select()
    .from(dailyLogsTable)
    .where(between(dailyLogsTable.date, startDate, endDate))
    .all();
}

export function writeDailyLog(database: Database, log: DailyLog): void {
  database
    .insert(dailyLogsTable)
    .values(log)
    .onConflictDoUpdate({ target: dailyLogsTable.date, set: log })
    .run();
}

function isGoalMetThroughout(
  database: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): boolean {
  const row = database
    .select({ metDayCount: count() })
    .from(dailyLogsTable)
    .where(and(eq(dailyLogsTable.goalMet, true), between(dailyLogsTable.date, startDate, endDate)))
    .get();
  return row?.metDayCount === countDaysBetween(startDate, endDate) + 1;
}

export function readStreakDayCount(database: Database, today: CalendarDate): number {
  const endDate = getStreakEndDate(readDailyLog(database, today));
  if (!readDailyLog(database, endDate).goalMet) return 0;

  // Counting the rows of a whole year is much faster than examining each of them below.
  let searchDate = endDate;
  while (isGoalMetThroughout(database, addCalendarDays(searchDate, -DAYS_PER_YEAR), searchDate)) {
    searchDate = addCalendarDays(searchDate, -DAYS_PER_YEAR);
  }

  // The streak starts on the latest met day whose previous day is unmet. SQLite finds that day
  // without passing years of rows to JavaScript.
  const rows = database.all<{ startDate: CalendarDate }>(sql`
    select date as startDate from daily_logs as log
    where goal_met and date <= ${searchDate} and not exists (
      select 1 from daily_logs where goal_met and date = date(log.date, '-1 day')
    )
    order by date desc limit 1
  `);
  return countDaysBetween(getItemAt(rows, 0).startDate, endDate) + 1;
}
