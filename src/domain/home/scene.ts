import { getItemAt } from '../arrays';
import { parseCalendarDate, type CalendarDate } from '../calendar-date';
import type { Season } from '../poem';

const NEW_YEAR_START_MONTH_DAY = '12-15';
const NEW_YEAR_END_MONTH_DAY = '01-15';
const SEASON_BY_MONTH_INDEX: Season[] = [
  'winter',
  'winter',
  'spring',
  'spring',
  'spring',
  'summer',
  'summer',
  'summer',
  'autumn',
  'autumn',
  'autumn',
  'winter',
];

export type SceneName = Season | 'new-year';

function getSeason(date: CalendarDate): Season {
  return getItemAt(SEASON_BY_MONTH_INDEX, parseCalendarDate(date).getMonth());
}

export function getSceneName(today: CalendarDate, seasonalDecor: boolean): SceneName {
  const monthDay = today.slice('YYYY-'.length);
  const isNewYear = monthDay >= NEW_YEAR_START_MONTH_DAY || monthDay <= NEW_YEAR_END_MONTH_DAY;
  return seasonalDecor && isNewYear ? 'new-year' : getSeason(today);
}
