import { FULL_UNLOCK_PRODUCT_ID } from '../../src/domain/api-schemas';
import { saveVerifiedOwnership } from '../../src/services/purchase/ownership-storage';
import type {
  OwnershipStorage,
  ProductResult,
  PurchaseResult,
  PurchaseService,
  PurchaseState,
  RestoreResult,
} from '../../src/services/purchase/purchase-service';
import { applyResponseTimeout } from '../../src/services/response-timeout';

const DISPLAY_PRICE = '¥600';

/** `loading` is a store that never answers: the call resolves `unreachable` after 20 s. */
interface PurchaseOutcomes {
  fetchProduct: PurchaseState<ProductResult>['status'];
  purchase: PurchaseState<PurchaseResult>['status'];
  restore: PurchaseState<RestoreResult>['status'];
}

export interface FakePurchaseService extends PurchaseService {
  /** Assign to a field to change what later calls resolve. */
  readonly outcomes: PurchaseOutcomes;
  /** Completes a purchase outside any call, like an approved request or a late success. */
  deliverPurchase(): PurchaseResult;
}

function waitForTimeout() {
  return applyResponseTimeout(new Promise<never>(() => undefined));
}

export function createFakePurchaseService(
  initialOutcomes: Partial<PurchaseOutcomes> = {},
): FakePurchaseService {
  const productId = FULL_UNLOCK_PRODUCT_ID;
  const outcomes: PurchaseOutcomes = {
    fetchProduct: 'available',
    purchase: 'owned',
    restore: 'nothingToRestore',
    ...initialOutcomes,
  };
  let storage: OwnershipStorage | null = null;
  let isPending = false;

  function deliverPurchase(): PurchaseResult {
    if (outcomes.restore === 'nothingToRestore') outcomes.restore = 'owned';
    return saveVerifiedOwnership(storage, { productId, owned: true });
  }

  async function resolveOutcome(status: PurchaseOutcomes['purchase']): Promise<PurchaseResult> {
    if (status === 'loading') return waitForTimeout();
    isPending = status === 'pending';
    return status === 'owned' ? deliverPurchase() : { status };
  }

  return {
    outcomes,
    deliverPurchase,

    start(ownershipStorage) {
      storage = ownershipStorage;
      return () => {
        storage = null;
      };
    },

    async fetchProduct() {
      const status = outcomes.fetchProduct;
      if (status === 'loading') return waitForTimeout();
      if (status !== 'available') return { status };
      return { status, productId, displayPrice: DISPLAY_PRICE, isPending };
    },

    purchase: () => resolveOutcome(outcomes.purchase),

    async restore() {
      const status = outcomes.restore;
      return status === 'nothingToRestore' ? { status } : resolveOutcome(status);
    },
  };
}
