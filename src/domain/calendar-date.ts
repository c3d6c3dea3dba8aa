import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** A local calendar date as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export function toCalendarDate(time: Date): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getMsUntilMidnight(time: Date): number {
  return startOfDay(addDays(time, 1)).getTime() - time.getTime();
}
