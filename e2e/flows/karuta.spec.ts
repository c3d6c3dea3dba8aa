import type { Page } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { emulateDevice } from '../support/devices';
import { findReadCard, playGameToEnd, setGameTimerSpeed } from '../support/karuta';
import { expect, test } from '../support/test';

/** Reads the layout without the transforms of the card animations. */
function measureField(page: Page) {
  return page
    .getByRole('group', { name: 'Field' })
    .getByRole('button')
    .evaluateAll((cards) => ({
      cardCount: cards.length,
      rowCount: new Set(cards.map((card) => card.parentElement?.offsetTop)).size,
      cardWidth: cards[0]?.clientWidth,
    }));
}

test('a whole solo game sets a personal best, and leads to a drill of 8 cards', async ({
  page,
}) => {
  await openApp(page, { path: '/karuta' });
  await getButton(page, 'Solo Take, No record').click();
  await getButton(page, 'Start solo take').click();
  await playGameToEnd(page);
  await expect(getVisibleText(page, 'New personal best')).toBeVisible();
  await expect(getVisibleText(page, '25 of 25')).toBeVisible();

  await getButton(page, 'Drill the 8 hardest cards').click();
  await page.waitForURL(/mode=drill/);
  await playGameToEnd(page);
  await expect(getVisibleText(page, '8 of 8')).toBeVisible();

  await getButton(page, 'Back to Karuta').click();
  await expect(getButton(page, /^Solo Take, [\d,]+ pts$/)).toBeVisible();
});

test('a whole match against the fawn counts as a win', async ({ page }) => {
  await openApp(page, { path: '/karuta' });
  await getButton(page, /^Fawn/).click();
  await getButton(page, 'Start match').click();
  await playGameToEnd(page);

  await expect(getVisibleText(page, 'You won!')).toBeVisible();
  await expect(getVisibleText(page, 'So far: Won 1, lost 0')).toBeVisible();
});

test('an unfolded phone has two rows of larger cards by default', async ({ page }) => {
  await openApp(page, { path: '/karuta/play?mode=solo', device: 'unfolded' });

  await expect
    .poll(() => measureField(page))
    .toEqual({ cardCount: 8, rowCount: 2, cardWidth: 175 });
});

test('unfolding in mid-game turns one row into two and keeps the taken card', async ({ page }) => {
  await openApp(page, { path: '/karuta/play?mode=solo' });
  await setGameTimerSpeed(page, 'fast');
  const center = await findReadCard(page);
  if (center) await page.touchscreen.tap(center.x, center.y);
  await expect.poll(() => measureField(page)).toEqual({ cardCount: 4, rowCount: 1, cardWidth: 89 });

  await emulateDevice(page, 'unfolded');

  await expect
    .poll(() => measureField(page))
    .toEqual({ cardCount: 4, rowCount: 2, cardWidth: 175 });
  await expect(page.getByRole('group', { name: 'Taken: 1' })).toBeVisible();
});
