import type { AudioPlaylistStatus } from 'expo-audio';

import { getItemAt } from '../../domain/arrays';
import type { PlaybackPosition, PlaybackStatus } from '../../domain/playback';
import { readClock, type ClockState } from '../../domain/stopwatch';

const PROGRESS_TIMEOUT_MS = 5000;
const END_POSITION_TOLERANCE_MS = 20;
const END_ESTIMATE_TOLERANCE_MS = 200;

export interface PlaybackState {
  /** The result of `getClipBoundariesMs`. */
  boundariesMs: readonly number[];
  status: PlaybackStatus;
  position: PlaybackPosition;
  clock: ClockState;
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
function isQueueExhausted(state: PlaybackState, nativeStatus: AudioPlaylistStatus, nowMs: number) {
  const { clipIndex, timeMs } = state.position;
  const hasStarted =
    state.status === 'playing' || timeMs > 0 || nativeStatus.currentIndex > clipIndex;
  const remainingMs = getTotalDurationMs(state) - state.clock.elapsedMs;
  const isEndDue = nowMs - state.lastProgressAtMs >= remainingMs - END_ESTIMATE_TOLERANCE_MS;
  return !nativeStatus.playing && nativeStatus.duration === 0 && hasStarted && isEndDue;
}

function hasFinished(
  state: PlaybackState,
  nativeStatus: AudioPlaylistStatus,
  nowMs: number,
): boolean {
  if (nativeStatus.currentIndex < nativeStatus.trackCount - 1) return false;
  return (
    nativeStatus.didJustFinish ||
    isAtTrackEnd(nativeStatus) ||
    isQueueExhausted(state, nativeStatus, nowMs)
  );
}

/** `playing` is also false after a load error, and while iOS buffers between two tracks. */
function isNativelyPaused(nativeStatus: AudioPlaylistStatus): boolean {
  if (nativeStatus.playing) return false;
  return nativeStatus.isBuffering
    ? nativeStatus.currentTime > 0 && !isAtTrackEnd(nativeStatus)
    : nativeStatus.isLoaded;
}

function deriveStatus(
  state: PlaybackState,
  nativeStatus: AudioPlaylistStatus,
  hasMoved: boolean,
  nowMs: number,
): PlaybackStatus {
  if (hasMoved && nativeStatus.playing) return 'playing';
  if (state.status === 'paused') return 'paused';
  if ((hasMoved || state.status === 'playing') && isNativelyPaused(nativeStatus)) return 'paused';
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

/** Returns the state of a playback that has not ended, given `nativeStatus` as read at `nowMs`. */
export function applyNativeStatus(
  state: PlaybackState,
  nativeStatus: AudioPlaylistStatus,
  nowMs: number,
): PlaybackState {
  const clipIndex = nativeStatus.currentIndex;
  if (hasFinished(state, nativeStatus, nowMs)) return finishState(state, clipIndex, nowMs);

  // AVPlayerItem's time is NaN or negative before the item starts.
  const timeMs = nativeStatus.currentTime > 0 ? Math.round(nativeStatus.currentTime * 1000) : 0;
  const hasMoved = clipIndex !== state.position.clipIndex || timeMs !== state.position.timeMs;
  const status = deriveStatus(state, nativeStatus, hasMoved, nowMs);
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
