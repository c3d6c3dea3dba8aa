import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';

import type { App } from './app';

const SERVER_TIMEOUTS_MS = {
  headersTimeout: 10_000,
  requestTimeout: 20_000,
  connectionsCheckingInterval: 1000,
  // Exceeds the usual 60 s of a load balancer, which could otherwise reuse a closing connection.
  keepAliveTimeout: 65_000,
};
const SHUTDOWN_TIMEOUT_MS = 20_000;

interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpServer {
  port: number;
  /** Refuses new connections, and resolves once the requests in progress are answered. */
  close(): Promise<void>;
}

export async function startHttpServer(app: App, address: ListenAddress): Promise<HttpServer> {
  const server = createServer(SERVER_TIMEOUTS_MS, getRequestListener(app.fetch));
  // `server.close` ends only the connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}

/** Serves until SIGINT or SIGTERM, then shuts down gracefully. */
export async function serveUntilSignal(app: App, address: ListenAddress, logger: Logger) {
  // `on`, not `once`: under npm, Ctrl+C arrives twice, and the second would end the process.
  const shutdownSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startHttpServer(app, address);
  logger.info({ host: address.host, port: server.port }, 'Listening');
  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.close();
}
