import type {
  ReminderContent,
  ReminderService,
} from '../../src/services/reminder/reminder-service';

interface FakeReminderService extends ReminderService {
  /** A request grants the permission unless it is `denied`. */
  permission: 'undetermined' | 'granted' | 'denied';
  scheduledReminders: (ReminderContent & { triggerTime: Date })[];
  hasOpenedSystemSettings: boolean;
}

export function createFakeReminderService(): FakeReminderService {
  return {
    permission: 'undetermined',
    scheduledReminders: [],
    hasOpenedSystemSettings: false,
    async hasPermission() {
      return this.permission === 'granted';
    },
    async requestPermission() {
      if (this.permission === 'undetermined') this.permission = 'granted';
      return this.hasPermission();
    },
    async scheduleReminders(triggerTimes, content) {
      this.scheduledReminders.push(
        ...triggerTimes.map((triggerTime) => ({ ...content, triggerTime })),
      );
    },
    async cancelReminders() {
      this.scheduledReminders = [];
    },
    openSystemSettings() {
      this.hasOpenedSystemSettings = true;
    },
  };
}
