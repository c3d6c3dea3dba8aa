import { inspect } from 'node:util';

import {
  createErrorResponse,
  createLoopbackGoogleVerifier,
  createPurchaseResponse,
  startGoogleMock,
  type GoogleMock,
} from '../test/google-mock';
import { VALID_PROOF } from '../test/test-app';
import { UpstreamError } from './upstream';

let google: GoogleMock;

beforeEach(async () => {
  google = await startGoogleMock();
});
afterEach(() => google.close());

function verifyToken(token = 'secret-token') {
  return createLoopbackGoogleVerifier(google.url).verifyOwnership({ ...VALID_PROOF, token });
}

test('a completed purchase is owned', async () => {
  expect(await verifyToken()).toBe(true);
});

test('the request is authorized, names our package, and keeps the token in one segment', async () => {
  await verifyToken('a/b?c');
  expect(google.requests).toEqual([
    {
      url: '/androidpublisher/v3/applications/com.example.app/purchases/productsv2/tokens/a%2Fb%3Fc',
      authorization: 'Bearer test',
    },
  ]);
});

test.each([
  ['a pending purchase', createPurchaseResponse('PENDING')],
  ['a revoked purchase', createPurchaseResponse('CANCELLED')],
  ['another product', createPurchaseResponse('PURCHASED', 'other_product')],
  ['a purchase without a state', { status: 200, body: {} }],
  ["a tampered token or another app's token (400)", createErrorResponse(400)],
  ['an expired token (410)', createErrorResponse(410)],
])('%s is not owned', async (_description, response) => {
  google.queuedResponses.push(response);
  expect(await verifyToken()).toBe(false);
});

test.each([401, 403, 429, 500, 503])('ownership is unknown on status %i', async (status) => {
  google.queuedResponses.push(createErrorResponse(status));
  await expect(verifyToken()).rejects.toThrow(UpstreamError);
});

test('a 404 is retried', async () => {
  google.queuedResponses.push(createErrorResponse(404));
  expect(await verifyToken()).toBe(true);
});

test('ownership is unknown after a second 404', async () => {
  google.queuedResponses.push(createErrorResponse(404), createErrorResponse(404));
  await expect(verifyToken()).rejects.toThrow('Google Play request failed with status 404');
});

test('ownership is unknown when OAuth refuses our credentials with 400', async () => {
  google.queuedResponses.push({ status: 400, body: { error: 'invalid_grant' } });
  const verifier = createLoopbackGoogleVerifier(google.url, { refresh_token: 'revoked' });
  await expect(verifier.verifyOwnership(VALID_PROOF)).rejects.toThrow(
    'Google Play request failed with status 400',
  );
});

test('ownership is unknown when the connection is refused', async () => {
  google.close();
  await expect(verifyToken()).rejects.toThrow(UpstreamError);
});

test('the error does not contain the token', async () => {
  google.queuedResponses.push(createErrorResponse(500));
  const errorText = await verifyToken().catch((error) => inspect(error, { depth: null }));
  expect(errorText).toContain('status 500');
  expect(errorText).not.toContain('secret-token');
});
