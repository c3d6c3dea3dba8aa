import { pino } from 'pino';

import { createFakeMailer } from '../../dev/server/fake-mailer';
import { createFakeVerifier } from '../../dev/server/fake-verifier';
import type { FeedbackDraft, PurchaseProof } from '../../src/domain/api-schemas';
import { createApp, type AppDependencies } from '../src/app';

export const VALID_PROOF: PurchaseProof = {
  store: 'google',
  productId: 'full_unlock',
  token: 'secret-token',
};
export const VALID_DRAFT: FeedbackDraft = {
  kind: 'cardError',
  poemNumber: 17,
  text: '声がとぎれます。',
  appVersion: '1.0.0',
};

export interface RequestOrigin {
  remoteAddress?: string;
  forwardedFor?: string;
}

export function createJsonRequest(body: object | string): RequestInit {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  };
}

export function createTestApp(overrides: Partial<AppDependencies> = {}) {
  const logLines: string[] = [];
  const mailer = createFakeMailer();
  const app = createApp({
    verifiers: { apple: createFakeVerifier(), google: createFakeVerifier() },
    mailer,
    logger: pino({}, { write: (line) => logLines.push(line) }),
    trustedProxies: [],
    ...overrides,
  });

  /** Calls the app without a socket, as if the request came from `origin`. */
  async function postJson(path: string, body: object | string, origin: RequestOrigin = {}) {
    const incoming = {
      socket: { remoteAddress: origin.remoteAddress ?? '192.0.2.1' },
      headers: { 'x-forwarded-for': origin.forwardedFor },
    };
    return app.request(path, createJsonRequest(body), { incoming });
  }

  return { app, postJson, logLines, messages: mailer.messages };
}
