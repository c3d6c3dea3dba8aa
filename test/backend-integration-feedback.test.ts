import { VALID_DRAFT } from '../server/test/test-app';
import { createRange } from '../src/domain/arrays';
import { createMailFeedbackService } from '../src/services/feedback/mail-feedback-service';
import { startTestBackend, type TestBackend } from './test-backend';

jest.mock('react-native', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-mail-composer', () => ({}));

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});
afterEach(async () => {
  await backend.close();
  jest.restoreAllMocks();
});

function sendDraft(draft = VALID_DRAFT) {
  const options = { backendUrl: backend.url, supportEmail: 'help@example.com' };
  return createMailFeedbackService(options).send(draft);
}

test('a draft of 1,000 Japanese characters and emoji is mailed whole', async () => {
  const text = '紅葉𠮷🍁'.repeat(250);
  expect(await sendDraft({ ...VALID_DRAFT, text })).toEqual({ status: 'sent' });
  expect(backend.messages).toMatchObject([{ body: expect.stringContaining(text) }]);
});

test('a study record attached to a draft does not leave the device', async () => {
  const draftWithRecord = { ...VALID_DRAFT, progress: { level: 3, dueDate: '2027-01-10' } };
  await sendDraft(draftWithRecord);
  expect(backend.requests).toEqual([
    {
      url: '/v1/feedback',
      body: { kind: 'cardError', poemNumber: 17, text: '声がとぎれます。', appVersion: '1.0.0' },
    },
  ]);
});

test.each(['offline', 'captivePortal'] as const)(
  'sending is unreachable when %s',
  async (state) => {
    backend.network.state = state;
    expect(await sendDraft()).toEqual({ status: 'unreachable' });
  },
);

test('sending is unreachable when its 20 s timeout expires', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  expect(await sendDraft()).toEqual({ status: 'unreachable' });
  expect(timeoutSpy).toHaveBeenCalledWith(20_000);
});

test('the eleventh draft of a burst is rate-limited', async () => {
  await Promise.all(createRange(10).map(() => sendDraft()));
  expect(await sendDraft()).toEqual({ status: 'rateLimited' });
});
