import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import { createStoreError } from './store-errors';

/** The expo-iap calls for one non-consumable product. */
export function createStoreClient(productId: string) {
  let connection: Promise<boolean> | null = null;

  /** Connects on first use and after a failure, because Play Billing can disconnect at any time. */
  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      const isConnected = await connection;
      if (!isConnected) throw createStoreError('iap-not-available', 'initConnection gave false');
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    addPurchaseListener(listener: (purchase: Purchase) => void) {
      return purchaseUpdatedListener(
        (purchase) => {
          if (purchase.productId === productId) listener(purchase);
        },
        // Buying again can return the same transaction, which by default produces no event.
        { dedupeTransactionIOS: false },
      );
    },

    addErrorListener: purchaseErrorListener,

    openConnection: () => runConnected(() => Promise.resolve()),

    async fetchDisplayPrice(): Promise<string | undefined> {
      const products = await runConnected(() =>
        fetchProducts({ skus: [productId], type: 'in-app' }),
      );
      return products?.[0]?.displayPrice;
    },

    async findPurchase(): Promise<Purchase | undefined> {
      const allPurchases = await runConnected(getAvailablePurchases);
      const purchases = allPurchases.filter((purchase) => purchase.productId === productId);
      return purchases.find((purchase) => purchase.purchaseState === 'purchased') ?? purchases[0];
    },

    /** The outcome arrives through the listeners. A failure can also reject. */
    async openPaymentSheet(): Promise<void> {
      await requestPurchase({
        request: { apple: { sku: productId }, google: { skus: [productId] } },
        type: 'in-app',
      });
    },

    async synchronizePurchases(): Promise<void> {
      await runConnected(restorePurchases);
    },

    async finishPurchase(purchase: Purchase): Promise<void> {
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}
