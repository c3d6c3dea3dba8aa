export interface ReminderContent {
  title: string;
  body: string;
  /** The name under which Android's system settings list the reminder. */
  channelName: string;
}

export interface ReminderService {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Prompts unless the system already has the user's answer. Resolves to true when granted. */
  requestPermission(channelName: string): Promise<boolean>;
  scheduleReminders(triggerTimes: readonly Date[], content: ReminderContent): Promise<void>;
  cancelReminders(): Promise<void>;
  openSystemSettings(): void;
}
