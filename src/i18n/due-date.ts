import type { TFunction } from 'i18next';

import { countDaysBetween, type CalendarDate } from '../domain/calendar-date';

/** An overdue `dueDate` reads as today. */
export function formatDueDate(
  dueDate: CalendarDate,
  today: CalendarDate,
  t: TFunction<'poem'>,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return t('dueToday');
  return dayCount === 1 ? t('dueTomorrow') : t('dueInDays', { dayCount });
}
