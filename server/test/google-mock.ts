import { auth } from '@googleapis/androidpublisher';

import { FULL_UNLOCK_PRODUCT_ID } from '../../src/domain/api-schemas';
import { createGoogleVerifier } from '../src/google-verifier';
import { startLoopbackServer } from './loopback-server';

interface MockResponse {
  status: number;
  body: object;
}

export function createPurchaseResponse(
  purchaseState = 'PURCHASED',
  productId = FULL_UNLOCK_PRODUCT_ID,
): MockResponse {
  const body = { productLineItem: [{ productId }], purchaseStateContext: { purchaseState } };
  return { status: 200, body };
}

export function createErrorResponse(status: number): MockResponse {
  return { status, body: { error: { code: status, message: 'Mock error' } } };
}

/** Answers with `queuedResponses` in order, and then with a completed purchase. */
export async function startGoogleMock() {
  const queuedResponses: MockResponse[] = [];
  const requests: { url?: string; authorization?: string }[] = [];
  const server = await startLoopbackServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    const { status, body } = queuedResponses.shift() ?? createPurchaseResponse();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  return { ...server, queuedResponses, requests };
}

export type GoogleMock = Awaited<ReturnType<typeof startGoogleMock>>;

/** The real verifier, with both its API and its OAuth requests sent to `mockUrl`. */
export function createLoopbackGoogleVerifier(
  mockUrl: string,
  credentials: { access_token: string } | { refresh_token: string } = { access_token: 'test' },
) {
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${mockUrl}token` } });
  authClient.setCredentials(credentials);
  return createGoogleVerifier({ packageName: 'com.example.app', authClient, rootUrl: mockUrl });
}
