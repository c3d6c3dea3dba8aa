import type { PoemClip } from '../clip';
import { createListenerSet } from '../listener-set';
import type { AudioService, Playback } from '../playback';
import { INITIAL_CLOCK_STATE, readClock, startClock, stopClock } from '../stopwatch';

interface ReadingPlayerOptions {
  audio: AudioService;
  getMonotonicMs: () => number;
  isVoiceEnabled: boolean;
}

export type ReadingPlayer = ReturnType<typeof createReadingPlayer>;

/**
 * Plays and times the readings of one game. With the voice off, a monotonic clock replaces the
 * audio. It also does from the first audio failure on, since each failure takes seconds to detect.
 */
export function createReadingPlayer({
  audio,
  getMonotonicMs,
  isVoiceEnabled,
}: ReadingPlayerOptions) {
  const { subscribe, notifyListeners } = createListenerSet();
  let playback: Playback | null = null;
  let silentClock = INITIAL_CLOCK_STATE;
  let hasAudioFailed = false;
  const usesAudio = () => isVoiceEnabled && !hasAudioFailed;

  function handlePlaybackChange(): void {
    if (playback?.getStatus() === 'failed') {
      silentClock = { elapsedMs: playback.getElapsedMs(), runningSinceMs: getMonotonicMs() };
      playback = null;
      hasAudioFailed = true;
    }
    notifyListeners();
  }

  return {
    preload(clips: readonly PoemClip[]): void {
      if (usesAudio()) audio.preload(clips);
    },
    play(clips: readonly PoemClip[]): void {
      silentClock = { elapsedMs: 0, runningSinceMs: getMonotonicMs() };
      playback = usesAudio() ? audio.play(clips) : null;
      playback?.subscribe(handlePlaybackChange);
    },
    pause(): void {
      playback?.pause();
      silentClock = stopClock(silentClock, getMonotonicMs());
    },
    resume(): void {
      playback?.resume();
      silentClock = startClock(silentClock, getMonotonicMs());
    },
    stop: () => playback?.stop(),
    getElapsedMs: () => playback?.getElapsedMs() ?? readClock(silentClock, getMonotonicMs()),
    isAudioPaused: () => playback?.getStatus() === 'paused',
    hasAudioFailed: () => hasAudioFailed,
    /** Calls `listener` after each change of the audio's status, until unsubscribed. */
    subscribe,
  };
}
