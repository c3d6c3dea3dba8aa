import type { SqlJsStatic } from 'sql.js';

import type { Clock } from '../../src/services/device/clock';
import type { Services } from '../../src/services/services';
import { createSeededRandom } from '../seeded-random';
import { FAKE_APP_INFO } from './fake-app-info';
import { createFakeAudioService } from './fake-audio-service';
import { createFakeBackButtonService } from './fake-back-button-service';
import { createFakeFeedbackService } from './fake-feedback-service';
import { createFakeHapticsService } from './fake-haptics-service';
import { createFakePurchaseService } from './fake-purchase-service';
import { createFakeReminderService } from './fake-reminder-service';
import { FakeTimePicker } from './fake-time-picker';
import { createFakeVolumeService } from './fake-volume-service';
import { createSqlJsDatabaseFile } from './sql-js-database-file';

/** The services of the screen tests, and the base of the browser preview's. */
export function createFakeServices(sqlJs: SqlJsStatic, clock: Clock, seed: number) {
  return {
    appInfo: FAKE_APP_INFO,
    audio: createFakeAudioService(),
    backButton: createFakeBackButtonService(),
    clock,
    databaseFile: createSqlJsDatabaseFile(sqlJs),
    feedback: createFakeFeedbackService(),
    haptics: createFakeHapticsService(),
    purchase: createFakePurchaseService(),
    random: createSeededRandom(seed),
    reminder: createFakeReminderService(),
    TimePicker: FakeTimePicker,
    volume: createFakeVolumeService(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
