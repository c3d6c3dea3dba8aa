import type { AudioPlaylist } from 'expo-audio';

import { getClipBoundariesMs } from '../../content/clip-timing';
import type { Clip } from '../../domain/clip';
import { hasPlaybackEnded } from '../../domain/playback';
import type { Playback } from '../../domain/playback';
import { INITIAL_CLOCK_STATE, readClock, startClock, stopClock } from '../../domain/stopwatch';
import { createChangeNotifier } from './change-notifier';
import { applyNativeStatus } from './playback-state';
import type { PlaybackState } from './playback-state';

/** Short enough to read the position at least twice during the shortest clip, of 300 ms. */
const POLL_INTERVAL_MS = 100;
/** A shorter pause may be only the transition between two tracks. */
const MIN_IDLE_DURATION_MS = 1000;

/** `destroy` only unregisters the playlist; `release` frees its native player. */
export function releasePlaylist(playlist: AudioPlaylist): void {
  playlist.pause();
  playlist.destroy();
  playlist.release();
}

interface PlaylistPlaybackOptions {
  /** If false, only `resume` ends a pause, although the system resumes after a call. */
  allowsNativeResume: boolean;
  /** Calls `startPlaylist` once the audio session is ready. */
  scheduleStart: (startPlaylist: () => void) => void;
}

export interface PlaylistPlayback extends Playback {
  /** Updates the status from the native player, after timers and events may have been lost. */
  synchronizeState: () => void;
}

/** Wraps `playlist`, which holds `clips`, as a paused playback, and releases it at the end. */
export function createPlaylistPlayback(
  playlist: AudioPlaylist,
  clips: readonly Clip[],
  { allowsNativeResume, scheduleStart }: PlaylistPlaybackOptions,
): PlaylistPlayback {
  let state: PlaybackState = {
    boundariesMs: getClipBoundariesMs(clips),
    status: 'paused',
    position: { clipIndex: 0, timeMs: 0 },
    clock: INITIAL_CLOCK_STATE,
    lastProgressAtMs: performance.now(),
  };
  let pausedAtMs = performance.now();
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
    const nativeStatus = playlist.currentStatus;
    const playing = nativeStatus.playing && !mustStayPaused(state);
    return applyNativeStatus(state, { ...nativeStatus, playing, didJustFinish }, performance.now());
  }

  function updateState(changes: Partial<PlaybackState>): void {
    const hadEnded = hasPlaybackEnded(state.status);
    if (changes.status === 'paused' && state.status !== 'paused') pausedAtMs = performance.now();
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

  /** Bluetooth speakers drop the first sound after idle time. */
  function rewindToLastSilence(): void {
    const startedClips = clips.slice(0, state.position.clipIndex + 1);
    const silenceIndex = startedClips.findLastIndex(({ kind }) => kind === 'silence');
    const wasIdle = performance.now() - pausedAtMs >= MIN_IDLE_DURATION_MS;
    if (wasIdle && silenceIndex >= 0) playlist.skipTo(silenceIndex);
  }

  function synchronizeState(didJustFinish = false): void {
    const wasPaused = state.status === 'paused';
    updateState(readState(didJustFinish));
    if (mustStayPaused(state) && (!wasPaused || playlist.playing)) playlist.pause();
    const hasResumedNatively = wasPaused && state.status === 'playing';
    if (hasResumedNatively) rewindToLastSilence();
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
    scheduleStart(() => {
      if (state.status === 'loading') playlist.play();
    });
  }

  function stop(): void {
    pause();
    if (!hasPlaybackEnded(state.status)) updateState({ status: 'stopped' });
  }

  return {
    getStatus: () => state.status,
    getPosition: () => readState().position,
    getElapsedMs: () => readClock(readState().clock, performance.now()),
    subscribe: notifier.subscribe,
    pause: () => runCommand(pause),
    resume: () => runCommand(resume),
    stop: () => runCommand(stop),
    synchronizeState,
  };
}
