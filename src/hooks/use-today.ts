import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getMsUntilMidnight, toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import { useServices } from '../services/services';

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
      const subscription = AppState.addEventListener('change', refreshAndSchedule);
      return () => {
        clearTimeout(midnightTimer);
        subscription.remove();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.getCurrentTime()));
}
