import { act, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { pressControl, renderApp } from '../../../test/render-app';
import { PHONE_WINDOW } from '../../../test/window';
import { TAB_ROLE } from '../../ui/controls/tab-roles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('starting over keeps the corrupt file', async () => {
  const { services } = await renderApp({ scenarios: ['corruptDatabase'] });
  await pressControl('Start over');
  expect(services.databaseFile.archivedFiles).toEqual([new Uint8Array(4096).fill(0xff)]);
});

test('a corrupt database is reported, and starting over opens the app', async () => {
  await renderApp({ scenarios: ['corruptDatabase'] });
  expect(screen.getByText('Your records cannot be read')).toBeOnTheScreen();
  await pressControl('Start over');
  expect(await screen.findByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

test('records of a newer release are refused with a request to update', async () => {
  await renderApp({ scenarios: ['newerSchema'] });
  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
});

test('an error during rendering offers a restart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ scenarios: ['renderError'] });
  consoleError.mockRestore();
  jest.spyOn(console, 'error');

  await pressControl('Restart');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('an unknown link leads back to Home', async () => {
  await renderApp({ url: '/no/such/page' });
  await pressControl('Go to Home');
  expect(screen.getByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

test.each([
  [1, 20.8],
  [1.25, 26],
  [3, 32],
])(
  'the largest text size at system font scale %d sets body text in %d',
  async (fontScale, fontSize) => {
    await renderApp({
      url: '/unknown',
      scenarios: ['largestText'],
      window: { ...PHONE_WINDOW, fontScale },
    });
    expect(screen.getByText('The link may be mistyped.')).toHaveStyle({ fontSize });
  },
);

test('the back button closes the message about a failed write', async () => {
  const { services } = await renderApp({
    url: '/karuta/setup?mode=solo',
    scenarios: ['failedWrite'],
  });
  await pressControl('No voicing marks on cards', 'switch');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await act(() => services.backButton.pressButton());
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

function getTopNativeScreen() {
  return screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
}

test.each([
  ['/settings', 'dark'],
  ['/flashcards', 'light'],
])('the status bar of %s is %s', async (url, expectedStyle) => {
  await renderApp({ url });
  expect(getTopNativeScreen()).toHaveProp('statusBarStyle', expectedStyle);
});
