import { createDeviceServices } from '../src/services/device-services';
import type { Services } from '../src/services/services';
import { FAKE_APP_INFO } from './fakes/fake-app-info';
import { createFakeFeedbackService } from './fakes/fake-feedback-service';
import { createFakePurchaseService } from './fakes/fake-purchase-service';

/** A development build uses the real device, and fakes only the store and the backend. */
export async function createPhoneServices(): Promise<Services> {
  return {
    ...(await createDeviceServices()),
    appInfo: FAKE_APP_INFO,
    feedback: createFakeFeedbackService(),
    purchase: createFakePurchaseService(),
  };
}
