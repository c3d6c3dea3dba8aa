import Constants from 'expo-constants';
import { z } from 'zod';

import { FULL_UNLOCK_PRODUCT_ID } from '../domain/api-schemas';
import { createDeviceServices } from './device-services';
import { createMailFeedbackService } from './feedback/mail-feedback-service';
import { createStorePurchaseService } from './purchase/store-purchase-service';
import type { Services } from './services';

/** `app.config.ts` has validated the values at build time. */
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    backendUrl: z.string(),
    supportEmail: z.string(),
    privacyPolicyUrl: z.string(),
    legalNoticeUrl: z.string(),
  }),
});

export async function createProductionServices(): Promise<Services> {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  const { backendUrl, supportEmail, privacyPolicyUrl, legalNoticeUrl } = extra;
  return {
    ...(await createDeviceServices()),
    appInfo: { version, supportEmail, privacyPolicyUrl, legalNoticeUrl },
    feedback: createMailFeedbackService({ backendUrl, supportEmail }),
    purchase: createStorePurchaseService({ backendUrl, productId: FULL_UNLOCK_PRODUCT_ID }),
  };
}
