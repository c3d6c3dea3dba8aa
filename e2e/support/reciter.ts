import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { getButton } from './app';

/** From Reciter Setup in English, starts without the prefatory poem and waits until card 1 sounds. */
export async function startReading(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Prefatory poem first' }).uncheck();
  await getButton(page, 'Start reading').click();
  await getButton(page, /^Read List, [1-9]/).waitFor();
}

/** Plays every later clip at 16 times its speed. Returns a getter for the names of those clips. */
export async function accelerateAudio(page: Page): Promise<() => Promise<string[]>> {
  const sourcesHandle = await page.evaluateHandle(() => {
    const sourcesByElement = new Map<HTMLMediaElement, string>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.playbackRate = 16;
      this.addEventListener('playing', () => sourcesByElement.set(this, this.src), { once: true });
      return play.call(this);
    };
    return sourcesByElement;
  });

  return async () => {
    const sources = await sourcesHandle.evaluate((sourcesByElement) => [
      ...sourcesByElement.values(),
    ]);
    return sources.map((source) => basename(source).replace(/\..*/, ''));
  };
}
