import { getButton, getVisibleText, openApp } from '../support/app';
import { emulateDevice } from '../support/devices';
import { answerFlashcards } from '../support/flashcards';
import { expect, test } from '../support/test';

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
  await answerFlashcards(page, ['Got it', 'See results']);

  await getButton(page, 'Retry 1 missed card').click();
  await answerFlashcards(page, ['Got it', 'See results']);
  await expect(getVisibleText(page, 'You recalled them all')).toBeVisible();
});
