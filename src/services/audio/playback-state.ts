import type { AudioPlaylistStatus } from 'expo-audio';

import { getItemAt } from '../../domain/arrays';
import { readClock } from '../../domain/playback';
import type { PlaybackClock, PlaybackPosition, PlaybackStatus } from '../../domain/playback';

const PROGRESS_TIMEOUT_MS = 5000;
const END_POSITION_TOLERANCE_MS = 20;
const END_ESTIMATE_TOLERANCE_MS = 200;

export interface PlaybackState {
  /** The result of `getClipBoundariesMs`. */
  boundariesMs: readonly number[];
  status: PlaybackStatus;
  position: PlaybackPosition;
  clock: PlaybackClock;
  /** When the position last changed, or the playback was last known to be paused. */
  lastProgressAtMs: number;
}

function getTotalDurationMs({ boundariesMs }: PlaybackState): number {
  return getItemAt(boundariesMs, boundariesMs.length - 1);
}

function isAtTrackEnd({ currentTime, duration, playing }: AudioPlaylistStatus): boolean {
  const remainingMs = (duration - currentTime) * 1000;
  return duration > 0 && remainingMs <= (playing ? 0 : END_POSITION_TOLERANCE_MS);
}

/**
 * iOS removes the last track when it ends, which reads the same as a track that has not loaded.
 * Only the time since the last known position distinguishes the two.
 */
function isQueueExhausted(state: PlaybackState, native: AudioPlaylistStatus, nowMs: number) {
  const { clipIndex, timeMs } = state.position;
  const hasStarted = state.status === 'playing' || timeMs > 0 || native.currentIndex > clipIndex;
  const remainingMs = getTotalDurationMs(state) - state.clock.elapsedMs;
  const isEndDue = nowMs - state.lastProgressAtMs >= remainingMs - END_ESTIMATE_TOLERANCE_MS;
  return !native.playing && native.duration === 0 && hasStarted && isEndDue;
}

function hasFinished(state: PlaybackState, native: AudioPlaylistStatus, nowMs: number): boolean {
  if (native.currentIndex < native.trackCount - 1) return false;
  return native.didJustFinish || isAtTrackEnd(native) || isQueueExhausted(state, native, nowMs);
}

/** `playing` is also false after a load error, and while iOS buffers between two tracks. */
function isNativelyPaused(native: AudioPlaylistStatus): boolean {
  if (native.playing) return false;
  return native.isBuffering ? native.currentTime > 0 && !isAtTrackEnd(native) : native.isLoaded;
}

function deriveStatus(
  state: PlaybackState,
  native: AudioPlaylistStatus,
  hasMoved: boolean,
  nowMs: number,
): PlaybackStatus {
  if (hasMoved && native.playing) return 'playing';
  if (state.status === 'paused') return 'paused';
  if ((hasMoved || state.status === 'playing') && isNativelyPaused(native)) return 'paused';
  if (!hasMoved && nowMs - state.lastProgressAtMs >= PROGRESS_TIMEOUT_MS) return 'failed';
  return state.status;
}

/** The end is always observed late, so the clock continues from the last position read. */
function finishState(state: PlaybackState, clipIndex: number, nowMs: number): PlaybackState {
  const totalMs = getTotalDurationMs(state);
  return {
    ...state,
    status: 'finished',
    position: { clipIndex, timeMs: totalMs - getItemAt(state.boundariesMs, clipIndex) },
    clock: { elapsedMs: Math.max(totalMs, readClock(state.clock, nowMs)), runningSinceMs: nowMs },
  };
}

/** Returns the state of a playback that has not ended, given the `native` status at `nowMs`. */
export function applyNativeStatus(
  state: PlaybackState,
  native: AudioPlaylistStatus,
  nowMs: number,
): PlaybackState {
  const clipIndex = native.currentIndex;
  if (hasFinished(state, native, nowMs)) return finishState(state, clipIndex, nowMs);

  // AVPlayerItem's time is NaN or negative before the item starts.
  const timeMs = native.currentTime > 0 ? Math.round(native.currentTime * 1000) : 0;
  const hasMoved = clipIndex !== state.position.clipIndex || timeMs !== state.position.timeMs;
  const status = deriveStatus(state, native, hasMoved, nowMs);
  return {
    ...state,
    status,
    position: { clipIndex, timeMs },
    clock: {
      elapsedMs: getItemAt(state.boundariesMs, clipIndex) + timeMs,
      runningSinceMs: status === 'playing' ? nowMs : null,
    },
    lastProgressAtMs: hasMoved || status === 'paused' ? nowMs : state.lastProgressAtMs,
  };
}
