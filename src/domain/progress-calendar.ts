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

const DAYS_PER_WEEK = 7;

export type DayStatus = 'goalMet' | 'studied' | 'notStudied';

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(parseCalendarDate(date)), monthOffset));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(endOfMonth(parseCalendarDate(date)));
}

/** Returns the dates from Sunday to Saturday of the week of `date`. */
export function getWeekDates(date: CalendarDate): CalendarDate[] {
  const sunday = addCalendarDays(date, -parseCalendarDate(date).getDay());
  return createRange(DAYS_PER_WEEK).map((dayIndex) => addCalendarDays(sunday, dayIndex));
}

/** Returns rows from Sunday to Saturday, with null for the days of other months. */
export function buildMonthWeeks(monthStart: CalendarDate): (CalendarDate | null)[][] {
  const firstDay = parseCalendarDate(monthStart);
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((firstDay.getDay() + dayCount) / DAYS_PER_WEEK);
  return createRange(weekCount).map((weekIndex) =>
    createRange(DAYS_PER_WEEK).map((weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - firstDay.getDay();
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(monthStart, dayIndex) : null;
    }),
  );
}

export function getDayStatus(logs: readonly DailyLog[], date: CalendarDate): DayStatus {
  const log = logs.find((candidate) => candidate.date === date);
  if (!log) return 'notStudied';
  return log.goalMet ? 'goalMet' : 'studied';
}
