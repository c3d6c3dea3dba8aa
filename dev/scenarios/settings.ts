import { writeDailyLog } from '../../src/db/daily-logs';
import { writeReminderTime } from '../../src/db/reminder';
import { writeSettings } from '../../src/db/settings';
import { createRange } from '../../src/domain/arrays';
import { addCalendarDays } from '../../src/domain/calendar-date';
import { ALL_POEM_NUMBERS } from '../../src/domain/poem';
import { GENERAL_SETTINGS } from '../../src/domain/settings';
import { MAX_LEVEL } from '../../src/domain/study/progress';
import { createStudyHistoryScenario } from './records';
import type { Scenario } from './scenario';

export const settingsScenarios = {
  reminderOn({ database, services }) {
    services.reminder.permission = 'granted';
    writeReminderTime(database, '19:30');
  },
  notificationsDenied({ services }) {
    services.reminder.permission = 'denied';
  },
  voiceDisabled: ({ database }) =>
    writeSettings(database, GENERAL_SETTINGS, { isVoiceEnabled: false }),
  /** In the last 40 days, every eighth day has no study and every ninth has an unmet goal. */
  irregularStudyDays({ database, today }) {
    const daysAgoValues = createRange(40).filter((daysAgo) => daysAgo % 8 !== 0);
    for (const daysAgo of daysAgoValues) {
      const goalMet = daysAgo % 9 !== 0;
      const date = addCalendarDays(today, -daysAgo);
      writeDailyLog(database, { date, answerCount: goalMet ? 10 : 4, correctCount: 4, goalMet });
    }
  },
  everyTitleEarned: createStudyHistoryScenario({
    levels: ALL_POEM_NUMBERS.map(() => MAX_LEVEL),
    dueCount: 0,
    streakDayCount: 120,
  }),
} satisfies Record<string, Scenario>;
