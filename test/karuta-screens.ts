import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getDecidingTimeMs } from '../src/content/clip-timing';
import { getPoem } from '../src/content/poems';
import { getModernReading } from '../src/domain/poem-text/phrases';
import { advanceTime, type renderApp } from './render-app';

export const SOLO_URL = '/karuta/play?mode=solo';
export const MATCH_URL = '/karuta/play?mode=match&opponent=cat';
export const DRILL_URL = '/karuta/play?mode=drill';

const STEP_MS = 100;
const MAX_WAIT_MS = 5000;

type App = Awaited<ReturnType<typeof renderApp>>;

export function queryFieldCards() {
  return within(screen.getByLabelText('Field')).queryAllByRole('button');
}

export function getFieldCard(poemNumber: number) {
  return screen.getByRole('button', { name: getModernReading(getPoem(poemNumber), 'lower') });
}

/** Returns what the card prints, its hint included. */
export function getCardText(card: ReturnType<typeof getFieldCard>): string {
  const texts = within(card).getAllByText(/./, { includeHiddenElements: true });
  return texts
    .flatMap((text) => text.children)
    .join('')
    .replaceAll('\n', '');
}

/** Advances until a reading sounds, and returns its poem number. The screen renders only then. */
export async function advanceToReading({ services: { audio } }: App): Promise<number> {
  return act(async () => {
    for (let waitedMs = 0; waitedMs < MAX_WAIT_MS; waitedMs += STEP_MS) {
      const clip = audio.getStartedClips().at(-1);
      const isPlaying = audio.getCurrentPlayback()?.getStatus() === 'playing';
      if (isPlaying && clip && clip.kind !== 'silence') return clip.poemNumber;
      await jest.advanceTimersByTimeAsync(STEP_MS);
    }
    throw new Error(`No reading started within ${MAX_WAIT_MS} ms`);
  });
}

/** Advances to `responseTimeMs` after the next deciding syllables, and returns the poem number. */
export async function advanceToResponseTime(app: App, responseTimeMs: number): Promise<number> {
  const poemNumber = await advanceToReading(app);
  const elapsedMs = Number(app.services.audio.getCurrentPlayback()?.getElapsedMs());
  await advanceTime(getDecidingTimeMs(poemNumber) + responseTimeMs - elapsedMs);
  return poemNumber;
}

/** Puts a finger on the card, and advances until the touch is scored. */
export async function touchCard(poemNumber: number): Promise<void> {
  await fireEvent(getFieldCard(poemNumber), 'touchStart', { timeStamp: performance.now() });
  await advanceTime(STEP_MS);
}

/** Takes the next `cardCount` cards, and advances until the last has left the field. */
export async function takeCards(app: App, cardCount: number, responseTimeMs = 0): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) {
    await touchCard(await advanceToResponseTime(app, responseTimeMs));
  }
  await advanceTime(1000);
}
