import { setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { createMailFeedbackService } from './mail-feedback-service';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent', SAVED: 'saved', CANCELLED: 'cancelled' },
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const service = createMailFeedbackService({ backendUrl: '', supportEmail: 'help@example.com' });

function composeDraft() {
  return service.compose({ kind: 'bug', poemNumber: null, text: 'No sound', appVersion: '1.0.0' });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
  jest.mocked(setStringAsync).mockResolvedValue(true);
});

test('the composer opens prefilled', async () => {
  await composeDraft();
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['help@example.com'],
    subject: '[百人一首] 不具合 / Bug',
    body: 'No sound\n\nバージョン / Version: 1.0.0',
  });
});

test.each([
  ['ios', MailComposerStatus.SENT, 'sent'],
  ['ios', MailComposerStatus.SAVED, 'opened'],
  ['ios', MailComposerStatus.CANCELLED, 'cancelled'],
  ['android', MailComposerStatus.SENT, 'opened'],
] as const)(
  'on %s the composer status %s is reported as %s',
  async (platform, status, expected) => {
    Platform.OS = platform;
    jest.mocked(composeAsync).mockResolvedValue({ status });
    expect(await composeDraft()).toEqual({ status: expected });
  },
);

test('without a composer the text is copied', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  expect(await composeDraft()).toEqual({ status: 'copied' });
  expect(setStringAsync).toHaveBeenCalledWith(
    '[百人一首] 不具合 / Bug\n\nNo sound\n\nバージョン / Version: 1.0.0',
  );
});

test('the text is copied when the composer fails to open', async () => {
  jest.mocked(composeAsync).mockRejectedValue(new Error('No activity'));
  expect(await composeDraft()).toEqual({ status: 'copied' });
});

test('a clipboard failure is not reported as copied', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  jest.mocked(setStringAsync).mockRejectedValue(new Error('No clipboard'));
  expect(await composeDraft()).toEqual({ status: 'copyFailed' });
});

test('a double tap opens one composer', async () => {
  await Promise.all([composeDraft(), composeDraft()]);
  expect(composeAsync).toHaveBeenCalledTimes(1);
});
