import { between, eq, sql } from 'drizzle-orm';

import { getItemAt } from '../domain/arrays';
import { countDaysBetween, type CalendarDate } from '../domain/calendar-date';
import { createEmptyDailyLog, getStreakEndDate, type DailyLog } from '../domain/study/daily-log';
import type { Database } from './database';
import { dailyLogsTable } from './schema/study';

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

export function readStreakDayCount(database: Database, today: CalendarDate): number {
  const endDate = getStreakEndDate(readDailyLog(database, today));
  if (!readDailyLog(database, endDate).goalMet) return 0;

  // The streak starts on the latest met day whose previous day is unmet. `met_years` first skips
  // each year that is met throughout, because counting rows is much faster than examining each.
  const rows = database.all<{ startDate: CalendarDate }>(sql`
    with recursive met_years (start_date) as (
      select ${endDate}
      union all
      select date(start_date, '-365 days') from met_years
      where 366 = (
        select count(*) from daily_logs
        where goal_met and date between date(start_date, '-365 days') and start_date
      )
    )
    select date as startDate from daily_logs as log
    where goal_met and date <= (select min(start_date) from met_years) and not exists (
      select 1 from daily_logs where goal_met and date = date(log.date, '-1 day')
    )
    order by date desc limit 1
  `);
  return countDaysBetween(getItemAt(rows, 0).startDate, endDate) + 1;
}
