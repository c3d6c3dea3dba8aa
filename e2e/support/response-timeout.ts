import type { Page } from '@playwright/test';

import { RESPONSE_TIMEOUT_MS } from '../../src/services/response-timeout';

/** Keeps a request pending until the last screenshot on a slow machine. Call it before `openApp`. */
export async function disableResponseTimeout(page: Page): Promise<void> {
  await page.addInitScript((timeoutMs) => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...args: unknown[]) =>
        delayMs === timeoutMs ? 0 : setTimeout(handler, delayMs, ...args),
    });
  }, RESPONSE_TIMEOUT_MS);
}
