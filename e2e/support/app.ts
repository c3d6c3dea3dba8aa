import type { Locator, Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios';
import { preventMidPhraseBreaks } from '../../src/i18n/phrase-wrapping';
import { PREVIEW_URL } from './browser';
import { emulateDevice, type DeviceName } from './devices';

export interface OpenAppOptions {
  path?: string;
  /** Without scenarios, the records of the page's previous visit are kept. */
  scenarios?: ScenarioName[];
  /** A local time. */
  now?: string;
  seed?: number;
  device?: DeviceName;
}

export async function openApp(
  page: Page,
  {
    path = '/',
    scenarios = [],
    now = '2026-11-18T09:00:00',
    seed = 1,
    device = 'phone',
  }: OpenAppOptions = {},
): Promise<void> {
  const url = new URL(path, PREVIEW_URL);
  url.searchParams.set('now', now);
  url.searchParams.set('seed', String(seed));
  if (scenarios.length > 0) url.searchParams.set('scenarios', scenarios.join(','));

  await emulateDevice(page, device);
  await page.goto(url.href);
  await page.locator('[role=button]:visible, [role=tab]:visible').first().waitFor();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  const phraseText = typeof text === 'string' ? preventMidPhraseBreaks(text, 'ja') : text;
  return page
    .getByText(text, { exact: true })
    .or(page.getByText(phraseText, { exact: true }))
    .filter({ visible: true });
}
