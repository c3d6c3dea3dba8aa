import type { Page } from '@playwright/test';

import { POEMS } from '../../src/content/poems';
import { getModernReading } from '../../src/domain/poem-text/phrases';

const TIMEOUT_FACTORS = { fast: 0.1, normal: 1, frozen: 10_000 };
/** Shorter timers belong to rendering and to the test tools. */
const MIN_SCALED_TIMEOUT_MS = 200;

const UPPER_VERSES_BY_CARD_LABEL = Object.fromEntries(
  POEMS.map((poem) => [getModernReading(poem, 'lower'), getModernReading(poem, 'upper')]),
);

/** Scales the countdown and the pauses between readings. The audio keeps its speed. */
export async function setGameTimerSpeed(
  page: Page,
  speed: keyof typeof TIMEOUT_FACTORS,
): Promise<void> {
  await page.evaluate(
    ({ factor, minDelayMs }) => {
      const nativeSetTimeout: Window['setTimeout'] =
        Reflect.get(window, 'nativeSetTimeout') ?? window.setTimeout;
      Object.assign(window, {
        nativeSetTimeout,
        setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
          nativeSetTimeout(
            handler,
            delayMs < minDelayMs ? delayMs : delayMs * factor,
            ...handlerArguments,
          ),
      });
    },
    { factor: TIMEOUT_FACTORS[speed], minDelayMs: MIN_SCALED_TIMEOUT_MS },
  );
}

/**
 * Waits until the revealed text fits one card of the field. Returns the center of the card that
 * lies `cardOffset` after it, or null once Results shows.
 */
export async function findReadCard(page: Page, cardOffset = 0) {
  const handle = await page.waitForFunction(
    ({ upperVerses, offset }) => {
      if (location.pathname === '/karuta/results') return { center: null };
      const removeSpaces = (text = '') => text.replace(/\s/g, '');
      const revealedText = removeSpaces(
        document.querySelector('[data-testid=revealed-text]')?.textContent,
      );
      if (revealedText === '' || document.querySelector('[data-testid=marked-card]')) return null;

      const cards = [...document.querySelectorAll('[data-testid=field-card] > [role=button]')];
      const [readCard, ...otherCards] = cards.filter((card) => {
        const lowerVerse = String(card.ariaLabel);
        return [upperVerses[lowerVerse], lowerVerse].some((verse) =>
          removeSpaces(verse).startsWith(revealedText),
        );
      });
      if (!readCard || otherCards.length > 0) return null;
      const box = cards[(cards.indexOf(readCard) + offset) % cards.length]?.getBoundingClientRect();
      return box && { center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
    },
    { upperVerses: UPPER_VERSES_BY_CARD_LABEL, offset: cardOffset },
  );
  return (await handle.jsonValue())?.center ?? null;
}

/** Returns false, without a touch, once the game is over. */
export async function touchReadCard(page: Page, cardOffset = 0): Promise<boolean> {
  const center = await findReadCard(page, cardOffset);
  if (center) await page.touchscreen.tap(center.x, center.y);
  return center !== null;
}

/** Plays the started match, solo game or drill, without competition rules, until Results shows. */
export async function playGameToEnd(page: Page): Promise<void> {
  await setGameTimerSpeed(page, 'fast');
  let isPlaying = true;
  while (isPlaying) isPlaying = await touchReadCard(page);
  await setGameTimerSpeed(page, 'normal');
}
