import { createJsonRequest, createTestApp, VALID_DRAFT } from '../test/test-app';
import type { AppDependencies } from './app';
import { startHttpServer } from './http-server';

async function startServer(overrides?: Partial<AppDependencies>) {
  const server = await startHttpServer(createTestApp(overrides).app, {
    host: '127.0.0.1',
    port: 0,
  });
  return { ...server, feedbackUrl: `http://127.0.0.1:${server.port}/v1/feedback` };
}

test('shutdown answers the request in progress and refuses a new one', async () => {
  const deliveryStart = Promise.withResolvers<void>();
  const deliveryEnd = Promise.withResolvers<void>();
  const sendMail = () => {
    deliveryStart.resolve();
    return deliveryEnd.promise;
  };
  const server = await startServer({ mailer: { sendMail } });
  const postDraft = () => fetch(server.feedbackUrl, createJsonRequest(VALID_DRAFT));
  const activeRequest = postDraft();
  await deliveryStart.promise;

  const shutdown = server.close();
  await expect(postDraft()).rejects.toThrow('fetch failed');
  deliveryEnd.resolve();

  expect(await (await activeRequest).json()).toEqual({ status: 'sent' });
  await shutdown;
});

test.each([
  ['with Content-Length', (body: Blob) => ({ body })],
  ['in chunks', (body: Blob) => ({ body: body.stream(), duplex: 'half' })],
])('an oversized body sent %s is 413', async (_description, createBodyInit) => {
  const server = await startServer();
  const init = { method: 'POST', ...createBodyInit(new Blob(['a'.repeat(40_000)])) };
  const response = await fetch(server.feedbackUrl, init).finally(server.close);
  expect(response.status).toBe(413);
});
