import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../render-app';

test('acceptance check 11: an offline restore says "Store unreachable" and keeps the unlock', async () => {
  const { restartApp } = await renderApp({
    url: '/settings',
    scenarios: ['unlocked', 'storeUnreachable'],
  });
  await pressControl('Restore purchase');
  expect(screen.getByText('Store unreachable, try again')).toBeOnTheScreen();
  expect(screen.getByText('Your unlock stays active on this device.')).toBeOnTheScreen();

  await restartApp('/settings');
  expect(screen.getByText('All 100 poems are unlocked')).toBeOnTheScreen();
});
