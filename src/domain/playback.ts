import type { Clip } from './clip';

/**
 * - `loading`: the sound has not started yet, after `play` or `resume`.
 * - `playing`: includes the transition from one clip to the next.
 * - `paused`: by `pause`, a call, unplugged headphones, the lock screen or the background.
 * - `finished`, `stopped`, `failed`: final. `stopped` follows `stop` or a newer `play`.
 */
export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'finished' | 'stopped' | 'failed';

export interface PlaybackPosition {
  clipIndex: number;
  /** From the start of the clip at `clipIndex`. */
  timeMs: number;
}

/**
 * `getPosition` and `getElapsedMs` read the native player, which on Android waits for the UI thread.
 * `getStatus` does not, so a render may call it.
 */
export interface Playback {
  getStatus: () => PlaybackStatus;
  getPosition: () => PlaybackPosition;
  /**
   * Returns the time from the start of the first clip, without load time and pauses. It keeps
   * running after `finished`, where `pause` and `resume` still stop and restart it.
   */
  getElapsedMs: () => number;
  /** Calls `listener` after each change of the status or the clip index, until unsubscribed. */
  subscribe: (listener: () => void) => () => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
}

export interface PlaybackOptions {
  /** Keeps playing in the background, with play and pause on the lock screen under this title. */
  lockScreenTitle?: string;
}

export interface AudioService {
  /** Plays `clips` in order, and stops the previous playback. */
  play: (clips: readonly Clip[], options?: PlaybackOptions) => Playback;
  /** Loads `clips` for a later `play` of the same list, replacing the previously loaded list. */
  preload: (clips: readonly Clip[]) => void;
}

export function hasPlaybackEnded(status: PlaybackStatus): boolean {
  return status === 'finished' || status === 'stopped' || status === 'failed';
}
