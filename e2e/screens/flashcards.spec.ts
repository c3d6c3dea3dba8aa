import type { Page } from '@playwright/test';

import { getButton } from '../support/app';
import { answerFlashcards } from '../support/flashcards';
import { testScreenStates } from '../support/screen-states';

const path = '/flashcards';

async function playCards(page: Page, startButtonName: string, answerButtonNames: string[]) {
  await page.clock.install();
  await getButton(page, startButtonName).click();
  await answerFlashcards(page, answerButtonNames);
}

testScreenStates([
  { name: 'flashcards-setup', path, scenarios: ['flashcardBestTime'] },
  { name: 'flashcards-empty-set', path, scenarios: ['missedCardSet'] },
  { name: 'flashcards-locked-set', path, scenarios: ['twoFlashcards'] },
  {
    name: 'timed-flashcards',
    path,
    scenarios: ['flashcardBestTime'],
    prepare: (page, { flashcards: { setup, play } }) =>
      playCards(page, setup.start, [play.recalled, play.recalled]),
  },
  {
    name: 'flashcards-last-answer',
    path,
    scenarios: ['unlocked', 'twoFlashcards'],
    prepare: (page, { flashcards: { setup, play } }) =>
      playCards(page, setup.start, [play.recalled, play.missed]),
  },
  {
    name: 'flashcards-pause',
    path,
    async prepare(page, { common, flashcards: { setup } }) {
      await getButton(page, setup.start).click();
      await getButton(page, common.pause).click();
    },
  },
  {
    name: 'flashcards-quit',
    path,
    async prepare(page, { common, flashcards: { setup, pause } }) {
      await getButton(page, setup.start).click();
      await getButton(page, common.pause).click();
      await getButton(page, pause.quit).click();
    },
  },
  {
    name: 'flashcards-results-best',
    path,
    scenarios: ['unlocked', 'twoFlashcards'],
    prepare: (page, { flashcards: { setup, play } }) =>
      playCards(page, setup.start, [play.recalled, play.recalled, play.finish]),
  },
  {
    name: 'flashcards-results-missed',
    path,
    scenarios: ['unlocked', 'twoFlashcards'],
    prepare: (page, { flashcards: { setup, play } }) =>
      playCards(page, setup.start, [play.missed, play.recalled, play.finish]),
  },
]);
