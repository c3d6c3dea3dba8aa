import type { CDPSession, Page } from '@playwright/test';

export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  folded: { width: 344, height: 882, insets: { top: 32, bottom: 16 } },
  unfolded: { width: 840, height: 700, insets: { top: 32, bottom: 16 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

/** A later override replaces an earlier one only within one session. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sets the size and the safe-area insets of the window. */
export async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { width, height, insets } = DEVICES[deviceName];
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}
