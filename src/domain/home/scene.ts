import { getItemAt } from '../arrays';
import { parseCalendarDate, type CalendarDate } from '../calendar-date';
import { SEASONS, type Season } from '../poem';

const NEW_YEAR_START_MONTH_DAY = '12-15';
const NEW_YEAR_END_MONTH_DAY = '01-15';
const MONTHS_PER_SEASON = 3;
const MONTHS_FROM_MARCH_TO_JANUARY = 10;

export type SceneName = Season | 'new-year';

/** Spring is March to May. */
function getSeason(date: CalendarDate): Season {
  const monthsSinceMarch = parseCalendarDate(date).getMonth() + MONTHS_FROM_MARCH_TO_JANUARY;
  return getItemAt(SEASONS, Math.floor(monthsSinceMarch / MONTHS_PER_SEASON) % SEASONS.length);
}

export function getSceneName(today: CalendarDate, seasonalDecor: boolean): SceneName {
  const monthDay = today.slice('YYYY-'.length);
  const isNewYear = monthDay >= NEW_YEAR_START_MONTH_DAY || monthDay <= NEW_YEAR_END_MONTH_DAY;
  return seasonalDecor && isNewYear ? 'new-year' : getSeason(today);
}
