import { REMINDER_STATE, type ReminderFailure, type TimeOfDay } from '../domain/reminder';
import { GENERAL_SETTINGS } from '../domain/settings';
import type { Database } from './database';
import { writeSettings } from './settings';

/** A `reminderTime` of null turns the reminder off. */
export function writeReminderTime(database: Database, reminderTime: TimeOfDay | null): void {
  writeSettings(database, GENERAL_SETTINGS, { reminderTime });
  writeSettings(database, REMINDER_STATE, { failure: null });
  if (reminderTime) writeSettings(database, REMINDER_STATE, { lastSelectedTime: reminderTime });
}

/** A `failure` of null clears the stored one. A denied permission also turns the reminder off. */
export function writeReminderFailure(database: Database, failure: ReminderFailure | null): void {
  if (failure === 'permissionDenied')
    writeSettings(database, GENERAL_SETTINGS, { reminderTime: null });
  writeSettings(database, REMINDER_STATE, { failure });
}
