import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { createRange } from './arrays';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from './calendar-date';
import type { DailyLog } from './study/daily-log';

/** In the order of `Date.getDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export type DayStatus = 'goalMet' | 'studied' | 'notStudied';

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(parseCalendarDate(date)), monthOffset));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(endOfMonth(parseCalendarDate(date)));
}

/** Returns rows from Sunday to Saturday, with null for the days of other months. */
export function buildMonthWeeks(monthStart: CalendarDate): (CalendarDate | null)[][] {
  const firstDay = parseCalendarDate(monthStart);
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((firstDay.getDay() + dayCount) / WEEKDAYS.length);
  return createRange(weekCount).map((weekIndex) =>
    createRange(WEEKDAYS.length).map((weekdayIndex) => {
      const dayIndex = weekIndex * WEEKDAYS.length + weekdayIndex - firstDay.getDay();
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(monthStart, dayIndex) : null;
    }),
  );
}

export function getDayStatus(logs: readonly DailyLog[], date: CalendarDate): DayStatus {
  const log = logs.find((candidate) => candidate.date === date);
  if (!log) return 'notStudied';
  return log.goalMet ? 'goalMet' : 'studied';
}
