import { Hono } from 'hono';

import type { App, AppDependencies } from '../server/src/app';
import { startHttpServer } from '../server/src/http-server';
import { createTestApp } from '../server/test/test-app';

interface Network {
  /** `offline` drops each connection, and `captivePortal` answers each request with a page. */
  state: 'online' | 'offline' | 'captivePortal';
}

/** Serves the real app on loopback, behind a simulated network that records each request. */
export async function startTestBackend(overrides?: Partial<AppDependencies>) {
  const { app, messages } = createTestApp(overrides);
  const network: Network = { state: 'online' };
  const requests: { url?: string; body: unknown }[] = [];

  const gateway: App = new Hono();
  gateway.all('*', async (context) => {
    const bodyText = await context.req.raw.clone().text();
    requests.push({ url: context.env.incoming.url, body: bodyText ? JSON.parse(bodyText) : null });
    if (network.state === 'online') return app.fetch(context.req.raw, context.env);
    if (network.state === 'offline') context.env.incoming.socket.destroy();
    return context.html('<h1>Sign in to Wi-Fi</h1>');
  });

  const { port, close } = await startHttpServer(gateway, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}/`, network, requests, messages, close };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
