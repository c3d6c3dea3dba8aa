import type { Clip } from './clip';

/**
 * - `loading`: the sound has not started yet, after `play`, `resume` or `skipTo`.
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

/** The getters read the native player, so they are correct even after events were lost. */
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
  /** Moves to the start of a clip. A paused playback stays paused, and an ended one ignores it. */
  skipTo: (clipIndex: number) => void;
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

export interface PlaybackClock {
  elapsedMs: number;
  /** When `elapsedMs` was measured, or `null` while the clock is stopped. */
  runningSinceMs: number | null;
}

export function hasPlaybackEnded(status: PlaybackStatus): boolean {
  return status === 'finished' || status === 'stopped' || status === 'failed';
}

export function readClock({ elapsedMs, runningSinceMs }: PlaybackClock, nowMs: number): number {
  return runningSinceMs === null ? elapsedMs : elapsedMs + nowMs - runningSinceMs;
}

export function startClock(clock: PlaybackClock, nowMs: number): PlaybackClock {
  return { elapsedMs: readClock(clock, nowMs), runningSinceMs: nowMs };
}

export function stopClock(clock: PlaybackClock, nowMs: number): PlaybackClock {
  return { elapsedMs: readClock(clock, nowMs), runningSinceMs: null };
}
