import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { playGameToEnd } from '../support/karuta';
import { completeLearnAndLesson } from '../support/lesson';
import { accelerateAudio, startReading } from '../support/reciter';
import { expect, test } from '../support/test';

function getNumberCell(page: Page, poemNumber: number) {
  return page.getByRole('checkbox', { name: `No. ${poemNumber}`, exact: true });
}

/** Moves one finger through the grid cells of `poemNumbers`. */
async function dragThroughCells(page: Page, poemNumbers: number[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, poemNumber] of poemNumbers.entries()) {
    const center = await getNumberCell(page, poemNumber).evaluate((cell) => {
      const { x, y, width, height } = cell.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [center] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function selectTestRange(page: Page): Promise<void> {
  await getButton(page, /^Card set:/).click();
  await page.getByRole('radio', { name: 'My sets' }).click();
  await page.getByRole('radio', { name: 'Term test, 15 poems' }).click();
  await getButton(page, 'Use this set').click();
  await page.waitForURL(({ pathname }) => !pathname.startsWith('/card-sets'));
}

test('a 15-poem test range is saved, learned, played in a match and recited', async ({ page }) => {
  await test.step('save', async () => {
    await openApp(page, { path: '/courses', scenarios: ['unlocked'] });
    await getButton(page, 'New card set').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Term test');
    await dragThroughCells(page, [31, 32, 58, 45]);
    await expect(page.getByRole('textbox', { name: 'Numbers' })).toHaveValue('31-45');
    await getButton(page, 'Save').click();
    await page.waitForURL(({ pathname }) => pathname === '/courses');
  });

  await test.step('learn', async () => {
    await getButton(page, 'Term test, 0 of 15 memorized').click();
    await expect(getVisibleText(page, /No\. 31/)).toBeVisible();
    await completeLearnAndLesson(page);
  });

  await test.step('play a match', async () => {
    await getButton(page, 'Karuta').click();
    await getButton(page, /^Fawn/).click();
    await selectTestRange(page);
    await getButton(page, 'Start match').click();
    await playGameToEnd(page);
    await expect(page).toHaveURL(/\/karuta\/results/);
  });

  await test.step('recite', async () => {
    await openApp(page, { path: '/reciter' });
    await selectTestRange(page);
    const getPlayedClipNames = await accelerateAudio(page);
    await startReading(page);
    await page.getByRole('heading', { name: /^Card ([2-9]|1\d) of 15$/ }).waitFor();
    const upperClipNames = (await getPlayedClipNames()).filter((name) => name.endsWith('upper'));
    expect(upperClipNames[0]).toMatch(/^0(3[1-9]|4[0-5])-upper$/);
  });
});
