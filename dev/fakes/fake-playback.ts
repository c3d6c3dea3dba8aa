import { getClipBoundariesMs } from '../../src/content/clip-timing';
import { getItemAt } from '../../src/domain/arrays';
import type { Clip } from '../../src/domain/clip';
import { hasPlaybackEnded } from '../../src/domain/playback';
import type { Playback, PlaybackPosition, PlaybackStatus } from '../../src/domain/playback';
import { INITIAL_CLOCK_STATE, readClock, startClock, stopClock } from '../../src/domain/stopwatch';
import { createChangeNotifier } from '../../src/services/audio/change-notifier';

/** The state that all playbacks of one fake service share. */
export interface FakeAudioDevice {
  startedClips: Clip[];
  failsToLoad: boolean;
  loadDelayMs: number;
  suppressesEvents: boolean;
}

export interface FakePlayback extends Playback {
  /** Schedules the next change, and reports any change that listeners have not seen. */
  publishState: () => void;
}

/** Creates a paused playback whose state is a function of `Date.now()`. */
export function createFakePlayback(clips: readonly Clip[], device: FakeAudioDevice): FakePlayback {
  const boundariesMs = getClipBoundariesMs(clips);
  const startTimesMs = boundariesMs.slice(0, -1);
  const totalMs = getItemAt(boundariesMs, clips.length);
  const loadedAtMs = Date.now() + device.loadDelayMs;
  const notifier = createChangeNotifier();
  let status: PlaybackStatus = 'paused';
  let clock = INITIAL_CLOCK_STATE;
  let nextUnstartedIndex = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function computePosition(): PlaybackPosition {
    const elapsedMs = Math.min(totalMs, readClock(clock, Date.now()));
    const clipIndex = startTimesMs.findLastIndex((startMs) => startMs <= elapsedMs);
    return { clipIndex, timeMs: elapsedMs - getItemAt(startTimesMs, clipIndex) };
  }

  function advanceState(): void {
    if (status !== 'playing') return;
    const endIndex = computePosition().clipIndex + 1;
    device.startedClips.push(...clips.slice(nextUnstartedIndex, endIndex));
    nextUnstartedIndex = endIndex;
    if (readClock(clock, Date.now()) >= totalMs) status = 'finished';
  }

  function completeLoading(): void {
    status = device.failsToLoad ? 'failed' : 'playing';
    if (status === 'playing') clock = startClock(clock, Date.now());
    publishState();
  }

  function publishState(): void {
    advanceState();
    clearTimeout(timer);
    const { clipIndex } = computePosition();
    if (status === 'loading') {
      timer = setTimeout(completeLoading, Math.max(0, loadedAtMs - Date.now()));
    }
    if (status === 'playing') {
      const clipEndMs = getItemAt(boundariesMs, clipIndex + 1);
      timer = setTimeout(publishState, clipEndMs - readClock(clock, Date.now()));
    }
    if (!device.suppressesEvents) notifier.notifyIfChanged(status, clipIndex);
  }

  function haltPlayback(nextStatus: 'paused' | 'stopped'): void {
    advanceState();
    clock = stopClock(clock, Date.now());
    if (!hasPlaybackEnded(status)) status = nextStatus;
    publishState();
  }

  return {
    getStatus() {
      advanceState();
      return status;
    },
    getPosition: computePosition,
    getElapsedMs: () => readClock(clock, Date.now()),
    subscribe: notifier.subscribe,
    pause: () => haltPlayback('paused'),
    resume() {
      if (status === 'finished') clock = startClock(clock, Date.now());
      if (status === 'paused') status = 'loading';
      publishState();
    },
    stop: () => haltPlayback('stopped'),
    publishState,
  };
}
