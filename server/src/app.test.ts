import { createTestApp, VALID_DRAFT, VALID_PROOF } from '../test/test-app';
import { UpstreamError } from './upstream';

const VERIFICATION_PATH = '/v1/purchases/verify';
const FEEDBACK_PATH = '/v1/feedback';

afterEach(() => jest.useRealTimers());

async function postAndRead(path: string, body: object | string, testApp = createTestApp()) {
  const response = await testApp.postJson(path, body);
  return [response.status, await response.json()];
}

function createAppWithUpstream(callUpstream: (input: object) => Promise<never>) {
  const verifier = { verifyOwnership: callUpstream };
  return createTestApp({
    verifiers: { apple: verifier, google: verifier },
    mailer: { sendMail: callUpstream },
  });
}

test('the health route answers ok and forbids caching', async () => {
  const response = await createTestApp().app.request('/health');
  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['valid', 200, { productId: 'full_unlock', owned: true }],
  ['not-owned', 200, { productId: 'full_unlock', owned: false }],
  ['upstream-failure', 503, { error: 'Upstream service is unavailable; retry later' }],
])('the %s token is answered %i', async (token, status, body) => {
  expect(await postAndRead(VERIFICATION_PATH, { ...VALID_PROOF, token })).toEqual([status, body]);
});

test('an unknown path is 404', async () => {
  expect(await postAndRead('/v1/other', {})).toEqual([
    404,
    { error: 'No route has this method and path' },
  ]);
});

test.each([
  [{ text: ' \u3000\n' }, 'text: must not be blank'],
  [{ text: 'あ'.repeat(1001) }, 'text: must have at most 1000 characters'],
  [{ text: { path: 'file.txt' } }, 'text: Invalid input: expected string, received object'],
  [{ appVersion: '1.0\r\nBcc: x' }, 'appVersion: must be a version such as 1.2.0'],
  [{ poemNumber: 101 }, 'poemNumber: Too big: expected number to be <=100'],
])('invalid draft %# is 400 and names the field', async (overrides, issue) => {
  expect(await postAndRead(FEEDBACK_PATH, { ...VALID_DRAFT, ...overrides })).toEqual([
    400,
    { error: `Invalid application/json body: ${issue}` },
  ]);
});

test.each(['', '..', 'two words'])('the token %j is 400', async (token) => {
  expect(await postAndRead(VERIFICATION_PATH, { ...VALID_PROOF, token })).toEqual([
    400,
    { error: expect.stringContaining('token: ') },
  ]);
});

test('the body limit admits 1,000 emoji written as JSON escapes', async () => {
  const json = JSON.stringify({ ...VALID_DRAFT, text: '🍁'.repeat(1000) });
  const escapedJson = json.replaceAll('🍁', '\\ud83c\\udf41');
  expect(await postAndRead(FEEDBACK_PATH, escapedJson)).toEqual([200, { status: 'sent' }]);
});

test('the body limit admits a token of 16,384 characters', async () => {
  const proof = { ...VALID_PROOF, token: 'a'.repeat(16_384) };
  expect((await createTestApp().postJson(VERIFICATION_PATH, proof)).status).toBe(200);
});

describe.each([
  [VERIFICATION_PATH, VALID_PROOF, 10_000],
  [FEEDBACK_PATH, VALID_DRAFT, 15_000],
])('%s', (path, validBody, timeoutMs) => {
  test.each(['{"text":', ''])('the malformed JSON %j is 400', async (body) => {
    expect(await postAndRead(path, body)).toEqual([
      400,
      { error: 'Malformed JSON in request body' },
    ]);
  });

  test('an oversized body is 413', async () => {
    expect(await postAndRead(path, { ...validBody, padding: 'a'.repeat(32_768) })).toEqual([
      413,
      { error: 'Request body must be at most 32768 bytes' },
    ]);
  });

  test(`an upstream that is silent for ${timeoutMs} ms is 503`, async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const testApp = createAppWithUpstream(() => {
      jest.advanceTimersByTime(timeoutMs);
      return new Promise(() => undefined);
    });
    expect(await postAndRead(path, validBody, testApp)).toEqual([
      503,
      { error: `Upstream service did not respond within ${timeoutMs} ms; retry later` },
    ]);
  });

  test.each([
    [200, createTestApp()],
    [503, createAppWithUpstream(() => Promise.reject(new UpstreamError('Failed')))],
    [500, createAppWithUpstream((input) => Promise.reject(new Error(JSON.stringify(input))))],
  ])('the log of a %i has no token, text or client address', async (status, testApp) => {
    await testApp.postJson(`${path}?token=secret-token`, validBody);
    expect(testApp.logLines.at(-1)).toContain(`"route":"${path}","status":${status}`);
    expect(testApp.logLines.join()).not.toMatch(/secret-token|声|192\.0\.2\.1/);
  });
});
