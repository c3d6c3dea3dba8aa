import {
  API_PATHS,
  feedbackDraftSchema,
  feedbackResponseSchema,
  healthSchema,
  ownershipSchema,
  purchaseProofSchema,
  type FeedbackDraft,
  type Ownership,
  type PurchaseProof,
} from '../../domain/api-schemas';
import { RESPONSE_TIMEOUT_MS } from '../response-timeout';

/** Exceeds `RESPONSE_TIMEOUT_MS`, so that a verification that answers late still unlocks. */
const VERIFICATION_TIMEOUT_MS = 60_000;

export class BackendStatusError extends Error {
  readonly status: number;

  constructor(path: string, status: number) {
    super(`${path} responded with status ${status}`);
    this.status = status;
  }
}

/**
 * Request bodies pass through their schema, which drops every undeclared field. Responses do too,
 * because a captive portal also answers 200.
 */
export function createBackendClient(backendUrl: string) {
  const baseUrl = backendUrl.replace(/\/+$/, '');

  async function fetchJson(path: string, timeoutMs: number, init?: RequestInit): Promise<unknown> {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(`${baseUrl}${path}`, { ...init, signal });
    if (!response.ok) throw new BackendStatusError(path, response.status);
    return response.json();
  }

  function postJson(path: string, body: object, timeoutMs: number): Promise<unknown> {
    return fetchJson(path, timeoutMs, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  return {
    async checkHealth(): Promise<void> {
      healthSchema.parse(await fetchJson(API_PATHS.health, RESPONSE_TIMEOUT_MS));
    },

    async verifyPurchase(proof: PurchaseProof): Promise<Ownership> {
      const body = purchaseProofSchema.parse(proof);
      const response = await postJson(API_PATHS.verification, body, VERIFICATION_TIMEOUT_MS);
      return ownershipSchema.parse(response);
    },

    async sendFeedback(draft: FeedbackDraft): Promise<void> {
      const body = feedbackDraftSchema.parse(draft);
      feedbackResponseSchema.parse(await postJson(API_PATHS.feedback, body, RESPONSE_TIMEOUT_MS));
    },
  };
}
