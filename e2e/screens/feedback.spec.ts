import type { Page } from '@playwright/test';

import type { jaMessages } from '../../src/i18n/ja';
import { getButton, getVisibleText } from '../support/app';
import { testScreenStates } from '../support/screen-states';
import { test } from '../support/test';
import { disableResponseTimeout } from '../support/timers';

type Messages = typeof jaMessages;
type SendButton = 'sendByMail' | 'sendFromApp';

const path = '/feedback';
const cardPath = '/feedback?poemNumber=17';
const MESSAGE = '「竜田川」のところで、声が少しとぎれて聞こえます。';
const BY_MAIL: SendButton[] = ['sendByMail'];
const BY_BACKEND: SendButton[] = ['sendByMail', 'sendFromApp'];

function createDelivery(buttons: SendButton[], expectedStep: keyof Messages['feedback']['steps']) {
  return async (page: Page, { feedback }: Messages) => {
    await page.getByRole('textbox').fill(MESSAGE);
    for (const button of buttons) await getButton(page, feedback[button]).click();
    await getVisibleText(page, feedback.steps[expectedStep].title).waitFor();
  };
}

function createInvalidSubmission(text: string) {
  return async (page: Page, { feedback }: Messages) => {
    await page.getByRole('textbox').fill(text);
    await getButton(page, feedback.sendByMail).click();
    await page.getByRole('alert').waitFor();
  };
}

test.beforeEach(({ page }) => disableResponseTimeout(page));

testScreenStates([
  {
    name: 'feedback',
    path: cardPath,
    async prepare(page, { feedback }) {
      await page.getByRole('textbox').fill(MESSAGE);
      await page.getByRole('checkbox', { name: feedback.topics.recitation }).click();
      await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
    },
  },
  { name: 'feedback-bug', path },
  {
    name: 'feedback-request',
    path,
    prepare: (page, { feedback }) =>
      page.getByRole('radio', { name: feedback.kinds.request }).click(),
  },
  { name: 'feedback-blank', path, prepare: createInvalidSubmission('') },
  {
    name: 'feedback-too-long',
    path: cardPath,
    prepare: createInvalidSubmission(MESSAGE.repeat(41)),
  },
  {
    name: 'feedback-mail-opened',
    path,
    scenarios: ['mailOpened'],
    prepare: createDelivery(BY_MAIL, 'opened'),
  },
  { name: 'feedback-copied', path, prepare: createDelivery(BY_MAIL, 'copied') },
  {
    name: 'feedback-copy-failed',
    path,
    scenarios: ['clipboardFailure'],
    prepare: createDelivery(BY_MAIL, 'copyFailed'),
  },
  {
    name: 'feedback-sending',
    path,
    scenarios: ['feedbackTimeout'],
    async prepare(page, messages) {
      await createDelivery(BY_BACKEND, 'copied')(page, messages);
      await getButton(page, messages.feedback.sendFromApp)
        .and(page.locator('[aria-busy=true]'))
        .waitFor();
    },
  },
  {
    name: 'feedback-unreachable',
    path,
    scenarios: ['feedbackUnreachable'],
    prepare: createDelivery(BY_BACKEND, 'unreachable'),
  },
  {
    name: 'feedback-rate-limited',
    path,
    scenarios: ['feedbackRateLimited'],
    prepare: createDelivery(BY_BACKEND, 'rateLimited'),
  },
  { name: 'feedback-sent', path, prepare: createDelivery(BY_BACKEND, 'sent') },
  {
    name: 'feedback-discard',
    path,
    async prepare(page, { common, feedback }) {
      await page.getByRole('textbox').fill(MESSAGE);
      await getButton(page, common.close).click();
      await getButton(page, feedback.discard).waitFor();
    },
  },
]);
