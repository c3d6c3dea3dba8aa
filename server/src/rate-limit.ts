import { isIP, SocketAddress } from 'node:net';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

/** One subscriber commonly holds a whole /56 and can send from any address in it. */
const IPV6_PREFIX_BYTES = 7;
const UNKNOWN_CLIENT_KEY = 'unknown';

interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

/** Some proxies append the client's port to `clientAddress`, and it differs on each connection. */
function getClientKey(clientAddress: string = ''): string {
  const host = isIP(clientAddress) ? clientAddress : SocketAddress.parse(clientAddress)?.address;
  if (!host || !ipaddr.isValid(host)) return UNKNOWN_CLIENT_KEY;
  // An IPv4 address, mapped or not, has 4 bytes and is kept whole.
  return ipaddr.process(host).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

/** The client is the nearest hop not in `trustedProxies`, so entries that it forges are ignored. */
export function limitRate(
  { requestCount, windowSeconds }: RateLimit,
  trustedProxies: string[],
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const limiter = new RateLimiterMemory({ points: requestCount, duration: windowSeconds });
  const isTrustedProxy = proxyAddress.compile(trustedProxies);

  return async (context, next) => {
    const clientKey = getClientKey(proxyAddress(context.env.incoming, isTrustedProxy));
    await limiter.consume(clientKey).catch(({ msBeforeNext }: RateLimiterRes) => {
      const retryAfterSeconds = Math.ceil(msBeforeNext / 1000);
      context.header('Retry-After', String(retryAfterSeconds));
      throw new HTTPException(429, {
        message: `Too many requests; retry in ${retryAfterSeconds} seconds`,
      });
    });
    await next();
  };
}
