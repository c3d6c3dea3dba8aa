import type { Ownership } from '../../domain/api-schemas';
import { RESPONSE_TIMEOUT_MS } from '../backend/backend-client';
import type { OwnershipStorage, PurchaseResult } from './purchase-service';

/** `operation` keeps running after the timeout, so its late success still takes effect. */
export function applyResponseTimeout<Result>(
  operation: Promise<Result>,
): Promise<Result | { status: 'unreachable' }> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'unreachable' }), RESPONSE_TIMEOUT_MS);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** `storage` is null while the service is not started. */
export function saveVerifiedOwnership(
  storage: OwnershipStorage | null,
  ownership: Ownership,
): PurchaseResult {
  if (!storage) return { status: 'saveFailed' };
  try {
    storage.saveOwnership(ownership);
    return { status: 'owned', ownership };
  } catch {
    return { status: 'saveFailed' };
  }
}
