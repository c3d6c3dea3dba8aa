import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '../support/app';
import { accelerateAudio } from '../support/reciter';
import { testScreenStates } from '../support/screen-states';

async function openSheet(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
}

/** Presses `buttonName` while no clip can start, and skips past the playback's progress timeout. */
async function failPlayback(page: Page, buttonName: string): Promise<void> {
  await page.clock.install();
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => {};
  });
  await getButton(page, buttonName).click();
  await page.clock.fastForward('00:06');
}

testScreenStates([
  { name: 'reciter-setup-first-use', path: '/reciter' },
  { name: 'reciter-setup', path: '/reciter', scenarios: ['reciterAtCard23'] },
  { name: 'reciter-setup-finished', path: '/reciter', scenarios: ['reciterFinished', 'unlocked'] },
  { name: 'reciter-setup-empty-set', path: '/reciter', scenarios: ['missedCardSet'] },
  { name: 'reciter-setup-deleted-set', path: '/reciter', scenarios: ['reciterDeletedSet'] },
  {
    name: 'reciter-limit',
    path: '/reciter',
    scenarios: ['reciterAtCard23'],
    prepare: (page, { reciter }) => openSheet(page, reciter.setup.startOver),
  },
  {
    name: 'reciter-discard',
    path: '/reciter',
    scenarios: ['reciterAtCard23', 'unlocked'],
    prepare: (page, { reciter }) => openSheet(page, reciter.setup.startOver),
  },
  {
    name: 'reciter',
    path: '/reciter/play',
    scenarios: ['reciterAtCard23'],
    async prepare(page, { reciter }) {
      await getButton(page, reciter.play.resume).click();
      await page.getByTestId(/^active-phrase/).waitFor();
    },
  },
  {
    name: 'reciter-preface',
    path: '/reciter',
    async prepare(page, { reciter }) {
      await getButton(page, reciter.setup.start).click();
      await getButton(page, reciter.play.pause).waitFor();
    },
  },
  { name: 'reciter-competition-paused', path: '/reciter/play', scenarios: ['reciterCompetition'] },
  {
    name: 'reciter-waiting',
    path: '/reciter/play',
    scenarios: ['reciterCompetition'],
    async prepare(page, { reciter }) {
      await accelerateAudio(page);
      await getButton(page, reciter.play.resume).click();
      await getVisibleText(page, reciter.play.waiting).waitFor();
    },
  },
  { name: 'reciter-muted', path: '/reciter/play', scenarios: ['reciterAtCard23', 'muted'] },
  {
    name: 'reciter-audio-failure',
    path: '/reciter/play',
    scenarios: ['reciterAtCard23'],
    async prepare(page, { reciter }) {
      await failPlayback(page, reciter.play.resume);
      await getVisibleText(page, reciter.play.failedTitle).waitFor();
    },
  },
  {
    name: 'reciter-options',
    path: '/reciter/play',
    scenarios: ['reciterAtCard23'],
    prepare: (page, { reciter }) => openSheet(page, reciter.options.title),
  },
  { name: 'reciter-finished', path: '/reciter/play', scenarios: ['reciterFinished'] },
  { name: 'read-list', path: '/reciter/read-list', scenarios: ['reciterAtCard4'] },
  {
    name: 'read-list-audio-failure',
    path: '/reciter/read-list',
    scenarios: ['reciterAtCard4'],
    async prepare(page, { reciter }) {
      await failPlayback(page, reciter.readList.listen.replace('{{name}}', reciter.preface));
      await getVisibleText(page, reciter.readList.failedMessage).waitFor();
    },
  },
  { name: 'read-list-empty', path: '/reciter/read-list' },
]);
