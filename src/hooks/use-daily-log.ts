import { useCallback } from 'react';

import { readDailyLog, readStreakDayCount } from '../db/daily-logs';
import type { Database } from '../db/database';
import type { DailyLog } from '../domain/study/daily-log';
import { useDatabaseQuery } from './use-database-query';
import { useToday } from './use-today';

export function useTodayLog(): DailyLog {
  const today = useToday();
  return useDatabaseQuery(
    useCallback((database: Database) => readDailyLog(database, today), [today]),
  );
}

export function useStreakDayCount(): number {
  const today = useToday();
  return useDatabaseQuery(
    useCallback((database: Database) => readStreakDayCount(database, today), [today]),
  );
}
