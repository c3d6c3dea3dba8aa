import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { FakeServices } from '../../../dev/fakes/fake-services';
import type { Scenario } from '../../../dev/scenarios/scenario';
import { setAppState } from '../../../test/app-state';
import { advanceTime, pressControl, renderApp } from '../../../test/render-app';
import { writeDailyGoal } from '../../db/daily-goal';
import { writeDailyLog } from '../../db/daily-logs';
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
  await pressControl('Send bug/request');
  await pressControl('About and credits');
  expect(navigate.mock.calls.flat()).toEqual(['/unlock', '/feedback', '/about']);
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
  await pressControl('Legal notice');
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

describe('reminder', () => {
  const DENIAL_MESSAGE = 'Notifications are not allowed, so the reminder is off.';

  const storeUnmetGoal: Scenario = ({ database, today }) => {
    writeDailyGoal(database, 20, today);
    writeDailyLog(database, { date: today, answerCount: 15, correctCount: 15, goalMet: false });
  };

  function getScheduledTimes({ reminder }: FakeServices): string[] {
    return reminder.scheduledReminders.map(({ triggerTime }) =>
      lightFormat(triggerTime, 'MM-dd HH:mm'),
    );
  }

  function getToggle() {
    return screen.getByRole('switch', { name: 'Daily reminder' });
  }

  async function pressToggle() {
    await pressControl('Daily reminder', 'switch');
  }

  async function reenterForeground() {
    await setAppState('background');
    await setAppState('active');
  }

  test('permission is not requested while no time is set', async () => {
    const { services } = await renderApp({ url });
    await reenterForeground();
    expect(services.reminder.permission).toBe('undetermined');
  });

  test('turning the reminder on schedules 30 days at 19:00', async () => {
    const { services } = await renderApp({ url });
    await pressToggle();
    expect(getScheduledTimes(services)).toHaveLength(30);
    expect(getScheduledTimes(services)[0]).toBe('11-18 19:00');
  });

  test('picking a time replaces the schedule', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn'] });
    await pressControl('Reminder time: 19:30');
    expect(getScheduledTimes(services)).toHaveLength(30);
    expect(getScheduledTimes(services)[0]).toBe('11-19 07:30');
  });

  test('turning the reminder off cancels it', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn'] });
    await pressToggle();
    expect(getScheduledTimes(services)).toEqual([]);
  });

  test('the time is remembered while the reminder is off', async () => {
    await renderApp({ url, scenarios: ['reminderOn'] });
    await pressToggle();
    await pressToggle();
    expect(screen.getByText('19:30')).toBeOnTheScreen();
  });

  test('a denial turns the toggle off, explains, and leads to the system settings', async () => {
    const { services } = await renderApp({ url, scenarios: ['notificationsDenied'] });
    await pressToggle();
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
    await pressControl('Open device settings');
    expect(services.reminder.hasOpenedSystemSettings).toBe(true);
  });

  test('a permission revoked in the system settings is still explained after a restart', async () => {
    const { services, restartApp } = await renderApp({ scenarios: ['reminderOn'] });
    services.reminder.permission = 'denied';
    await reenterForeground();
    expect(getScheduledTimes(services)).toEqual([]);

    await restartApp(url);
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
  });

  test('the explanation disappears once the system settings allow notifications', async () => {
    const { services } = await renderApp({ url, scenarios: ['notificationsDenied'] });
    await pressToggle();
    services.reminder.permission = 'granted';
    await reenterForeground();
    expect(screen.queryByText(DENIAL_MESSAGE)).toBeNull();
  });

  test("meeting the goal removes today's reminder", async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn', storeUnmetGoal] });
    await pressControl('10', 'radio');
    expect(getScheduledTimes(services)[0]).toBe('11-19 19:30');
  });

  test('a return to the foreground days later extends the schedule', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn'] });
    await setAppState('background');
    jest.setSystemTime(new Date('2026-11-28T09:00'));
    await setAppState('active');
    expect(getScheduledTimes(services).at(-1)).toBe('12-27 19:30');
  });

  test('the notification follows the language', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn'] });
    await pressControl('日本語', 'radio');
    expect(services.reminder.scheduledReminders[0]?.title).toBe('きょうの歌の時間です');
  });

  test('a transaction that leaves the goal unmet causes no rebuild', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn', storeUnmetGoal] });
    const cancelReminders = jest.spyOn(services.reminder, 'cancelReminders');
    await pressControl('30', 'radio');
    expect(cancelReminders).not.toHaveBeenCalled();
  });

  test('a slow rebuild cannot restore a reminder that was turned off meanwhile', async () => {
    const { services } = await renderApp({ url, scenarios: ['reminderOn'] });
    const permission = Promise.withResolvers<boolean>();
    jest.spyOn(services.reminder, 'hasPermission').mockReturnValueOnce(permission.promise);
    await reenterForeground();
    await pressToggle();
    permission.resolve(true);
    await advanceTime(0);
    expect(getScheduledTimes(services)).toEqual([]);
  });

  test('a scheduling failure is shown until a later rebuild succeeds', async () => {
    const { services } = await renderApp({ url });
    jest.spyOn(services.reminder, 'scheduleReminders').mockRejectedValueOnce(new Error('rejected'));
    await pressToggle();
    expect(screen.getByRole('alert')).toHaveTextContent(/The reminder could not be set/);
    await reenterForeground();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
