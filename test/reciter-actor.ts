import { createActor } from 'xstate';

import { createFakeAudioService } from '../dev/fakes/fake-audio-service';
import { getClipName } from '../src/domain/clip';
import type { RandomSource } from '../src/domain/random';
import type { ReciterOptions } from '../src/domain/reciter/options';
import {
  getReciterStatus,
  reciterMachine,
  toStoredSession,
} from '../src/domain/reciter/reciter-machine';
import { createReciterSession } from '../src/domain/reciter/session';

export const MANUAL_OPTIONS: ReciterOptions = {
  readingOrder: 'standard',
  readsPreface: false,
  readsLowerTwice: false,
  autoAdvanceSeconds: 0,
};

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
  const getClipNames = () => audio.getStartedClips().map(getClipName);

  /** Returns the names of the clips that start before the reading stops. */
  function playUntilStop(): string[] {
    const previousCount = getClipNames().length;
    jest.runAllTimers();
    return getClipNames().slice(previousCount);
  }

  return {
    audio,
    actor,
    getStatus,
    getSession: () => toStoredSession(actor.getSnapshot()),
    playUntilStop,
    playUntilClip(clipName: string): void {
      while (getClipNames().at(-1) !== clipName) {
        if (jest.getTimerCount() === 0) throw new Error(`clipName ${clipName} never started`);
        jest.advanceTimersToNextTimer();
      }
    },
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
