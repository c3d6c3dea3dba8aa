import {
  deviceEvents,
  emitPurchase,
  expoIapMock,
  reactNativeMock,
  recordPurchase,
  resetStore,
} from '../../../test/expo-iap-mock';
import type { PurchaseService } from './purchase-service';
import { createStorePurchaseService } from './store-purchase-service';

const mockBackend = { checkHealth: jest.fn(), verifyPurchase: jest.fn() };

jest.mock('expo-iap', () => jest.requireActual('../../../test/expo-iap-mock').expoIapMock);
jest.mock('react-native', () => jest.requireActual('../../../test/expo-iap-mock').reactNativeMock);
jest.mock('../backend/backend-client', () => ({
  ...jest.requireActual('../backend/backend-client'),
  createBackendClient: () => mockBackend,
}));

const OWNERSHIP = { productId: 'full_unlock', owned: true };
const PURCHASE = {
  productId: 'full_unlock',
  purchaseState: 'purchased',
  purchaseToken: 'token',
} as const;

const storage = { isOwned: jest.fn(), saveOwnership: jest.fn() };
let service: PurchaseService;
let stopService: () => void;

function resolveAfter(delayMs: number, value?: unknown) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

async function enterForeground() {
  deviceEvents.emit('change', 'active');
  await jest.advanceTimersByTimeAsync(0);
}

async function startService() {
  service = createStorePurchaseService({ backendUrl: '', productId: 'full_unlock' });
  stopService = service.start(storage);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetStore(PURCHASE);
  reactNativeMock.Platform.OS = 'ios';
  mockBackend.checkHealth.mockResolvedValue(undefined);
  mockBackend.verifyPurchase.mockResolvedValue(OWNERSHIP);
  await startService();
});
afterEach(() => jest.useRealTimers());

test("the product has the store's price", async () => {
  expect(await service.fetchProduct()).toEqual({
    status: 'available',
    productId: 'full_unlock',
    displayPrice: '¥600',
    isPending: false,
  });
});

test('the product is pending while the store lists an unpaid purchase', async () => {
  recordPurchase({ ...PURCHASE, purchaseState: 'pending' });
  expect(await service.fetchProduct()).toMatchObject({ isPending: true });
});

test('the product is pending after a purchase that awaits approval', async () => {
  expoIapMock.requestPurchase.mockRejectedValue({ code: 'deferred-payment' });
  await service.purchase();
  expect(await service.fetchProduct()).toMatchObject({ isPending: true });
});

test('a product that the store omits is unavailable', async () => {
  expoIapMock.fetchProducts.mockResolvedValue([]);
  expect(await service.fetchProduct()).toEqual({ status: 'unavailable' });
});

test('the product is unavailable only while the device forbids payments', async () => {
  stopService();
  expoIapMock.initConnection.mockResolvedValue(false);
  await startService();
  expect(await service.fetchProduct()).toEqual({ status: 'unavailable' });

  expoIapMock.initConnection.mockResolvedValue(true);
  expect(await service.fetchProduct()).toMatchObject({ status: 'available' });
});

describe.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'unreachable'],
  ['billing-unavailable', 'unavailable'],
  ['purchase-error', 'rejected'],
])('the store error %s is %s', (code, status) => {
  test('as an event', async () => {
    expoIapMock.requestPurchase.mockImplementation(() =>
      deviceEvents.emit('purchaseError', { code }),
    );
    expect(await service.purchase()).toEqual({ status });
    expect(storage.saveOwnership).not.toHaveBeenCalled();
  });

  test('as a rejection', async () => {
    expoIapMock.requestPurchase.mockRejectedValue({ code });
    expect(await service.purchase()).toEqual({ status });
  });
});

test('already-owned runs a restore', async () => {
  expoIapMock.requestPurchase.mockRejectedValue({ code: 'already-owned' });
  expoIapMock.restorePurchases.mockImplementation(() => recordPurchase(PURCHASE));
  expect(await service.purchase()).toMatchObject({ status: 'owned' });
});

test('a double tap opens one payment sheet', async () => {
  await Promise.all([service.purchase(), service.purchase()]);
  expect(expoIapMock.requestPurchase).toHaveBeenCalledTimes(1);
});

test.each(['fetchProduct', 'purchase', 'restore'] as const)(
  '%s is unreachable when the store is silent for 20 s, and opens no sheet afterwards',
  async (method) => {
    expoIapMock.fetchProducts.mockImplementation(resolveAfter(20_001, []));
    expoIapMock.getAvailablePurchases.mockImplementation(resolveAfter(20_001, []));
    const result = service[method]();
    await jest.runAllTimersAsync();
    expect(await result).toEqual({ status: 'unreachable' });
    expect(expoIapMock.requestPurchase).not.toHaveBeenCalled();
  },
);

test('the payment sheet has no timeout', async () => {
  expoIapMock.requestPurchase.mockResolvedValue(null);
  const result = service.purchase();
  await jest.advanceTimersByTimeAsync(600_000);
  emitPurchase(PURCHASE);
  expect(await result).toMatchObject({ status: 'owned' });
});

test("Apple's sign-in prompt has no timeout", async () => {
  expoIapMock.restorePurchases.mockImplementation(resolveAfter(600_000));
  const result = service.restore();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ status: 'nothingToRestore' });
});

test("dismissing Apple's sign-in prompt cancels the restore", async () => {
  expoIapMock.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
  expect(await service.restore()).toEqual({ status: 'cancelled' });
});

test.each(['ios', 'android'])(
  'a restore on %s is unreachable when connecting takes 20 s',
  async (platform) => {
    stopService();
    reactNativeMock.Platform.OS = platform;
    expoIapMock.initConnection.mockImplementation(resolveAfter(20_001, true));
    await startService();
    const result = service.restore();
    await jest.runAllTimersAsync();
    expect(await result).toEqual({ status: 'unreachable' });
    expect(expoIapMock.restorePurchases).not.toHaveBeenCalled();
  },
);

test('a verification that succeeds after the timeout still unlocks', async () => {
  mockBackend.verifyPurchase.mockImplementation(resolveAfter(30_000, OWNERSHIP));
  const result = service.purchase();
  await jest.runAllTimersAsync();
  expect(await result).toEqual({ status: 'unreachable' });
  expect(storage.saveOwnership).toHaveBeenCalledWith({ productId: 'full_unlock', owned: true });
});

test('a failure to finish the transaction leaves the purchase owned', async () => {
  expoIapMock.finishTransaction.mockRejectedValue({ code: 'service-error' });
  expect(await service.purchase()).toMatchObject({ status: 'owned' });
});

test('a saved purchase that Google has not acknowledged is finished on foreground', async () => {
  storage.isOwned.mockReturnValue(true);
  recordPurchase({ ...PURCHASE, isAcknowledgedAndroid: false });
  await enterForeground();
  expect(expoIapMock.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a purchase of another product is ignored', async () => {
  emitPurchase({ ...PURCHASE, productId: 'other_product' });
  await enterForeground();
  expect(mockBackend.verifyPurchase).not.toHaveBeenCalled();
});

test('stopping removes every listener', () => {
  stopService();
  expect(deviceEvents.eventNames()).toEqual([]);
});
