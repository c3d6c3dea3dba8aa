import type { ErrorHandler, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { timeout } from 'hono/timeout';
import { validator } from 'hono/validator';
import type { Logger } from 'pino';
import type { z } from 'zod';

import { formatIssue } from './format-issue';
import { UpstreamError } from './upstream';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Logs the route pattern, not the URL, so nothing that a client sends reaches the log. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    };
    logger.info(entry, 'Request completed');
  };
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new HTTPException(413, { message: `Request body must be at most ${maxBytes} bytes` });
    },
  });
}

export function limitUpstreamTime(timeoutMs: number): MiddlewareHandler {
  const message = `Upstream service did not respond within ${timeoutMs} ms; retry later`;
  return timeout(timeoutMs, () => new HTTPException(503, { message }));
}

export function validateJson<Body>(schema: z.ZodType<Body>) {
  return validator('json', (body) => {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(formatIssue);
    throw new HTTPException(400, {
      message: `Invalid application/json body: ${issues.join('; ')}`,
    });
  });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof HTTPException) return context.json({ error: error.message }, error.status);
    if (error instanceof UpstreamError) {
      logger.error(error.message);
      return context.json({ error: 'Upstream service is unavailable; retry later' }, 503);
    }
    // The message and properties of an unexpected error may quote the request.
    const stackFrames = error.stack?.replace(error.message, '');
    logger.error({ stackFrames }, 'Unexpected error');
    return context.json({ error: 'Internal server error' }, 500);
  };
}
