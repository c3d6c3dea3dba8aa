import type { Page } from '@playwright/test';

import { getButton } from './app';

const RESPONSE_TIME_MS = 1200;

/** Advances the page's clock before each answer, so that none counts as a double tap. */
export async function answerFlashcards(page: Page, buttonNames: string[]): Promise<void> {
  for (const buttonName of buttonNames) {
    await page.clock.fastForward(RESPONSE_TIME_MS);
    await getButton(page, buttonName).click();
  }
}
