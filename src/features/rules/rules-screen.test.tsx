import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { TAB_ROLE } from '../../ui/controls/tab-roles';

test.each([
  ['Monk-flip', 'Play monk-flip', 'Monk-Flip Setup'],
  ['Scattered play', 'Set up the reciter', 'Reciter Setup'],
  ['Two-team play', 'Set up the reciter', 'Reciter Setup'],
])('the page for %s ends with the button that starts it', async (title, label, expectedHeading) => {
  await renderApp({ url: '/group' });
  await pressControl(`Rules Guide: ${title}`);
  await pressControl(label);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a tab shows the rules of its game', async () => {
  await renderApp({ url: '/rules/monk-flip' });
  await pressControl('Two-team play', TAB_ROLE);
  expect(screen.getByRole('heading', { name: 'Form two teams' })).toBeOnTheScreen();
});

test('the button returns to the setup that opened the guide', async () => {
  await renderApp({ url: '/group' });
  await pressControl(/^Monk-Flip/);
  await pressControl('Rules Guide');
  await pressControl('Play monk-flip');
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Group Play' })).toBeOnTheScreen();
});

test('an unknown game is not found', async () => {
  await renderApp({ url: '/rules/chess' });
  expect(screen.getByText('This page was not found')).toBeOnTheScreen();
});
