import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function findChromiumPath(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return path;
}

const DISABLED_FEATURES = [
  // Each starts a renderer process for every test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // This list replaces Playwright's own, so it repeats the features that delay input or go online.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    // A phone app needs no gesture before it plays audio.
    '--autoplay-policy=no-user-gesture-required',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-gpu',
    '--disable-quic',
  ],
};
