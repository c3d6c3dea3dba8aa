import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { readSettings } from '../../db/settings';
import { GENERAL_SETTINGS } from '../../domain/settings';

const url = '/settings';

test('each control stores its setting', async () => {
  const { database } = await renderApp({ url });
  await pressControl('30', 'radio');
  await pressControl('Daily reminder', 'switch');
  await pressControl('Seasonal decoration', 'switch');
  await pressControl('No voicing marks on taking cards', 'switch');
  await pressControl('Large', 'radio');
  await pressControl('Recitation voice', 'switch');
  await pressControl('English', 'radio');
  expect(readSettings(database, GENERAL_SETTINGS)).toEqual({
    dailyGoal: 30,
    reminderTime: '19:00',
    seasonalDecor: false,
    noVoicingMarks: true,
    textScale: 1.15,
    isVoiceEnabled: false,
    language: 'en',
  });
});

test('a failed write keeps the old goal until the retry', async () => {
  await renderApp({ url, scenarios: ['failedWrite'] });
  await pressControl('50', 'radio');
  expect(screen.getByRole('radio', { name: '10', includeHiddenElements: true })).toBeChecked();
  await pressControl('Try again');
  expect(screen.getByRole('radio', { name: '50' })).toBeChecked();
});

test('the purchase, feedback and About rows open their routes', async () => {
  await renderApp({ url });
  const navigate = jest.spyOn(router, 'navigate').mockImplementation();
  await pressControl('Unlock all 100 poems');
  await pressControl('Restore purchase');
  await pressControl('Send bug/request');
  await pressControl('About and credits');
  expect(navigate.mock.calls.flat()).toEqual([
    '/unlock',
    '/unlock?restore=true',
    '/feedback',
    '/about',
  ]);
  navigate.mockRestore();
});

test('an unlocked app offers no purchase', async () => {
  await renderApp({ url, scenarios: ['unlocked'] });
  expect(screen.getByText('All 100 poems are unlocked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock all 100 poems' })).toBeNull();
});

test('the legal links open the configured addresses', async () => {
  await renderApp({ url });
  const openUrl = jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  await pressControl('Privacy policy');
  await pressControl('Commercial transactions notice');
  expect(openUrl.mock.calls.flat()).toEqual([
    'https://example.com/privacy',
    'https://example.com/legal-notice',
  ]);
});

test('a link that cannot open shows its address', async () => {
  await renderApp({ url });
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no browser'));
  await pressControl('Privacy policy');
  expect(screen.getByRole('alert')).toHaveTextContent(/https:\/\/example.com\/privacy/);
});

test('About has the version, the disclosures and the credit that the voice license requires', async () => {
  await renderApp({ url: '/about' });
  const expectedTexts = [
    /^Version \d+\.\d+\.\d+$/,
    /on this device only/,
    /synthesized voice/,
    /model-written/,
    /tohoku-f01-neutral.*2015 Intelligent Communication Network \(Ito-Nose\) Laboratory, Tohoku University/,
    'https://creativecommons.org/licenses/by/4.0/',
    'Its pitch, timing and timbre were modified.',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});
