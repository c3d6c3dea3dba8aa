import { getButton, getVisibleText, openApp } from '../support/app';
import { DEVICES } from '../support/devices';
import { waitUntilRendered } from '../support/rendering';
import { expect, test } from '../support/test';

const KEYBOARD_HEIGHT = 336;

test('a purchase from Settings is kept after a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await getButton(page, 'Unlock all 100 poems').click();
  await getButton(page, 'Buy for ¥600').click();
  await getButton(page, 'Continue').click();
  await page.waitForURL(({ pathname }) => pathname === '/settings');
  await openApp(page, { path: '/settings' });
  await expect(getVisibleText(page, 'All 100 poems are unlocked')).toBeVisible();
});

test('a small phone shows a store error and the restore button without scrolling', async ({
  page,
}) => {
  await openApp(page, {
    path: '/unlock',
    device: 'small',
    scenarios: ['largestText', 'storeUnreachable'],
  });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Restore purchase')).toBeInViewport({ ratio: 1 });
});

test('the feedback field stays in view when the window loses the height of a keyboard', async ({
  page,
}) => {
  await openApp(page, { path: '/feedback?poemNumber=17' });
  await page.getByRole('textbox').click();
  const { width, height } = DEVICES.phone;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, '0 / 1000')).toBeInViewport();
  await expect(getButton(page, 'Send by email')).toBeInViewport({ ratio: 1 });
});

test('unfolding the phone keeps the feedback text', async ({ page }) => {
  await openApp(page, { path: '/feedback', device: 'folded' });
  await page.getByRole('textbox').fill('The sound stops.');
  const { width, height } = DEVICES.unfolded;
  await page.setViewportSize({ width, height });
  await waitUntilRendered(page);
  await expect(page.getByRole('textbox')).toHaveValue('The sound stops.');
});
