import { createExpoReminderService } from './expo-reminder-service';

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2026-11-17T19:29:59.990') });
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test('a granted status without a channel is a permission', async () => {
  expect(await createExpoReminderService().hasPermission()).toBe(true);
});

test("Android's notification switch overrides the runtime permission", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
  expect(await createExpoReminderService().hasPermission()).toBe(false);
});

test('a blocked Android channel is a denial', async () => {
  notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  expect(await createExpoReminderService().requestPermission('Daily reminder')).toBe(false);
});

test('the permission request waits for the channel', () => {
  notifications.setNotificationChannelAsync.mockReturnValue(new Promise(() => {}));
  void createExpoReminderService().requestPermission('Daily reminder');
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
    name: 'Daily reminder',
    importance: 5,
  });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a trigger time becomes a date trigger on the channel', async () => {
  const date = new Date('2026-11-18T19:30');
  await createExpoReminderService().scheduleReminders([date], {
    title: 'Title',
    body: 'Body',
    channelName: 'Channel',
  });
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date, channelId: 'daily-reminder' },
  });
});

test('a reminder is silent and hidden while the app is in the foreground', async () => {
  createExpoReminderService();
  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldPlaySound: false,
    shouldShowBanner: false,
  });
});

test('a trigger time 10 ms ahead is skipped, and the next one is scheduled', async () => {
  const triggerTimes = [new Date('2026-11-17T19:30'), new Date('2026-11-18T19:30')];
  const content = { title: 'Title', body: 'Body', channelName: 'Channel' };
  await createExpoReminderService().scheduleReminders(triggerTimes, content);
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { date: new Date('2026-11-18T19:30') } }],
  ]);
});
