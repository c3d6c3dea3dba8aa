import { createRange } from '../../src/domain/arrays';
import { createTestApp, VALID_DRAFT, VALID_PROOF, type RequestOrigin } from '../test/test-app';

const PROXY_ADDRESS = '192.0.2.1';

afterEach(() => jest.useRealTimers());

/** Sends 12 drafts against the limit of 10. */
async function countAcceptedDrafts(
  getOrigin: (index: number) => RequestOrigin,
  testApp = createTestApp({ trustedProxies: [PROXY_ADDRESS] }),
) {
  const responses = await Promise.all(
    createRange(12).map((index) => testApp.postJson('/v1/feedback', VALID_DRAFT, getOrigin(index))),
  );
  return responses.filter((response) => response.ok).length;
}

function createProxiedOrigin(forwardedFor: string): RequestOrigin {
  return { remoteAddress: PROXY_ADDRESS, forwardedFor };
}

describe('after a burst of 60 verifications', () => {
  let testApp: ReturnType<typeof createTestApp>;
  const postProof = () => testApp.postJson('/v1/purchases/verify', VALID_PROOF);

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    testApp = createTestApp();
    await Promise.all(createRange(60).map(postProof));
  });

  test('the next is 429 and says when to retry', async () => {
    const response = await postProof();
    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('60');
    expect(await response.json()).toEqual({ error: 'Too many requests; retry in 60 seconds' });
  });

  test('one is accepted 60 s later', async () => {
    jest.advanceTimersByTime(60_000);
    expect((await postProof()).status).toBe(200);
  });

  test('feedback keeps its own limit', async () => {
    expect(await countAcceptedDrafts(() => ({}), testApp)).toBe(10);
  });
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const getOrigin = (index: number) => createProxiedOrigin(`203.0.113.${index}`);
  expect(await countAcceptedDrafts(getOrigin, createTestApp())).toBe(10);
});

test('X-Forwarded-For is ignored from a peer that is not the trusted proxy', async () => {
  const getOrigin = (index: number) => ({
    remoteAddress: '198.51.100.7',
    forwardedFor: `203.0.113.${index}`,
  });
  expect(await countAcceptedDrafts(getOrigin)).toBe(10);
});

test.each([
  ['IPv4 clients', '203.0.113.N'],
  ['IPv4-mapped clients', '::ffff:203.0.113.N'],
  ['clients reported with a port', '203.0.113.N:4000'],
  ['IPv6 clients in different /56 networks', '2001:db8:0:N00::1'],
])('behind a proxy, %s have separate limits', async (_description, template) => {
  const getOrigin = (index: number) => createProxiedOrigin(template.replaceAll('N', `${index}`));
  expect(await countAcceptedDrafts(getOrigin)).toBe(12);
});

test.each([
  ['its own X-Forwarded-For', '203.0.113.N, 198.51.100.7'],
  ['its port', '198.51.100.7:40N'],
  ['its IPv6 port', '[2001:db8::1]:40N'],
  ['its address within one /56 network', '2001:db8:0:N::N'],
  ['an entry that is no address', 'client-N'],
])('behind a proxy, a client that varies %s has one limit', async (_description, template) => {
  const getOrigin = (index: number) => createProxiedOrigin(template.replaceAll('N', `${index}`));
  expect(await countAcceptedDrafts(getOrigin)).toBe(10);
});
