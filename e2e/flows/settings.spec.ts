import { getButton, getVisibleText, openApp } from '../support/app';
import { emulateDevice } from '../support/devices';
import { answerFlashcards } from '../support/flashcards';
import { expect, test } from '../support/test';

test('the goal, the reminder time and the language survive a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('radio', { name: '30' }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, 'Reminder time: 19:00').click();
  await page.getByRole('radio', { name: '21:00' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: '30問' })).toBeChecked();
  await expect(getButton(page, 'お知らせの時刻: 21:00')).toBeVisible();
});

test('flashcards continue after unfolding, and the missed card can be retried', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, {
    path: '/flashcards',
    scenarios: ['unlocked', 'twoFlashcards'],
    device: 'folded',
  });
  await getButton(page, 'Start flashcards').click();
  await answerFlashcards(page, ['Not sure']);
  await emulateDevice(page, 'unfolded');
  await answerFlashcards(page, ['Got it']);

  await getButton(page, 'Retry 1 missed card').click();
  await answerFlashcards(page, ['Got it']);
  await expect(getVisibleText(page, 'You recalled them all')).toBeVisible();
});
