import type { Page } from '@playwright/test';

import { LANGUAGES } from '../../src/domain/language';
import { enMessages } from '../../src/i18n/en';
import { jaMessages } from '../../src/i18n/ja';
import { openApp, type OpenAppOptions } from './app';
import { DEVICES, emulateDevice, type DeviceName } from './devices';
import { findClippedText, findSeriousAxeViolations } from './layout-checks';
import { waitUntilRendered } from './rendering';
import { expect, test } from './test';

interface ScreenState extends Omit<OpenAppOptions, 'device'> {
  name: string;
  /** Taps through to the state, and waits until it shows. */
  prepare?: (page: Page, messages: typeof jaMessages) => Promise<void>;
}

const MESSAGES = { en: enMessages, ja: jaMessages };

const TEXT_VARIANTS = LANGUAGES.flatMap((language) => [
  { name: language, language, scenarios: [] },
  { name: `${language}-largest`, language, scenarios: ['largestText' as const] },
]);

/**
 * Names such as `phone-ja`, separated by commas, or `all`. `npm test` checks the smallest
 * viewport with the largest text.
 */
const selectedVariantNames = (process.env.SCREEN_VARIANTS ?? 'small-en-largest').split(',');

function selectDevices(textVariantName: string): DeviceName[] {
  const devices = Object.keys(DEVICES) as DeviceName[];
  if (selectedVariantNames.includes('all')) return devices;
  return devices.filter((device) => selectedVariantNames.includes(`${device}-${textVariantName}`));
}

/** Declares a test that saves a screenshot of each state, and checks its layout and accessibility. */
export function testScreenStates(states: ScreenState[]): void {
  for (const textVariant of TEXT_VARIANTS) {
    const devices = selectDevices(textVariant.name);
    if (devices.length === 0) continue;

    test.describe(textVariant.name, () => {
      test.use({
        locale: textVariant.language,
        deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 1),
      });

      for (const { name, prepare, scenarios = [], ...options } of states) {
        test(name, async ({ page }) => {
          await openApp(page, {
            ...options,
            device: devices[0],
            scenarios: [...textVariant.scenarios, ...scenarios],
          });
          await prepare?.(page, MESSAGES[textVariant.language]);

          for (const device of devices) {
            await emulateDevice(page, device);
            await waitUntilRendered(page);
            await page.screenshot({
              path: `dist/screenshots/${device}-${textVariant.name}/${name}.png`,
            });
            expect.soft(await findClippedText(page), `clipped text on ${device}`).toEqual([]);
          }
          expect(await findSeriousAxeViolations(page)).toEqual([]);
        });
      }
    });
  }
}
