import { getItemAt } from '../../domain/arrays';
import { parseCalendarDate, type CalendarDate } from '../../domain/calendar-date';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

export function getWeekdayKey(date: CalendarDate) {
  return getItemAt(WEEKDAY_KEYS, parseCalendarDate(date).getDay());
}

export function getMonthKey(date: CalendarDate) {
  return getItemAt(MONTH_KEYS, parseCalendarDate(date).getMonth());
}
