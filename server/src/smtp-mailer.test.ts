import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createTestApp, VALID_DRAFT } from '../test/test-app';
import { createSmtpMailer } from './smtp-mailer';

const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
const smtpServer = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === 'password') callback(null, { user: username });
    else callback(new Error('Invalid password'));
  },
  onData(stream, session, callback) {
    simpleParser(stream).then((mail) => {
      deliveries.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), mail });
      callback();
    }, callback);
  },
});

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));
beforeEach(() => {
  deliveries.length = 0;
});

function postFeedback(draft: object, options?: Partial<Parameters<typeof createSmtpMailer>[0]>) {
  const mailer = createSmtpMailer({
    host: '127.0.0.1',
    port: (smtpServer.server.address() as AddressInfo).port,
    auth: { user: 'user', pass: 'password' },
    requireTLS: false,
    from: 'app@example.com',
    to: 'support@example.com',
    ...options,
  });
  return createTestApp({ mailer }).postJson('/v1/feedback', draft);
}

test('Japanese text and emoji reach the support address intact', async () => {
  await postFeedback({ ...VALID_DRAFT, text: '声がとぎれます🍁' });
  expect(deliveries).toMatchObject([
    {
      recipients: ['support@example.com'],
      mail: {
        subject: '[百人一首] 札の誤り / Card error',
        text: expect.stringContaining('声がとぎれます🍁\n\n歌番号 / Poem: 17'),
      },
    },
  ]);
});

test.each(['\r\n', '\n', '\r'])('the line break %j cannot add a header', async (lineBreak) => {
  const text = ['Bcc: other@example.com', 'X-Added: 1', '.', 'last line'].join(lineBreak);
  await postFeedback({ ...VALID_DRAFT, text });

  expect(deliveries.map(({ recipients }) => recipients)).toEqual([['support@example.com']]);
  expect(deliveries[0]?.mail.headerLines.map(({ key }) => key).sort()).toEqual([
    'content-transfer-encoding',
    'content-type',
    'date',
    'from',
    'message-id',
    'mime-version',
    'subject',
    'to',
  ]);
  expect(deliveries[0]?.mail.text).toMatch(/^Bcc: other@example.com\s+X-Added: 1\s+\.\s+last line/);
});

test('a refused login is 503', async () => {
  const response = await postFeedback(VALID_DRAFT, { auth: { user: 'user', pass: 'wrong' } });
  expect(response.status).toBe(503);
});

test('with requireTLS, nothing is sent to a server without TLS', async () => {
  const response = await postFeedback(VALID_DRAFT, { requireTLS: true });
  expect(response.status).toBe(503);
  expect(deliveries).toEqual([]);
});
