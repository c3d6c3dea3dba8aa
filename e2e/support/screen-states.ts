import type { Page } from '@playwright/test';

import type { Language } from '../../src/domain/language';
import { enMessages } from '../../src/i18n/en';
import { jaMessages } from '../../src/i18n/ja';
import { openApp, type OpenAppOptions } from './app';
import { DEVICES, type DeviceName } from './devices';
import { findClippedText, findSeriousAxeViolations } from './layout-checks';
import { expect, test } from './test';

interface ScreenState extends Omit<OpenAppOptions, 'device'> {
  name: string;
  /** Taps through to the state, and waits until it shows. */
  prepare?: (page: Page, messages: typeof jaMessages) => Promise<void>;
}

const MESSAGES = { en: enMessages, ja: jaMessages };

/** Named like `phone-ja` and `small-en-largest`. */
const ALL_VARIANTS = (Object.keys(DEVICES) as DeviceName[]).flatMap((device) =>
  (Object.keys(MESSAGES) as Language[]).flatMap((language) => [
    { name: `${device}-${language}`, device, language, scenarios: [] },
    {
      name: `${device}-${language}-largest`,
      device,
      language,
      scenarios: ['largestText' as const],
    },
  ]),
);

/** `npm test` checks the variant with the least room, and `npm run screenshots` all of them. */
const variantNames = (process.env.SCREEN_VARIANTS ?? 'small-en-largest').split(',');
const variants = ALL_VARIANTS.filter(
  ({ name }) => variantNames.includes('all') || variantNames.includes(name),
);

async function waitUntilRendered(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    // A lazy image far below the viewport would never complete.
    for (const image of document.images) image.loading = 'eager';
    const isAnimating = document
      .getAnimations()
      .some(
        (animation) =>
          animation.playState === 'running' &&
          animation.effect?.getTiming().iterations !== Infinity,
      );
    const isLoadingImage = [...document.images].some(
      (image) => !image.complete && image.checkVisibility(),
    );
    return !isAnimating && !isLoadingImage;
  });
}

/** Declares a test that saves a screenshot of each state, and checks its layout and accessibility. */
export function testScreenStates(states: ScreenState[]): void {
  for (const variant of variants) {
    test.describe(variant.name, () => {
      test.use({ locale: variant.language, deviceScaleFactor: 2 });

      for (const { name, prepare, scenarios = [], ...options } of states) {
        test(name, async ({ page }) => {
          await openApp(page, {
            ...options,
            device: variant.device,
            scenarios: [...variant.scenarios, ...scenarios],
          });
          await prepare?.(page, MESSAGES[variant.language]);
          await waitUntilRendered(page);
          await page.screenshot({ path: `dist/screenshots/${variant.name}/${name}.png` });

          expect.soft(await findClippedText(page)).toEqual([]);
          expect(await findSeriousAxeViolations(page)).toEqual([]);
        });
      }
    });
  }
}
