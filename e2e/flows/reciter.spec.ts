import { getButton, getVisibleText, openApp } from '../support/app';
import { accelerateAudio, startReading } from '../support/reciter';
import { expect, test } from '../support/test';

test('reads three cards unattended with the real clips, and resumes after a restart', async ({
  page,
}) => {
  await openApp(page, { path: '/reciter' });
  const getPlayedClipNames = await accelerateAudio(page);
  await startReading(page);
  await getButton(page, /^Read List, ([4-9]|\d\d) cards/).click();

  await expect(getVisibleText(page, /^No\. \d+$/)).toContainText(['No. 3', 'No. 40', 'No. 94']);
  expect((await getPlayedClipNames()).slice(0, 18)).toEqual([
    ...['silence-500', '003-upper', 'silence-850', '003-lower', 'silence-850', '003-lower'],
    ...['silence-5000', '040-upper', 'silence-850', '040-lower', 'silence-850', '040-lower'],
    ...['silence-5000', '094-upper', 'silence-850', '094-lower', 'silence-850', '094-lower'],
  ]);

  await getButton(page, 'Back').click();
  const counter = page.getByRole('heading', { name: /^Card \d+ of 100$/ });
  const expectedPosition = await counter.getAttribute('aria-label');

  await openApp(page, { path: '/reciter' });
  await getButton(page, 'Start a new reading').click();
  await expect(getVisibleText(page, 'One reading a day is free')).toBeVisible();
  await getButton(page, 'Resume the reading').click();
  expect(await counter.getAttribute('aria-label')).toBe(expectedPosition);
  await expect(page.getByTestId(/^active-phrase/)).toBeVisible();
});

test('stops after each upper verse in the competition order', async ({ page }) => {
  await openApp(page, { path: '/reciter' });
  const getPlayedClipNames = await accelerateAudio(page);
  await page.getByRole('radio', { name: 'Competition' }).click();
  await page.getByRole('radio', { name: 'Off' }).click();
  await startReading(page);
  await getButton(page, 'Read the next card').click();
  await getButton(page, 'Read List, 2 cards').waitFor();
  await getVisibleText(page, 'Ready for the next card').waitFor();

  expect(await getPlayedClipNames()).toEqual([
    ...['silence-500', '003-upper'],
    ...['silence-500', '003-lower', 'silence-850', '040-upper'],
  ]);
});
