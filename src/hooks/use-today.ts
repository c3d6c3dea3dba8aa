import { useCallback, useSyncExternalStore } from 'react';

import { getMsUntilMidnight, toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import { useServices } from '../services/services';
import { subscribeToAppState } from './subscribe-to-app-state';

/** Returns the local date, and refreshes at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useServices();

  const subscribe = useCallback(
    (refresh: () => void) => {
      let midnightTimer: ReturnType<typeof setTimeout>;
      function refreshAndSchedule() {
        refresh();
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshAndSchedule, getMsUntilMidnight(clock.getCurrentTime()));
      }
      refreshAndSchedule();
      const unsubscribe = subscribeToAppState(refreshAndSchedule);
      return () => {
        clearTimeout(midnightTimer);
        unsubscribe();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.getCurrentTime()));
}
