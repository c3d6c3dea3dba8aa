import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { createRange } from './arrays';
import { addCalendarDays, toCalendarDate, type CalendarDate } from './calendar-date';

const SCHEDULED_DAY_COUNT = 30;
const DEFAULT_REMINDER_TIME = '19:00';
/** iOS rejects a trigger whose time passes before the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;

/** A local time as `HH:mm`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const REMINDER_STATE = {
  name: 'reminder',
  schema: z.object({
    /** The time that the reminder takes when it is turned on. */
    lastSelectedTime: timeOfDaySchema.catch(DEFAULT_REMINDER_TIME),
    failure: z.enum(['permissionDenied', 'schedulingFailed']).nullable().catch(null),
  }),
};

export type ReminderFailure = NonNullable<z.infer<typeof REMINDER_STATE.schema>['failure']>;

/** A time that daylight saving skips moves forward by the skipped interval. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}`);
}

export function toTimeOfDay(time: Date): TimeOfDay {
  return lightFormat(time, 'HH:mm');
}

/** Returns one time for each day, because a repeating trigger cannot skip today. */
export function buildReminderSchedule(
  reminderTime: TimeOfDay,
  now: Date,
  isGoalMetToday: boolean,
): Date[] {
  const getTriggerTime = (dayOffset: number) =>
    combineDateAndTime(addCalendarDays(toCalendarDate(now), dayOffset), reminderTime);
  const earliestTime = new Date(now.getTime() + MIN_LEAD_TIME_MS);

  let firstDayOffset = isGoalMetToday ? 1 : 0;
  while (getTriggerTime(firstDayOffset) < earliestTime) firstDayOffset += 1;
  return createRange(SCHEDULED_DAY_COUNT).map((index) => getTriggerTime(firstDayOffset + index));
}
