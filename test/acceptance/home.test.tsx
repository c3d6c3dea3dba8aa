import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/ui/controls/tab-roles';
import { pressControl, renderApp } from '../render-app';

test('acceptance check 1: a fresh install says to start course 1, with streak 0 and an empty calendar', async () => {
  await renderApp();
  expect(screen.getByText('Start course 1 with its first 5 poems.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start course 1' })).toBeEnabled();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();

  await pressControl('Progress', TAB_ROLE);
  expect(screen.getByText(/^No study days this month/)).toBeOnTheScreen();
});

test('acceptance check 2: a syllable course opens Unlock before the purchase', async () => {
  await renderApp();
  await pressControl('Courses', TAB_ROLE);
  await pressControl('1 syllable, 0 of 7 memorized, Locked');
  expect(await screen.findByText('Unlock all 100 poems')).toBeOnTheScreen();
});

test('acceptance check 10: Home is decorated on 20 December, and plain with the toggle off', async () => {
  await renderApp({ now: '2026-12-20T09:00:00' });
  expect(screen.getByLabelText('New Year decoration')).toBeOnTheScreen();

  await pressControl('Settings');
  await pressControl('Seasonal decoration', 'switch');
  await pressControl('Back');
  expect(screen.getByText('Sunday, December 20')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New Year decoration')).not.toBeOnTheScreen();
});
