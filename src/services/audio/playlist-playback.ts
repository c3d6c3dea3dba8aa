import type { AudioPlaylist } from 'expo-audio';

import { getClipBoundariesMs } from '../../content/clip-timing';
import { getItemAt } from '../../domain/arrays';
import type { Clip } from '../../domain/clip';
import { hasPlaybackEnded, readClock, startClock, stopClock } from '../../domain/playback';
import type { Playback } from '../../domain/playback';
import { createChangeNotifier } from './change-notifier';
import { applyNativeStatus } from './playback-state';
import type { PlaybackState } from './playback-state';

/** Short enough to read the position at least twice during the shortest clip, of 300 ms. */
const POLL_INTERVAL_MS = 100;

/** `destroy` only unregisters the playlist; `release` frees its native player. */
export function releasePlaylist(playlist: AudioPlaylist): void {
  playlist.pause();
  playlist.destroy();
  playlist.release();
}

/**
 * Wraps `playlist`, which holds `clips`, as a paused playback, and releases it at the end. Without
 * `allowsNativeResume`, only `resume` ends a pause, although the system resumes after a call.
 */
export function createPlaylistPlayback(
  playlist: AudioPlaylist,
  clips: readonly Clip[],
  { allowsNativeResume }: { allowsNativeResume: boolean },
): Playback {
  let state: PlaybackState = {
    boundariesMs: getClipBoundariesMs(clips),
    status: 'paused',
    position: { clipIndex: 0, timeMs: 0 },
    clock: { elapsedMs: 0, runningSinceMs: null },
    lastProgressAtMs: performance.now(),
  };
  const notifier = createChangeNotifier();
  const pollTimer = setInterval(() => synchronizeState(), POLL_INTERVAL_MS);
  // An event may arrive late, so all its other fields are read again.
  const subscription = playlist.addListener('playlistStatusUpdate', ({ didJustFinish }) =>
    synchronizeState(didJustFinish),
  );

  function mustStayPaused({ status }: PlaybackState): boolean {
    return status === 'paused' && !allowsNativeResume;
  }

  function readState(didJustFinish = false): PlaybackState {
    if (hasPlaybackEnded(state.status)) return state;
    const native = playlist.currentStatus;
    const playing = native.playing && !mustStayPaused(state);
    return applyNativeStatus(state, { ...native, playing, didJustFinish }, performance.now());
  }

  function updateState(changes: Partial<PlaybackState>): void {
    const hadEnded = hasPlaybackEnded(state.status);
    state = { ...state, ...changes };
    if (!hadEnded && hasPlaybackEnded(state.status)) {
      clearInterval(pollTimer);
      subscription.remove();
      releasePlaylist(playlist);
    }
  }

  function notifyListeners(): void {
    notifier.notifyIfChanged(state.status, state.position.clipIndex);
  }

  function synchronizeState(didJustFinish = false): void {
    const wasPaused = state.status === 'paused';
    updateState(readState(didJustFinish));
    if (mustStayPaused(state) && (!wasPaused || playlist.playing)) playlist.pause();
    notifyListeners();
  }

  /** Listeners run last, because they may stop this playback and so release `playlist`. */
  function runCommand(command: () => void): void {
    updateState(readState());
    command();
    notifyListeners();
  }

  function pause(): void {
    updateState({ clock: stopClock(state.clock, performance.now()) });
    if (hasPlaybackEnded(state.status)) return;
    updateState({ status: 'paused' });
    playlist.pause();
  }

  function resume(): void {
    if (state.status === 'finished') {
      updateState({ clock: startClock(state.clock, performance.now()) });
    }
    if (state.status !== 'paused') return;
    updateState({ status: 'loading' });
    playlist.play();
  }

  function skipTo(clipIndex: number): void {
    const elapsedMs = getItemAt(state.boundariesMs.slice(0, -1), clipIndex);
    if (hasPlaybackEnded(state.status)) return;
    const isPaused = state.status === 'paused';
    updateState({
      status: isPaused ? 'paused' : 'loading',
      position: { clipIndex, timeMs: 0 },
      clock: { elapsedMs, runningSinceMs: null },
      lastProgressAtMs: performance.now(),
    });
    notifier.setSuspended(true);
    playlist.skipTo(clipIndex);
    notifier.setSuspended(false);
    // `skipTo` does not rewind the current track on every platform.
    if (playlist.currentTime > 0) void playlist.seekTo(0);
    if (!isPaused) playlist.play();
  }

  function stop(): void {
    pause();
    if (!hasPlaybackEnded(state.status)) updateState({ status: 'stopped' });
  }

  return {
    getStatus: () => readState().status,
    getPosition: () => readState().position,
    getElapsedMs: () => readClock(readState().clock, performance.now()),
    subscribe: notifier.subscribe,
    pause: () => runCommand(pause),
    resume: () => runCommand(resume),
    skipTo: (clipIndex) => runCommand(() => skipTo(clipIndex)),
    stop: () => runCommand(stop),
  };
}
