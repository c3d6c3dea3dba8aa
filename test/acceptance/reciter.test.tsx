import { screen } from '@testing-library/react-native';

import { readReciterSession } from '../../src/db/reciter-sessions';
import { getStartedClipNames } from '../reciter-actor';
import { advanceToClip, getListedPoemNumbers } from '../reciter-screens';
import { advanceTime, pressControl, renderApp } from '../render-app';

test('acceptance check 5: a second free reading is blocked until the next day', async () => {
  const { database, restartApp } = await renderApp({ url: '/reciter', now: '2026-11-18T23:50:00' });
  await pressControl('Start reading');
  await advanceTime(1000);

  await restartApp('/reciter');
  await pressControl('Start a new reading');
  expect(screen.getByRole('heading', { name: 'One reading a day is free' })).toBeOnTheScreen();
  expect(readReciterSession(database)).toMatchObject({ id: 1, startDate: '2026-11-18' });

  await pressControl('Close');
  await advanceTime(10 * 60_000);
  await pressControl('Start a new reading');
  await pressControl('Discard and start');
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(readReciterSession(database)).toMatchObject({ id: 2, startDate: '2026-11-19' });
});

test('acceptance check 6: the lower verse plays twice, and the next card follows after 5 s', async () => {
  const { audio } = (await renderApp({ url: '/reciter' })).services;
  expect(screen.getByRole('switch', { name: 'Prefatory poem first' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Lower verse twice' })).toBeChecked();
  await pressControl('5 s', 'radio');
  await pressControl('Start reading');
  await advanceToClip(audio, '000-upper');
  expect(screen.getByRole('heading', { name: 'Preface' })).toBeOnTheScreen();

  await advanceToClip(audio, '003-upper');
  await advanceToClip(audio, 'silence-5000');
  await advanceTime(4999);
  expect(screen.getByRole('heading', { name: 'Card 1 of 100' })).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByRole('heading', { name: 'Card 2 of 100' })).toBeOnTheScreen();
  expect(getStartedClipNames(audio)).toEqual([
    ...['silence-500', '000-upper', 'silence-850', '000-lower', 'silence-850', '000-lower'],
    ...['silence-5000', '003-upper', 'silence-850', '003-lower', 'silence-850', '003-lower'],
    ...['silence-5000', '040-upper'],
  ]);

  await pressControl(/^Read List/);
  expect(getListedPoemNumbers()).toEqual([3, 40]);
});
