import { formatFeedbackMail } from './feedback-mail';

test('a card error lists its poem, topics and version after the text', () => {
  const { body } = formatFeedbackMail({
    kind: 'cardError',
    poemNumber: 17,
    topics: ['recitation'],
    text: 'とぎれます\n',
    appVersion: '1.0.0',
  });
  expect(body.split('\n')).toEqual([
    'とぎれます',
    '',
    '歌番号 / Poem: 17',
    '項目 / Topic: 読み上げ / Recitation',
    'バージョン / Version: 1.0.0',
  ]);
});

test('a request without a poem lists only the version', () => {
  expect(
    formatFeedbackMail({ kind: 'request', poemNumber: null, text: 'More', appVersion: '1.0.0' }),
  ).toEqual({
    subject: '[百人一首] ご要望 / Request',
    body: 'More\n\nバージョン / Version: 1.0.0',
  });
});
