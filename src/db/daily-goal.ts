import type { CalendarDate } from '../domain/calendar-date';
import { GENERAL_SETTINGS, type Settings } from '../domain/settings';
import { applyDailyGoal } from '../domain/study/daily-log';
import { readDailyLog, writeDailyLog } from './daily-logs';
import type { Database } from './database';
import { writeSettings } from './settings';

/** Also marks the goal of `today` as met when its answers reach the new `dailyGoal`. */
export function writeDailyGoal(
  database: Database,
  dailyGoal: Settings['dailyGoal'],
  today: CalendarDate,
): void {
  writeSettings(database, GENERAL_SETTINGS, { dailyGoal });
  const log = applyDailyGoal(readDailyLog(database, today), dailyGoal);
  if (log.goalMet) writeDailyLog(database, log);
}
