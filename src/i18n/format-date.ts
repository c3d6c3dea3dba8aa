import { getItemAt } from '../domain/arrays';
import { parseCalendarDate, type CalendarDate } from '../domain/calendar-date';
import type { Language } from '../domain/language';
import { NO_BREAK_SPACE } from './phrase-wrapping';

/** `Intl` does not provide these names. */
const TRADITIONAL_MONTH_NAMES = [
  '睦月',
  '如月',
  '弥生',
  '卯月',
  '皐月',
  '水無月',
  '文月',
  '葉月',
  '長月',
  '神無月',
  '霜月',
  '師走',
];

export function formatWeekday(
  date: CalendarDate,
  language: Language,
  weekday: 'long' | 'short',
): string {
  return parseCalendarDate(date).toLocaleDateString(language, { weekday });
}

export function formatShortMonth(date: CalendarDate, language: Language): string {
  return parseCalendarDate(date).toLocaleDateString(language, { month: 'short' });
}

export function formatLongDate(date: CalendarDate, language: Language): string {
  const midnight = parseCalendarDate(date);
  const monthAndDay = midnight.toLocaleDateString(language, { month: 'long', day: 'numeric' });
  if (language === 'en') {
    return `${formatWeekday(date, language, 'long')}, ${monthAndDay.replace(' ', NO_BREAK_SPACE)}`;
  }
  const monthName = getItemAt(TRADITIONAL_MONTH_NAMES, midnight.getMonth());
  return `${monthName}　${monthAndDay}（${formatWeekday(date, language, 'short')}）`;
}
