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

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  // A phone app needs no gesture before it plays audio.
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
};
