import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { writeReminderFailure } from '../../db/reminder';
import { buildReminderSchedule, REMINDER_STATE, type ReminderFailure } from '../../domain/reminder';
import { useTodayLog } from '../../hooks/use-daily-log';
import { useIsForeground } from '../../hooks/use-is-screen-active';
import { useSettings, useSettingsSection } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useTransaction } from '../../hooks/use-transaction';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services';

/** Keeps the system's scheduled notifications consistent with the settings and today's goal. */
export function ReminderScheduler() {
  const { clock, reminder } = useServices();
  const { t } = useTranslation('reminder');
  const language = useLanguage();
  const runTransaction = useTransaction();
  const isForeground = useIsForeground();
  const today = useToday();
  const [{ reminderTime }] = useSettings();
  const [{ failure: storedFailure }] = useSettingsSection(REMINDER_STATE);
  const isGoalMet = useTodayLog().goalMet;

  async function replaceReminders(): Promise<ReminderFailure | null> {
    await reminder.cancelReminders();
    const needsPermission = reminderTime !== null || storedFailure === 'permissionDenied';
    if (needsPermission && !(await reminder.hasPermission())) return 'permissionDenied';
    if (reminderTime === null) return null;

    const triggerTimes = buildReminderSchedule(reminderTime, clock.getCurrentTime(), isGoalMet);
    await reminder.scheduleReminders(triggerTimes, {
      title: t('notification.title'),
      body: t('notification.body'),
      channelName: t('title'),
    });
    return null;
  }

  const rebuildSchedule = useEffectEvent(async () => {
    const failure = await replaceReminders().catch(() => 'schedulingFailed' as const);
    if (failure === storedFailure) return;
    runTransaction((database) => writeReminderFailure(database, failure));
  });

  // Rebuilds run in sequence, because interleaved ones would leave duplicate notifications.
  const lastRebuild = useRef(Promise.resolve());
  useEffect(() => {
    if (isForeground) lastRebuild.current = lastRebuild.current.then(() => rebuildSchedule());
  }, [isForeground, isGoalMet, language, reminderTime, today]);

  return null;
}
