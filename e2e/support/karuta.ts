import type { Page } from '@playwright/test';

import { POEMS } from '../../src/content/poems';
import { splitMoras } from '../../src/domain/moras';
import { getModernReading } from '../../src/domain/poem-text/phrases';
import { revealPhrases } from '../../src/domain/poem-text/reading-text';

const TIMEOUT_FACTORS = { fast: 0.1, normal: 1, frozen: 10_000 };
/** Shorter timers belong to rendering and to the test tools. */
const MIN_SCALED_TIMEOUT_MS = 200;

const UPPER_VERSES_BY_CARD_LABEL = Object.fromEntries(
  POEMS.map((poem) => {
    const moraCount = splitMoras(getModernReading(poem, 'upper')).length;
    return [getModernReading(poem, 'lower'), revealPhrases(poem, moraCount).join('')];
  }),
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

async function waitForReadCard(page: Page, options: { offset: number; shouldPress: boolean }) {
  const handle = await page.waitForFunction(
    ({ upperVerses, offset, shouldPress }) => {
      if (location.pathname === '/karuta/results') return { center: null };
      const removeSpaces = (text = '') => text.replace(/\s/g, '');
      const revealedText = removeSpaces(
        document.querySelector('[data-testid=revealed-text]')?.textContent,
      );
      if (revealedText === '' || document.querySelector('[data-testid=marked-card]')) return null;

      const cards = [
        ...document.querySelectorAll<HTMLElement>('[data-testid=field-card] > [role=button]'),
      ];
      const [readCard, ...otherCards] = cards.filter((card) => {
        const lowerVerse = String(card.ariaLabel);
        return [upperVerses[lowerVerse], lowerVerse].some((verse) =>
          removeSpaces(verse).startsWith(revealedText),
        );
      });
      if (!readCard || otherCards.length > 0) return null;
      const card = cards[(cards.indexOf(readCard) + offset) % cards.length];
      const box = card?.getBoundingClientRect();
      if (shouldPress) card?.click();
      return box && { center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
    },
    { upperVerses: UPPER_VERSES_BY_CARD_LABEL, ...options },
  );
  return (await handle.jsonValue())?.center ?? null;
}

/**
 * Waits until the revealed text fits one card of the field. Returns the center of the card that
 * lies `cardOffset` after it, or null once Results shows.
 */
export function findReadCard(page: Page, cardOffset = 0) {
  return waitForReadCard(page, { offset: cardOffset, shouldPress: false });
}

/**
 * Presses that card in the task that finds it, so that a slow test runner loses no card to the
 * opponent. Returns false, without a press, once the game is over.
 */
export async function pressReadCard(page: Page, cardOffset = 0): Promise<boolean> {
  return (await waitForReadCard(page, { offset: cardOffset, shouldPress: true })) !== null;
}

/** Plays the started match, solo game or drill, without competition rules, until Results shows. */
export async function playGameToEnd(page: Page): Promise<void> {
  await setGameTimerSpeed(page, 'fast');
  let isPlaying = true;
  while (isPlaying) isPlaying = await pressReadCard(page);
  await setGameTimerSpeed(page, 'normal');
}
