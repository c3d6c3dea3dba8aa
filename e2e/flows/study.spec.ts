import { getButton, getVisibleText, openApp } from '../support/app';
import {
  answerQuestions,
  completeLearnCards,
  getChoices,
  pressStudyControl,
  waitUntilTappable,
} from '../support/lesson';
import { emulateDevice } from '../support/devices';
import { expect, test } from '../support/test';

test('a new user learns five poems, resumes after a reload, and reviews them the next day', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Start course 1').tap();
  const clipResponse = page.waitForResponse(/001-upper.*\.m4a/);
  await getButton(page, 'Listen').tap();
  expect((await clipResponse).ok()).toBe(true);
  await completeLearnCards(page);
  await answerQuestions(page, 4);

  await openApp(page, { path: new URL(page.url()).pathname });
  await expect(page.getByRole('img', { name: 'Question 5 of 10' })).toBeVisible();
  await answerQuestions(page);
  await expect(getVisibleText(page, 'Today’s goal met!')).toBeVisible();
  await expect(getVisibleText(page, 'Tomorrow')).toHaveCount(5);
  await pressStudyControl(getButton(page, 'Go to Home'));
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

  await openApp(page, { now: '2026-11-19T09:00:00' });
  await getButton(page, 'Start review').tap();
  await answerQuestions(page, 1);
  await expect(page.getByRole('img', { name: 'Question 2 of 10' })).toBeVisible();
});

test('unfolding keeps the question and sets its cards in one row', async ({ page }) => {
  const countRows = () =>
    getChoices(page).evaluateAll(
      (choices) => new Set(choices.map((choice) => choice.getBoundingClientRect().top)).size,
    );
  await openApp(page, { path: '/lesson', scenarios: ['lowerVerseQuestion'], device: 'folded' });
  await expect.poll(countRows).toBe(2);

  await emulateDevice(page, 'unfolded');
  await expect.poll(countRows).toBe(1);
  await expect(page.getByRole('img', { name: 'Question 4 of 10' })).toBeVisible();
});

test('a touch on a choice answers the question', async ({ page }) => {
  await openApp(page, { path: '/lesson', scenarios: ['lowerVerseQuestion'] });
  await waitUntilTappable(getChoices(page).first());
  await getChoices(page).first().tap();
  await expect(getButton(page, 'Next')).toBeVisible();
});

test('a wrong answer scrolls the correct choice into view on a small phone', async ({ page }) => {
  await openApp(page, { path: '/lesson', scenarios: ['meaningQuestion'], device: 'small' });
  await pressStudyControl(getChoices(page).last());
  await expect(getChoices(page).nth(1)).toBeInViewport({ ratio: 1 });
});
