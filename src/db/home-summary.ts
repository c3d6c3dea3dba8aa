import { createRange, getItemAt } from '../domain/arrays';
import { addCalendarDays, type CalendarDate } from '../domain/calendar-date';
import { GENERAL_SETTINGS } from '../domain/settings';
import { createEmptyDailyLog, type DailyLog } from '../domain/study/daily-log';
import { readDailyLogs, readStreakDayCount } from './daily-logs';
import type { Database } from './database';
import { readIsUnlocked } from './entitlement';
import { readUnfinishedLesson } from './lessons';
import { readProgressByPoem } from './poem-progress';
import { readSettings } from './settings';

const PAST_DAY_COUNT = 7;

/** Returns one log for each day of the past week and for `today`, oldest first. */
function readRecentLogs(database: Database, today: CalendarDate): DailyLog[] {
  const startDate = addCalendarDays(today, -PAST_DAY_COUNT);
  const storedLogs = readDailyLogs(database, startDate, today);
  return createRange(PAST_DAY_COUNT + 1)
    .map((dayOffset) => addCalendarDays(startDate, dayOffset))
    .map((date) => storedLogs.find((log) => log.date === date) ?? createEmptyDailyLog(date));
}

/** Reads everything that Home shows. */
export function readHomeSummary(database: Database, today: CalendarDate) {
  const { dailyGoal, seasonalDecor } = readSettings(database, GENERAL_SETTINGS);
  const recentLogs = readRecentLogs(database, today);
  return {
    dailyGoal,
    seasonalDecor,
    recentLogs,
    todayLog: getItemAt(recentLogs, PAST_DAY_COUNT),
    streakDayCount: readStreakDayCount(database, today),
    isUnlocked: readIsUnlocked(database),
    progressByPoem: readProgressByPoem(database),
    unfinishedLesson: readUnfinishedLesson(database),
  };
}

export type HomeSummary = ReturnType<typeof readHomeSummary>;
