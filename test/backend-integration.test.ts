import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Purchase } from 'expo-iap';

import { createAppleVerifier } from '../server/src/apple-verifier';
import { createAppleSigner, type AppleSigner } from '../server/test/apple-signer';
import {
  createErrorResponse,
  createLoopbackGoogleVerifier,
  startGoogleMock,
  type GoogleMock,
} from '../server/test/google-mock';
import { createStorePurchaseService } from '../src/services/purchase/store-purchase-service';
import {
  deviceEvents,
  emitPurchase,
  expoIapMock,
  reactNativeMock,
  recordPurchase,
  resetStore,
  waitForCall,
} from './expo-iap-mock';
import { startTestBackend, type TestBackend } from './test-backend';

jest.mock('expo-iap', () => jest.requireActual('./expo-iap-mock').expoIapMock);
jest.mock('react-native', () => jest.requireActual('./expo-iap-mock').reactNativeMock);

const OWNERSHIP = { productId: 'full_unlock', owned: true };

const { finishTransaction, requestPurchase } = expoIapMock;
const saveOwnership = jest.fn();
let appleSigner: AppleSigner;
let google: GoogleMock;
let backend: TestBackend;

beforeAll(async () => {
  appleSigner = await createAppleSigner();
});
beforeEach(async () => {
  google = await startGoogleMock();
  backend = await startTestBackend({
    verifiers: {
      apple: createAppleVerifier(appleSigner.verifierOptions),
      google: createLoopbackGoogleVerifier(google.url),
    },
  });
});
afterEach(async () => {
  await backend.close();
  google.close();
  jest.restoreAllMocks();
});

async function launchApp({ isOwned = false } = {}) {
  const service = createStorePurchaseService({ backendUrl: backend.url, productId: 'full_unlock' });
  service.start({ isOwned: () => isOwned, saveOwnership });
  await flushPromises();
  return service;
}

function expectNothingCompleted() {
  expect(saveOwnership).not.toHaveBeenCalled();
  expect(finishTransaction).not.toHaveBeenCalled();
}

describe.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('on %s', (platform, store) => {
  let purchase: Partial<Purchase>;

  beforeEach(async () => {
    const purchaseToken = store === 'apple' ? await appleSigner.signTransaction() : 'play-token';
    purchase = { productId: 'full_unlock', purchaseState: 'purchased', purchaseToken };
    reactNativeMock.Platform.OS = platform;
    resetStore(purchase);
  });

  test('a purchase is verified, saved, and finished without being consumed', async () => {
    const service = await launchApp();
    expect(await service.purchase()).toEqual({ status: 'owned', ownership: OWNERSHIP });
    expect(saveOwnership.mock.calls).toEqual([[OWNERSHIP]]);
    expect(finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  test('a purchase sends its proof and nothing else', async () => {
    await (await launchApp()).purchase();
    const proof = { store, productId: 'full_unlock', token: purchase.purchaseToken };
    expect(backend.requests).toEqual([
      { url: '/health', body: null },
      { url: '/v1/purchases/verify', body: proof },
    ]);
  });

  test.each([false, true])('launch and foreground make no request (owned: %s)', async (isOwned) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    if (isOwned) recordPurchase(purchase);
    await launchApp({ isOwned });
    deviceEvents.emit('change', 'active');
    await flushPromises();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('a purchase that completes while the app is closed unlocks at launch', async () => {
    recordPurchase(purchase);
    await Promise.all([waitForCall(finishTransaction), launchApp()]);
    expect(saveOwnership.mock.calls).toEqual([[OWNERSHIP]]);
  });

  test('a pending payment unlocks only once it is paid', async () => {
    resetStore({ ...purchase, purchaseState: 'pending' });
    expect(await (await launchApp()).purchase()).toEqual({ status: 'pending' });
    expectNothingCompleted();

    emitPurchase(purchase);
    await waitForCall(finishTransaction);
    expect(saveOwnership.mock.calls).toEqual([[OWNERSHIP]]);
  });

  test.each(['foreground', 'second tap'])(
    'after an outage between payment and verification, a %s unlocks without a second charge',
    async (trigger) => {
      requestPurchase.mockImplementation(async () => {
        backend.network.state = 'offline';
        emitPurchase(purchase);
      });
      const service = await launchApp();
      expect(await service.purchase()).toEqual({ status: 'unreachable' });
      expectNothingCompleted();

      backend.network.state = 'online';
      if (trigger === 'foreground') deviceEvents.emit('change', 'active');
      else void service.purchase();
      await waitForCall(finishTransaction);
      expect(saveOwnership.mock.calls).toEqual([[OWNERSHIP]]);
      expect(requestPurchase).toHaveBeenCalledTimes(1);
    },
  );

  test('a failed save leaves the transaction unfinished', async () => {
    saveOwnership.mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    expect(await (await launchApp()).purchase()).toEqual({ status: 'saveFailed' });
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test('an invalid proof does not unlock', async () => {
    resetStore({ ...purchase, purchaseToken: 'invalid-token' });
    google.queuedResponses.push(createErrorResponse(400));
    expect(await (await launchApp()).purchase()).toEqual({ status: 'rejected' });
    expectNothingCompleted();
  });

  test('restore unlocks a purchase from another device', async () => {
    const service = await launchApp();
    expoIapMock.restorePurchases.mockImplementation(() => recordPurchase(purchase));
    // Google Play lists the purchases of the account without a sync.
    if (platform === 'android') recordPurchase(purchase);
    expect(await service.restore()).toEqual({ status: 'owned', ownership: OWNERSHIP });
  });

  test('restore with an empty store account reports nothingToRestore and saves nothing', async () => {
    const service = await launchApp({ isOwned: true });
    expect(await service.restore()).toEqual({ status: 'nothingToRestore' });
    expectNothingCompleted();
  });

  test.each([
    ['restore', 'offline'],
    ['restore', 'captivePortal'],
    ['purchase', 'offline'],
  ] as const)('%s is unreachable and opens no store dialog when %s', async (method, state) => {
    backend.network.state = state;
    expect(await (await launchApp())[method]()).toEqual({ status: 'unreachable' });
    expect(requestPurchase).not.toHaveBeenCalled();
    expect(expoIapMock.restorePurchases).not.toHaveBeenCalled();
  });
});
