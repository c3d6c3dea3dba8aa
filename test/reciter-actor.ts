import { createActor } from 'xstate';

import { createFakeAudioService, type FakeAudioService } from '../dev/fakes/fake-audio-service';
import { getClipName } from '../src/domain/clip';
import type { RandomSource } from '../src/domain/random';
import type { ReciterOptions } from '../src/domain/reciter/options';
import {
  getReciterStatus,
  reciterMachine,
  toStoredSession,
} from '../src/domain/reciter/reciter-machine';
import { createReciterSession, getReadCards } from '../src/domain/reciter/session';

const CLIP_TIMEOUT_MS = 300_000;

export const MANUAL_OPTIONS: ReciterOptions = {
  readingOrder: 'standard',
  readsPreface: false,
  readsLowerTwice: false,
  autoAdvanceSeconds: 0,
};

export function getStartedClipNames(audio: FakeAudioService): string[] {
  return audio.getStartedClips().map(getClipName);
}

export function playUntilClip(audio: FakeAudioService, clipName: string): void {
  const deadlineMs = Date.now() + CLIP_TIMEOUT_MS;
  while (getStartedClipNames(audio).at(-1) !== clipName) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) {
      throw new Error(`clipName ${clipName} did not start within ${CLIP_TIMEOUT_MS} ms`);
    }
    jest.advanceTimersToNextTimer();
  }
}

/** Starts a reading on fake timers. The default `random` keeps the order of `poemNumbers`. */
export function startReciter(
  options: Partial<ReciterOptions> = {},
  poemNumbers = [17, 5, 99],
  random: RandomSource = () => 0,
) {
  jest.useFakeTimers();
  const audio = createFakeAudioService();
  const session = createReciterSession(poemNumbers, { ...MANUAL_OPTIONS, ...options }, random);
  const actor = createActor(reciterMachine, {
    input: {
      session: { ...session, id: 1 },
      audio,
      getToday: () => '2026-11-18',
      lockScreenTitle: 'Reciter',
    },
  }).start();
  actor.send({ type: 'play' });

  const getStatus = () => getReciterStatus(actor.getSnapshot());
  const getSession = () => toStoredSession(actor.getSnapshot());

  /** Returns the names of the clips that start before the reading stops. */
  function playUntilStop(): string[] {
    const previousCount = getStartedClipNames(audio).length;
    jest.runAllTimers();
    return getStartedClipNames(audio).slice(previousCount);
  }

  return {
    audio,
    actor,
    getStatus,
    getSession,
    /** Like `getStartedPoemNumbers`, it leaves out the prefatory poem. */
    getReadPoemNumbers: () =>
      getReadCards(getSession()).flatMap(({ poemNumber }) => (poemNumber > 0 ? poemNumber : [])),
    getStartedPoemNumbers: (verse: 'upper' | 'lower') =>
      audio
        .getStartedClips()
        .flatMap((clip) => (clip.kind === verse && clip.poemNumber > 0 ? clip.poemNumber : [])),
    playUntilStop,
    playUntilClip: (clipName: string) => playUntilClip(audio, clipName),
    /** Sends `next` at each stop, and returns the clip names between the stops. */
    playUntilFinished(): string[][] {
      const steps = [playUntilStop()];
      while (getStatus() === 'waiting') {
        actor.send({ type: 'next' });
        steps.push(playUntilStop());
      }
      return steps;
    },
  };
}
