import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import type { Logger } from 'pino';

import {
  API_PATHS,
  feedbackDraftSchema,
  purchaseProofSchema,
  type Ownership,
  type PurchaseProof,
} from '../../src/domain/api-schemas';
import { formatFeedbackMail } from '../../src/domain/feedback-mail';
import {
  createErrorHandler,
  limitBodySize,
  limitUpstreamTime,
  logRequests,
  validateJson,
} from './middleware';
import { limitRate } from './rate-limit';
import type { Mailer, PurchaseVerifier } from './upstream';

/** Admits the longest token, and 1,000 characters written as 12-byte JSON surrogate escapes. */
const MAX_BODY_BYTES = 32 * 1024;
// Both are below the app's 20 s timeout, so that the app receives the 503.
const VERIFICATION_TIMEOUT_MS = 10_000;
const FEEDBACK_TIMEOUT_MS = 15_000;
const VERIFICATION_RATE_LIMIT = { requestCount: 60, windowSeconds: 60 };
const FEEDBACK_RATE_LIMIT = { requestCount: 10, windowSeconds: 600 };

export interface AppDependencies {
  verifiers: Record<PurchaseProof['store'], PurchaseVerifier>;
  mailer: Mailer;
  logger: Logger;
  /** Addresses and subnets whose `X-Forwarded-For` entry is believed. */
  trustedProxies: string[];
}

export type App = Hono<{ Bindings: HttpBindings }>;

export function createApp({ verifiers, mailer, logger, trustedProxies }: AppDependencies): App {
  const app: App = new Hono();
  app.use(logRequests(logger));
  app.onError(createErrorHandler(logger));
  app.notFound((context) => context.json({ error: 'No route has this method and path' }, 404));

  app.get(API_PATHS.health, (context) => {
    // The app uses this route to detect that it is offline, so no cache may answer for it.
    context.header('Cache-Control', 'no-store');
    return context.json({ status: 'ok' });
  });

  app.post(
    API_PATHS.verification,
    limitRate(VERIFICATION_RATE_LIMIT, trustedProxies),
    limitBodySize(MAX_BODY_BYTES),
    validateJson(purchaseProofSchema),
    limitUpstreamTime(VERIFICATION_TIMEOUT_MS),
    async (context) => {
      const { store, productId, token } = context.req.valid('json');
      const owned = await verifiers[store].verifyOwnership({ productId, token });
      return context.json({ productId, owned } satisfies Ownership);
    },
  );

  app.post(
    API_PATHS.feedback,
    limitRate(FEEDBACK_RATE_LIMIT, trustedProxies),
    limitBodySize(MAX_BODY_BYTES),
    validateJson(feedbackDraftSchema),
    limitUpstreamTime(FEEDBACK_TIMEOUT_MS),
    async (context) => {
      await mailer.sendMail(formatFeedbackMail(context.req.valid('json')));
      return context.json({ status: 'sent' });
    },
  );

  return app;
}
