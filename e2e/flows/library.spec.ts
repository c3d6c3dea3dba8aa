import type { Page } from '@playwright/test';

import { POEMS } from '../../src/content/poems';
import { getPhrases } from '../../src/domain/poem-text/phrases';
import { getButton, openApp } from '../support/app';
import { findClippedText } from '../support/layout-checks';
import { expect, test } from '../support/test';

function getRow(page: Page, poemNumber: number) {
  return page.getByTestId('poem-list').getByLabel(`No. ${poemNumber},`);
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('finds a locked poem, hears it, steps on and returns to the same results', async ({
  page,
}) => {
  await openApp(page, { path: '/library' });
  await page.getByRole('searchbox').fill('こいすちょう');
  await getRow(page, 41).tap();
  await getButton(page, 'Play recitation').tap();
  await expect(page.getByTestId(/^active-phrase/)).toBeVisible();

  await getButton(page, 'Next poem').tap();
  await expect(getHeading(page, 'No. 42')).toBeVisible();
  await expect(getButton(page, 'Play recitation')).toBeVisible();

  await getButton(page, 'Back').tap();
  await expect(page.getByRole('searchbox')).toHaveValue('こいすちょう');
  await expect(getRow(page, 41)).toBeVisible();
});

test('updates a scrolled list during an IME composition without ending it', async ({ page }) => {
  await openApp(page, { path: '/library' });
  await page.getByTestId('poem-list').evaluate((list) => (list.scrollTop = 3000));
  await expect(getRow(page, 1)).not.toBeInViewport();
  const searchBox = page.getByRole('searchbox');
  await searchBox.focus();

  const session = await page.context().newCDPSession(page);
  for (const text of ['ち', 'ちｈ', 'ちは', 'ちはｙ', 'ちはや', 'ちはやｂ', '千早ぶる']) {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...selection });
    await expect(getRow(page, 17)).toBeInViewport();
    // After an interrupted composition, the next text would be appended instead of replacing it.
    await expect(searchBox).toHaveValue(text);
  }
  await expect(searchBox).toBeFocused();
});

test('clears the search box from the no-result state', async ({ page }) => {
  await openApp(page, { path: '/library' });
  await page.getByRole('searchbox').focus();
  await page.keyboard.insertText('秋の田'.repeat(100_000));
  await getButton(page, 'Show all poems').tap();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(getRow(page, 1)).toBeVisible();
});

test('keeps the selected poem in view in the list beside the detail', async ({ page }) => {
  await openApp(page, { path: '/library', device: 'tablet' });
  await getButton(page, /^No\. 79, akikaze ni/).tap();
  await expect(getHeading(page, 'No. 79')).toBeVisible();
  await expect(getRow(page, 79)).toBeInViewport();
});

test.describe('at 320 wide with the largest text', () => {
  test('lists all 100 poems in full, with nothing clipped', async ({ page }) => {
    await openApp(page, { path: '/library', device: 'small', scenarios: ['largestText'] });
    // In a window this tall, the list renders every row at once.
    await page.setViewportSize({ width: 320, height: 40_000 });
    await expect(getRow(page, 100)).toBeVisible();

    const listText = await page.getByTestId('poem-list').textContent();
    const poemTexts = POEMS.map((poem) => getPhrases(poem, 'kanji').join(''));
    expect(poemTexts.filter((text) => !listText?.includes(text))).toEqual([]);
    expect(await findClippedText(page)).toEqual([]);
  });

  test('clips nothing on the detail of any of the 100 poems', async ({ page }) => {
    await openApp(page, { path: '/poems/1', device: 'small', scenarios: ['largestText'] });
    await getButton(page, 'Next poem').focus();
    for (const { number, romanization } of POEMS) {
      await page.locator('[aria-busy=false]', { hasText: romanization }).waitFor();
      expect(await findClippedText(page), `poem ${number}`).toEqual([]);
      await page.keyboard.press('Enter');
    }
  });
});
