import type { Clip } from '../../src/domain/clip';
import type { AudioService, Playback, PlaybackOptions } from '../../src/domain/playback';
import { createFakePlayback } from './fake-playback';
import type { FakeAudioDevice, FakePlayback } from './fake-playback';

export interface FakeAudioService extends AudioService {
  /** Returns every clip that has started to sound, in order, silent ones included. */
  getStartedClips: () => Clip[];
  getPreloadedClips: () => readonly Clip[];
  /** Returns the result of the latest `play`. Its `resume` acts as the lock screen's play button. */
  getCurrentPlayback: () => Playback | undefined;
  getCurrentOptions: () => PlaybackOptions | undefined;
  /** While set, a playback goes from `loading` to `failed`. */
  setLoadFailure: (failsToLoad: boolean) => void;
  setLoadDelayMs: (loadDelayMs: number) => void;
  /** While set, the audio advances but no listener is called, as with the screen off. */
  setEventsSuppressed: (suppressesEvents: boolean) => void;
  /** Pauses as a call or unplugged headphones do. */
  interruptPlayback: () => void;
}

/** Runs on `Date.now()` and `setTimeout`. Loading takes one timer, of 0 ms by default. */
export function createFakeAudioService(): FakeAudioService {
  const device: FakeAudioDevice = {
    startedClips: [],
    failsToLoad: false,
    loadDelayMs: 0,
    suppressesEvents: false,
  };
  let activePlayback: { playback: FakePlayback; options?: PlaybackOptions } | undefined;
  let preloadedClips: readonly Clip[] = [];

  return {
    play(clips, options) {
      const previousPlayback = activePlayback;
      const playback = createFakePlayback(clips, device);
      activePlayback = { playback, options };
      previousPlayback?.playback.stop();
      playback.resume();
      return playback;
    },
    preload(clips) {
      preloadedClips = clips;
    },
    getStartedClips: () => [...device.startedClips],
    getPreloadedClips: () => preloadedClips,
    getCurrentPlayback: () => activePlayback?.playback,
    getCurrentOptions: () => activePlayback?.options,
    setLoadFailure(failsToLoad) {
      device.failsToLoad = failsToLoad;
    },
    setLoadDelayMs(loadDelayMs) {
      device.loadDelayMs = loadDelayMs;
    },
    setEventsSuppressed(suppressesEvents) {
      device.suppressesEvents = suppressesEvents;
      activePlayback?.playback.publishState();
    },
    interruptPlayback() {
      if (activePlayback?.playback.getStatus() !== 'finished') activePlayback?.playback.pause();
    },
  };
}
