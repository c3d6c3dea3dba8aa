import type { PoemClip } from '../clip';
import { readClock, startClock, stopClock } from '../playback';
import type { AudioService, Playback, PlaybackClock } from '../playback';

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
  const listeners = new Set<() => void>();
  let playback: Playback | null = null;
  let silentClock: PlaybackClock = { elapsedMs: 0, runningSinceMs: null };
  let hasAudioFailed = false;
  const usesAudio = () => isVoiceEnabled && !hasAudioFailed;

  function handlePlaybackChange(): void {
    if (playback?.getStatus() === 'failed') {
      silentClock = { elapsedMs: playback.getElapsedMs(), runningSinceMs: getMonotonicMs() };
      playback = null;
      hasAudioFailed = true;
    }
    listeners.forEach((listener) => listener());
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
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
