import { EventEmitter } from 'node:events';

import type { Purchase } from 'expo-iap';

/** Carries the store's `purchase` and `purchaseError` events and AppState's `change`. */
export const deviceEvents = new EventEmitter();

function addDeviceListener(eventName: string, listener: (payload: unknown) => void) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

export const reactNativeMock = {
  Platform: { OS: 'ios' },
  AppState: { addEventListener: addDeviceListener },
};

export const expoIapMock = {
  purchaseUpdatedListener: addDeviceListener.bind(null, 'purchase'),
  purchaseErrorListener: addDeviceListener.bind(null, 'purchaseError'),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  finishTransaction: jest.fn(),
};

/** Adds `purchase` to the store account without an event. */
export function recordPurchase(purchase: Partial<Purchase>): void {
  expoIapMock.getAvailablePurchases.mockResolvedValue([purchase]);
}

export function emitPurchase(purchase: Partial<Purchase>): void {
  recordPurchase(purchase);
  deviceEvents.emit('purchase', purchase);
}

/** Resets to a reachable store with an empty account, whose payment sheet yields `purchase`. */
export function resetStore(purchase: Partial<Purchase>): void {
  jest.resetAllMocks();
  deviceEvents.removeAllListeners();
  expoIapMock.initConnection.mockResolvedValue(true);
  expoIapMock.fetchProducts.mockResolvedValue([{ id: 'full_unlock', displayPrice: '¥600' }]);
  expoIapMock.getAvailablePurchases.mockResolvedValue([]);
  expoIapMock.requestPurchase.mockImplementation(async () => emitPurchase(purchase));
}

/** Resolves when `mock` is next called. That call does nothing else. */
export function waitForCall(mock: jest.Mock): Promise<unknown> {
  return new Promise((resolve) => mock.mockImplementationOnce(resolve));
}
