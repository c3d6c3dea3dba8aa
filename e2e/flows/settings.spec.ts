import { getButton, openApp } from '../support/app';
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
