import type { Purchase } from 'expo-iap';
import { AppState, Platform } from 'react-native';

import { createBackendClient } from '../backend/backend-client';
import { applyResponseTimeout } from '../response-timeout';
import { saveVerifiedOwnership } from './ownership-storage';
import type {
  OwnershipStorage,
  ProductResult,
  PurchaseResult,
  PurchaseService,
  RestoreResult,
} from './purchase-service';
import { createStoreClient } from './store-client';
import { convertErrorToResult, hasErrorCode } from './store-errors';

interface StorePurchaseOptions {
  backendUrl: string;
  productId: string;
}

interface PaymentResolvers {
  resolve(result: Promise<PurchaseResult>): void;
  reject(error: unknown): void;
}

/** Android only. iOS replays its unfinished transactions through the listener at launch. */
function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

function catchErrorOrTimeout<Result>(operation: Promise<Result>) {
  return applyResponseTimeout(operation).catch(convertErrorToResult);
}

export function createStorePurchaseService({
  backendUrl,
  productId,
}: StorePurchaseOptions): PurchaseService {
  const backend = createBackendClient(backendUrl);
  const store = createStoreClient(productId);
  let storage: OwnershipStorage | null = null;
  let paymentResolvers: PaymentResolvers | null = null;
  let activePurchase: Promise<PurchaseResult> | null = null;
  // iOS does not list a purchase that awaits approval, so only the last attempt reveals it.
  let isPaymentDeferred = false;

  /** Verifies, saves, then finishes. After a failure at any step, the store reports it again. */
  async function completePurchase(purchase: Purchase): Promise<PurchaseResult> {
    if (purchase.purchaseState === 'pending') return { status: 'pending' };
    if (!purchase.purchaseToken) return { status: 'rejected' };

    const ownership = await backend.verifyPurchase({
      store: Platform.OS === 'ios' ? 'apple' : 'google',
      productId,
      token: purchase.purchaseToken,
    });
    if (!ownership.owned) return { status: 'rejected' };

    const result = saveVerifiedOwnership(storage, ownership);
    if (result.status === 'owned') runInBackground(store.finishPurchase(purchase));
    return result;
  }

  async function completeOutstandingPurchase(): Promise<void> {
    const purchase = await store.findPurchase();
    if (!purchase) return;
    if (!storage?.isOwned() || isUnacknowledged(purchase)) await completePurchase(purchase);
  }

  /** Resolves null when the store account has no valid purchase. */
  async function completeExistingPurchase(): Promise<PurchaseResult | null> {
    const purchase = await store.findPurchase();
    if (!purchase) return null;
    const result = await completePurchase(purchase);
    return result.status === 'rejected' ? null : result;
  }

  function receivePurchase(purchase: Purchase): void {
    const result = catchErrorOrTimeout(completePurchase(purchase));
    paymentResolvers?.resolve(result);
  }

  /** Asks the backend first, because neither store reports airplane mode reliably. */
  function checkExistingPurchase(): Promise<PurchaseResult | null> {
    return catchErrorOrTimeout(backend.checkHealth().then(completeExistingPurchase));
  }

  /** Apple's sign-in prompt has no timeout, like the payment sheet. Google Play needs no sync. */
  async function restoreExistingPurchase(): Promise<PurchaseResult | null> {
    if (Platform.OS !== 'ios') return checkExistingPurchase();
    const connectionFailure = await catchErrorOrTimeout(
      backend.checkHealth().then(store.openConnection),
    );
    if (connectionFailure) return connectionFailure;
    const signInFailure = await store.synchronizePurchases().catch(convertErrorToResult);
    if (signInFailure) return signInFailure;
    return catchErrorOrTimeout(completeExistingPurchase());
  }

  async function collectPayment(): Promise<PurchaseResult> {
    try {
      return await new Promise<PurchaseResult>((resolve, reject) => {
        paymentResolvers = { resolve, reject };
        store.openPaymentSheet().catch(reject);
      });
    } catch (error) {
      isPaymentDeferred = hasErrorCode(error, 'deferred-payment');
      if (!hasErrorCode(error, 'already-owned')) return convertErrorToResult(error);
      return (await restoreExistingPurchase()) ?? { status: 'rejected' };
    } finally {
      paymentResolvers = null;
    }
  }

  /** Asks for money only when the backend can verify it and nothing is already paid or pending. */
  async function purchaseProduct(): Promise<PurchaseResult> {
    return (await checkExistingPurchase()) ?? collectPayment();
  }

  async function queryProduct(): Promise<ProductResult> {
    try {
      const displayPrice = await store.fetchDisplayPrice();
      if (!displayPrice) return { status: 'unavailable' };
      const purchase = await store.findPurchase();
      const isPending = isPaymentDeferred || purchase?.purchaseState === 'pending';
      return { status: 'available', productId, displayPrice, isPending };
    } catch (error) {
      const { status } = convertErrorToResult(error);
      return { status: status === 'unavailable' ? status : 'unreachable' };
    }
  }

  return {
    start(ownershipStorage) {
      storage = ownershipStorage;
      const subscriptions = [
        store.addPurchaseListener(receivePurchase),
        store.addErrorListener((error) => paymentResolvers?.reject(error)),
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active') runInBackground(completeOutstandingPurchase());
        }),
      ];
      runInBackground(completeOutstandingPurchase());
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        storage = null;
      };
    },

    fetchProduct: () => applyResponseTimeout(queryProduct()),

    purchase() {
      activePurchase ??= purchaseProduct().finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },

    async restore(): Promise<RestoreResult> {
      return (await restoreExistingPurchase()) ?? { status: 'nothingToRestore' };
    },
  };
}

/** For work that no user waits for. The next launch or foreground retries whatever fails. */
function runInBackground(operation: Promise<void>): void {
  operation.catch(() => undefined);
}
