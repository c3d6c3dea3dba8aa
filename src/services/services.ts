import { createContext, use, type ComponentType } from 'react';

import type { DatabaseFile } from '../db/database';
import type { AudioService } from '../domain/playback';
import type { RandomSource } from '../domain/random';
import type { BackButtonService } from './device/back-button-service';
import type { Clock } from './device/clock';
import type { HapticsService } from './device/haptics-service';
import type { VolumeService } from './device/volume-service';
import type { FeedbackService } from './feedback/feedback-service';
import type { PurchaseService } from './purchase/purchase-service';
import type { ReminderService } from './reminder/reminder-service';
import type { TimePickerProps } from './reminder/time-picker';

export interface AppInfo {
  version: string;
  supportEmail: string;
  privacyPolicyUrl: string;
  legalNoticeUrl: string;
}

/** Everything outside the app's own code. The entry point decides the implementations. */
export interface Services {
  appInfo: AppInfo;
  audio: AudioService;
  backButton: BackButtonService;
  clock: Clock;
  databaseFile: DatabaseFile;
  feedback: FeedbackService;
  haptics: HapticsService;
  purchase: PurchaseService;
  random: RandomSource;
  reminder: ReminderService;
  TimePicker: ComponentType<TimePickerProps>;
  volume: VolumeService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
