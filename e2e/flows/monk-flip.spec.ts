import type { Locator, Page } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/test';

const PLAY_PATH = '/monk-flip/play';
const SMALL_WINDOW_WITH_KEYBOARD = { width: 320, height: 308 };

function getNameField(page: Page, playerNumber: number): Locator {
  return page.getByRole('textbox', { name: `Name of player ${playerNumber}` });
}

/** Counts the moving cards whose center is inside `target`. */
function countCardsAt(target: Locator): Promise<number> {
  return target.evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [...document.querySelectorAll('[data-testid=moving-card]')]
      .map((card) => card.getBoundingClientRect())
      .map((box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 }))
      .filter(({ x, y }) => x > left && x < right && y > top && y < bottom).length;
  });
}

test('plays a whole game against five computers', async ({ page }) => {
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: '/group' });
  await getButton(page, /^Monk-Flip/).tap();
  await page.getByRole('radio', { name: 'Computer' }).tap();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sakura');
  await page.getByRole('radio', { name: '5' }).tap();
  await page.getByRole('switch', { name: 'Semimaru rule' }).tap();
  await page.getByRole('switch', { name: 'Emperor rule' }).tap();
  await getButton(page, 'Start with 6 players').tap();
  await expect(page.getByRole('heading', { name: 'Next: Sakura' })).toBeVisible();

  const deckButton = page.getByRole('button', { name: /^(Flip|Result)$/, disabled: false });
  const { x, y } = await page.getByTestId('deck').evaluate((deck) => {
    const box = deck.getBoundingClientRect();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  });
  // A tap by coordinates never waits for a deck that a computer's turn has just disabled.
  while (await page.getByText('Ranking').isHidden()) {
    if (await deckButton.isVisible()) await page.touchscreen.tap(x, y);
    await page.clock.fastForward(1000);
  }

  await expect(page.getByLabel('Rank 1, Rabbit, 62 cards')).toBeVisible();
  await expect(page.getByLabel('Rank 4, Tie, Sakura, 7 cards')).toBeVisible();
});

test('cards move to the pile for a monk and to the hand for a princess', async ({ page }) => {
  await openApp(page, { path: PLAY_PATH, scenarios: ['monkFlipBeforeMonk'] });
  await page.getByTestId('deck').tap();
  await expect.poll(() => countCardsAt(page.getByLabel('Pile: 5 cards'))).toBe(5);
  await page.getByTestId('deck').tap();
  await expect.poll(() => countCardsAt(page.getByLabel('Ben: 8 cards'))).toBe(6);
});

for (const [textSize, scenarios] of [
  ['default', ['monkFlipLongNames']],
  ['largest', ['monkFlipLongNames', 'largestText']],
] as const) {
  test(`six 12-character names fit a 320 by 568 window with the ${textSize} text`, async ({
    page,
  }) => {
    await openApp(page, { path: PLAY_PATH, scenarios: [...scenarios], device: 'small' });
    const hands = page.getByLabel(/: 0 cards$/);
    await expect(hands).toHaveCount(6);
    for (const hand of await hands.all()) await expect(hand).toBeInViewport({ ratio: 1 });
  });
}

test('the hands fit an unfolded window with the largest text', async ({ page }) => {
  await openApp(page, {
    path: PLAY_PATH,
    scenarios: ['monkFlipLongNames', 'largestText'],
    device: 'unfolded',
  });
  await expect(page.getByLabel(/: 0 cards$/).last()).toBeInViewport({ ratio: 1 });
});

test('an IME composition over the limit converts to a name within it', async ({ page }) => {
  await openApp(page, { path: '/monk-flip' });
  await getNameField(page, 1).tap();
  const session = await page.context().newCDPSession(page);
  const reading = 'かでのこうじさえもんさぶろう';
  await session.send('Input.imeSetComposition', {
    text: reading,
    selectionStart: reading.length,
    selectionEnd: reading.length,
  });
  await expect(getVisibleText(page, 'Only the first 12 characters are used.')).toBeVisible();
  await session.send('Input.insertText', { text: '勘解由小路左衛門三郎' });
  await expect(getNameField(page, 1)).toHaveValue('勘解由小路左衛門三郎');
});

test('the focused name stays in view when a keyboard opens', async ({ page }) => {
  await openApp(page, { path: '/monk-flip', scenarios: ['monkFlipFamilySetup'], device: 'small' });
  await getNameField(page, 4).tap();
  await page.setViewportSize(SMALL_WINDOW_WITH_KEYBOARD);
  await expect(getNameField(page, 4)).toBeInViewport({ ratio: 1 });
});

test('the return key reaches each name in the space above a keyboard', async ({ page }) => {
  await openApp(page, {
    path: '/monk-flip',
    scenarios: ['monkFlipLongNamesSetup'],
    device: 'small',
  });
  await page.setViewportSize(SMALL_WINDOW_WITH_KEYBOARD);
  await getNameField(page, 1).tap();
  for (const playerNumber of [2, 3, 4, 5, 6]) {
    await page.keyboard.press('Enter');
    await expect(getNameField(page, playerNumber)).toBeFocused();
    await expect(getNameField(page, playerNumber)).toBeInViewport();
  }
  await expect(getButton(page, 'Start with 6 players')).toBeInViewport({ ratio: 1 });
});
