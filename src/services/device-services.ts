import { createExpoAudioService } from './audio/expo-audio-service';
import { createExpoDatabaseFile } from './database/expo-database-file';
import { systemClock } from './device/clock';
import { expoHapticsService } from './device/expo-haptics-service';
import { nativeBackButtonService } from './device/native-back-button-service';
import { createNativeVolumeService } from './device/native-volume-service';
import { createExpoReminderService } from './reminder/expo-reminder-service';
import { NativeTimePicker } from './reminder/native-time-picker';

/** Creates the services that need a phone, but neither configuration nor a network. */
export async function createDeviceServices() {
  // The volume library changes the iOS audio category when it loads, so the audio mode follows it.
  const volume = await createNativeVolumeService();
  const audio = await createExpoAudioService();
  return {
    audio,
    backButton: nativeBackButtonService,
    clock: systemClock,
    databaseFile: createExpoDatabaseFile(),
    haptics: expoHapticsService,
    random: Math.random,
    reminder: createExpoReminderService(),
    TimePicker: NativeTimePicker,
    volume,
  };
}
