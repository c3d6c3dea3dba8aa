import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ScenarioName } from '../../../dev/scenarios';
import { doubleTapButton } from '../../../test/double-tap';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { readIsUnlocked } from '../../db/entitlement';

const url = '/unlock';
const BUY_LABEL = 'Buy for ¥600';
const OWNED_TITLE = 'All 100 poems are yours';
const UNREACHABLE_TITLE = 'Store unreachable, try again';

async function restoreFromSettings(scenarios: ScenarioName[]) {
  const app = await renderApp({ url: '/settings', scenarios });
  await pressControl('Restore purchase');
  return app;
}

describe('price', () => {
  test('a silent store is unreachable after 20 s, and not before', async () => {
    await renderApp({ url, scenarios: ['storeTimeout'] });
    await advanceTime(19_999);
    expect(screen.getByRole('button', { name: 'Checking the price' })).toBeBusy();
    await advanceTime(1);
    expect(screen.getByText(UNREACHABLE_TITLE)).toBeOnTheScreen();
  });

  test('a retry shows the price once the store answers', async () => {
    const { services } = await renderApp({ url, scenarios: ['storeUnreachable'] });
    services.purchase.outcomes.fetchProduct = 'available';
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a device that forbids purchases gets an explanation and can still restore', async () => {
    await renderApp({ url, scenarios: ['storeUnavailable'] });
    expect(screen.getByText('Purchases are not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });

  test('an offline owner sees no error', async () => {
    await renderApp({ url, scenarios: ['unlocked', 'storeUnreachable'] });
    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('purchase', () => {
  test('a purchase is kept after a restart', async () => {
    const { restartApp } = await renderApp({ url });
    await pressControl(BUY_LABEL);
    await restartApp(url);
    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  });

  test('the previous screen shows the purchase', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('Unlock all 100 poems');
    await pressControl(BUY_LABEL);
    await pressControl('Continue');
    expect(screen.getByText('All 100 poems are unlocked')).toBeOnTheScreen();
  });

  test('a double tap buys once', async () => {
    const { services } = await renderApp({ url, scenarios: ['purchaseTimeout'] });
    const purchaseSpy = jest.spyOn(services.purchase, 'purchase');
    await doubleTapButton(BUY_LABEL);
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('a cancelled purchase shows no message', async () => {
    await renderApp({ url, scenarios: ['purchaseCancelled'] });
    await pressControl(BUY_LABEL);
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['purchasePending', 'Waiting for approval or payment'],
    ['purchaseRejected', 'The purchase did not go through'],
    ['purchaseTimeout', UNREACHABLE_TITLE],
  ] as const)('%s shows "%s" and unlocks nothing', async (scenario, expectedTitle) => {
    const { database } = await renderApp({ url, scenarios: [scenario] });
    await pressControl(BUY_LABEL);
    await advanceTime(20_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(readIsUnlocked(database)).toBe(false);
  });

  test.each(['purchasePending', 'purchaseTimeout'] as const)(
    'a late success replaces the message of %s',
    async (scenario) => {
      const { services } = await renderApp({ url, scenarios: [scenario] });
      await pressControl(BUY_LABEL);
      await advanceTime(20_000);
      await act(() => services.purchase.deliverPurchase());
      expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  test('a pending purchase is still shown when Unlock opens again', async () => {
    await renderApp({ url: '/settings', scenarios: ['purchasePending'] });
    await pressControl('Unlock all 100 poems');
    await pressControl(BUY_LABEL);
    await pressControl('Close');
    await pressControl('Unlock all 100 poems');
    expect(screen.getByText('Waiting for approval or payment')).toBeOnTheScreen();
  });

  test('a purchase that completes on another screen is saved', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await act(() => services.purchase.deliverPurchase());
    expect(screen.getByText('All 100 poems are unlocked')).toBeOnTheScreen();
  });

  test('a failed write is reported, and a retry unlocks', async () => {
    const { database } = await renderApp({ url, scenarios: ['failedWrite'] });
    await pressControl(BUY_LABEL);
    expect(screen.getByText('The purchase could not be saved')).toBeOnTheScreen();
    expect(readIsUnlocked(database)).toBe(false);
    await pressControl('Try again');
    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('an account without a purchase has nothing to restore', async () => {
    await renderApp({ url });
    await pressControl('Restore purchase');
    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
  });

  test('a link cannot start a restore', async () => {
    await renderApp({ url: '/unlock?restore=true', scenarios: ['purchaseRestorable'] });
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('a restore from Settings is not repeated when Unlock opens again', async () => {
    await restoreFromSettings([]);
    await pressControl('Close');
    await pressControl('Unlock all 100 poems');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the row in Settings restores without a second tap', async () => {
    await restoreFromSettings(['purchaseRestorable']);
    expect(screen.getByText(OWNED_TITLE)).toBeOnTheScreen();
  });

  test('an owner is told that a restore succeeded', async () => {
    await restoreFromSettings(['unlocked', 'purchaseRestorable']);
    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  test('an owner keeps the unlock when the account has no purchase', async () => {
    const { database } = await restoreFromSettings(['unlocked']);
    expect(screen.getByText('Your unlock stays active on this device.')).toBeOnTheScreen();
    expect(readIsUnlocked(database)).toBe(true);
  });

  test('buying is disabled during a restore', async () => {
    await renderApp({ url, scenarios: ['purchaseTimeout'] });
    await pressControl('Restore purchase');
    expect(screen.getByLabelText('Restoring your purchase')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  test('the retry of a failed restore restores, and does not buy', async () => {
    const { services } = await restoreFromSettings(['storeUnreachable']);
    Object.assign(services.purchase.outcomes, {
      fetchProduct: 'available',
      purchase: 'owned',
      restore: 'nothingToRestore',
    });
    await pressControl('Try again');
    expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('legal notice', () => {
  test('the link opens the configured URL', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);
    await renderApp({ url });
    await pressControl('Legal notice');
    expect(openUrlSpy).toHaveBeenLastCalledWith('https://example.com/legal-notice');
  });

  test('a device without a browser shows the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await renderApp({ url });
    await pressControl('Legal notice');
    expect(screen.getByRole('alert')).toHaveTextContent(/example\.com\/legal-notice/);
  });
});
