import type { Ownership } from '../../domain/api-schemas';
import type { OwnershipStorage, PurchaseResult } from './purchase-service';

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
