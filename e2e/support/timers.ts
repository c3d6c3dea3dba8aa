import type { Page } from '@playwright/test';

import { RESPONSE_TIMEOUT_MS } from '../../src/services/response-timeout';

/**
 * Runs in the page, and drops each later timer of `droppedDelayMs`. A paused `page.clock` would
 * also stop animation frames.
 */
export function dropTimers(droppedDelayMs: number): void {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (...parameters: Parameters<typeof startTimer>) =>
      parameters[1] === droppedDelayMs ? 0 : startTimer(...parameters),
  });
}

/** Keeps a request pending until the last screenshot on a slow machine. Call it before `openApp`. */
export async function disableResponseTimeout(page: Page): Promise<void> {
  await page.addInitScript(dropTimers, RESPONSE_TIMEOUT_MS);
}
