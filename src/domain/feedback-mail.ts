import type { FeedbackDraft, FeedbackKind, FeedbackTopic } from './api-schemas';

export interface FeedbackMail {
  subject: string;
  body: string;
}

// Labels are bilingual because the sender and the support staff may not share a language.
const KIND_LABELS: Record<FeedbackKind, string> = {
  cardError: '札の誤り / Card error',
  bug: '不具合 / Bug',
  request: 'ご要望 / Request',
};
const TOPIC_LABELS: Record<FeedbackTopic, string> = {
  poemText: '歌の文字 / Poem text',
  reading: 'よみがな / Reading',
  recitation: '読み上げ / Recitation',
  decidingSyllables: '決まり字 / Deciding syllables',
  commentary: '意味・解説 / Meaning and commentary',
  author: '作者・絵 / Author and picture',
};

/** The subject depends on `kind` alone, so typed text never reaches a mail header. */
export function formatFeedbackMail(draft: FeedbackDraft): FeedbackMail {
  const { kind, poemNumber, topics = [], text, appVersion } = draft;
  const detailLines = [
    ...(poemNumber === null ? [] : [`歌番号 / Poem: ${poemNumber}`]),
    ...topics.map((topic) => `項目 / Topic: ${TOPIC_LABELS[topic]}`),
    `バージョン / Version: ${appVersion}`,
  ];
  return {
    subject: `[百人一首] ${KIND_LABELS[kind]}`,
    body: [text.trim(), '', ...detailLines].join('\n'),
  };
}
