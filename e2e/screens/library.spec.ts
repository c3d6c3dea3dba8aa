import type { Page } from '@playwright/test';

import type { jaMessages } from '../../src/i18n/ja';
import { getButton, getVisibleText, openApp } from '../support/app';
import { testScreenStates } from '../support/screen-states';
import { expect, test } from '../support/test';

type Messages = typeof jaMessages;
type NoticeKey = 'volumeZero' | 'voiceDisabled' | 'playbackFailed';

async function playUntilNotice(page: Page, { poemDetail }: Messages, noticeKey: NoticeKey) {
  await getButton(page, new RegExp(`^(${poemDetail.play}|${poemDetail.shortPlay})$`)).tap();
  await getVisibleText(page, poemDetail[noticeKey]).waitFor();
}

/** Keeps a recitation from ending before the last screenshot on a slow machine. */
function loopClips(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playInLoop() {
      this.loop = true;
      return play.call(this);
    };
  });
}

/** Where the sections have no tabs, `title` is a heading and the tap does nothing. */
async function showSection(page: Page, title: string) {
  await page.locator('[aria-busy=false]', { hasText: title }).waitFor();
  await getVisibleText(page, title).tap();
  await getVisibleText(page, title).evaluate((element) => element.scrollIntoView());
}

testScreenStates([
  { name: 'library', path: '/library', scenarios: ['reviewsDue'] },
  {
    name: 'library-search',
    path: '/library',
    async prepare(page) {
      await page.getByRole('searchbox').fill('太政大臣');
      await page.getByTestId('result-count').waitFor();
    },
  },
  {
    name: 'library-no-result',
    path: '/library',
    async prepare(page, { library }) {
      await page.getByRole('searchbox').fill('101');
      await getVisibleText(page, library.noResult.title).waitFor();
    },
  },
  {
    name: 'library-filtered-no-result',
    path: '/library',
    async prepare(page, { library, poem }) {
      await page.getByRole('radio', { name: poem.themes.spring }).tap();
      await page.getByRole('searchbox').fill('17');
      await getButton(page, library.noResult.clearFilters).waitFor();
    },
  },
  {
    name: 'library-status-filter',
    path: '/library',
    scenarios: ['reviewsDue'],
    async prepare(page, { library }) {
      await getButton(page, library.level).tap();
      await getVisibleText(page, library.allLevels).waitFor();
    },
  },
  { name: 'poem-detail', path: '/poems/17', scenarios: ['firstCourseSeen'] },
  {
    name: 'poem-detail-reciting-muted',
    path: '/poems/76',
    scenarios: ['muted'],
    async prepare(page, messages) {
      await loopClips(page);
      await playUntilNotice(page, messages, 'volumeZero');
    },
  },
  {
    name: 'poem-detail-voice-disabled',
    path: '/poems/57',
    scenarios: ['voiceDisabled'],
    prepare: (page, messages) => playUntilNotice(page, messages, 'voiceDisabled'),
  },
  {
    name: 'poem-detail-playback-failed',
    path: '/poems/33',
    async prepare(page, messages) {
      await page.route('**/*.m4a', (route) => route.fulfill({ body: 'not audio' }));
      await playUntilNotice(page, messages, 'playbackFailed');
    },
  },
  {
    name: 'poem-detail-author',
    path: '/poems/76',
    prepare: (page, { poemDetail }) => showSection(page, poemDetail.sections.author),
  },
  {
    name: 'poem-detail-glosses',
    path: '/poems/9',
    prepare: (page, { poemDetail }) => showSection(page, poemDetail.sections.glosses),
  },
  {
    name: 'poem-detail-similar-cards',
    path: '/poems/15',
    scenarios: ['firstCourseSeen'],
    async prepare(page, { poemDetail }) {
      const title = getVisibleText(page, poemDetail.record.title);
      await title.evaluate((element) => element.scrollIntoView());
    },
  },
]);

test('the columns of the unfolded Library meet at the fold', async ({ page }) => {
  await openApp(page, { path: '/library', device: 'unfolded' });
  const secondRow = page.getByTestId('poem-list').getByLabel('No. 2,');
  await expect.poll(async () => (await secondRow.boundingBox())?.x).toBeCloseTo(420, -1);
});

test('the columns of a Library without a side rail are equal', async ({ page }) => {
  await openApp(page, { path: '/library' });
  await page.setViewportSize({ width: 590, height: 820 });
  const secondRow = page.getByTestId('poem-list').getByLabel('No. 2,');
  await expect.poll(async () => (await secondRow.boundingBox())?.x).toBeCloseTo(295, -1);
});
