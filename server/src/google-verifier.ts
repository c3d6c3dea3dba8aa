import { setTimeout as delay } from 'node:timers/promises';

import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { UpstreamError, type PurchaseVerifier } from './upstream';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 8000;
const NOT_FOUND_RETRY_DELAY_MS = 500;
const HTTP_NOT_FOUND = 404;

interface GoogleVerifierOptions {
  packageName: string;
  authClient: InstanceType<typeof auth.OAuth2>;
  /** Defaults to Google's endpoint. */
  rootUrl?: string;
}

const httpErrorSchema = z.object({ status: z.number() });
/** Matches on the API's error body, because OAuth also answers 400, for a revoked key of ours. */
const invalidTokenErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.literal([400, 410]) }) }) }),
});

function getHttpStatus(error: unknown): number | undefined {
  return httpErrorSchema.safeParse(error).data?.status;
}

export function createGoogleAuthClient(key: { client_email: string; private_key: string }) {
  return new auth.JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: [PUBLISHER_SCOPE],
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

export function createGoogleVerifier(options: GoogleVerifierOptions): PurchaseVerifier {
  const { packageName, authClient, rootUrl } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
  });

  /** Retries a 404 once, because Google can answer it briefly for a token just issued. */
  async function fetchPurchase(token: string) {
    const sendRequest = () => purchases.productsv2.getproductpurchasev2({ packageName, token });
    try {
      return await sendRequest();
    } catch (error) {
      if (getHttpStatus(error) !== HTTP_NOT_FOUND) throw error;
      await delay(NOT_FOUND_RETRY_DELAY_MS);
      return sendRequest();
    }
  }

  return {
    async verifyOwnership({ productId, token }) {
      try {
        const { productLineItem = [], purchaseStateContext } = (await fetchPurchase(token)).data;
        return (
          purchaseStateContext?.purchaseState === 'PURCHASED' &&
          productLineItem.some((lineItem) => lineItem.productId === productId)
        );
      } catch (error) {
        if (invalidTokenErrorSchema.safeParse(error).success) return false;
        const status = getHttpStatus(error) ?? 'none';
        throw new UpstreamError(`Google Play request failed with status ${status}`);
      }
    },
  };
}
