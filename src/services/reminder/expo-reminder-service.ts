import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { ReminderService } from './reminder-service';

const CHANNEL_ID = 'daily-reminder';
/** iOS rejects a trigger time that has passed by the time of the native call. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Creates or renames the Android channel. iOS has no channels. */
async function setChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function hasPermission(): Promise<boolean> {
  // On Android 13+, `granted` ignores the app's notification switch, and `status` includes it.
  const { status } = await getPermissionsAsync();
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return status === 'granted' && channel?.importance !== AndroidImportance.NONE;
}

export function createExpoReminderService(): ReminderService {
  // The default handler would let a reminder interrupt a recitation.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission,
    async requestPermission(channelName) {
      // Android 13+ shows no prompt until a channel exists.
      await setChannel(channelName);
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return hasPermission();
    },
    async scheduleReminders(triggerTimes, { title, body, channelName }) {
      await setChannel(channelName);
      for (const date of triggerTimes) {
        if (date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) continue;
        await scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    },
    cancelReminders: cancelAllScheduledNotificationsAsync,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
