import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { writeReminderFailure, writeReminderTime } from '../../db/reminder';
import { REMINDER_STATE, type ReminderFailure, type TimeOfDay } from '../../domain/reminder';
import { useSettings, useSettingsSection } from '../../hooks/use-settings';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';

export function useReminderSetting() {
  const { reminder } = useServices();
  const { t } = useTranslation('reminder');
  const runTransaction = useTransaction();
  const [{ reminderTime }] = useSettings();
  const [{ lastSelectedTime, failure }] = useSettingsSection(REMINDER_STATE);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  function saveTime(time: TimeOfDay | null) {
    runTransaction((database) => writeReminderTime(database, time));
  }

  function saveFailure(newFailure: ReminderFailure) {
    runTransaction((database) => writeReminderFailure(database, newFailure));
  }

  async function enableReminder() {
    setIsRequestingPermission(true);
    try {
      if (await reminder.requestPermission(t('title'))) saveTime(lastSelectedTime);
      else saveFailure('permissionDenied');
    } catch {
      saveFailure('schedulingFailed');
    }
    setIsRequestingPermission(false);
  }

  function setIsEnabled(isEnabled: boolean) {
    if (isRequestingPermission) return;
    if (isEnabled) void enableReminder();
    else saveTime(null);
  }

  return {
    reminderTime,
    failure: isRequestingPermission ? null : failure,
    isEnabled: reminderTime !== null || isRequestingPermission,
    setIsEnabled,
    saveTime,
  };
}
