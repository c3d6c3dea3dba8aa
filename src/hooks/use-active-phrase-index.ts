import { useCallback, useSyncExternalStore } from 'react';

import { getPhraseIndex } from '../content/clip-timing';
import type { Clip } from '../domain/clip';
import { hasPlaybackEnded, type Playback } from '../domain/playback';

const POLL_INTERVAL_MS = 100;

function readPhraseIndex(playback: Playback | null, clips: readonly Clip[]): number | null {
  if (!playback || hasPlaybackEnded(playback.getStatus())) return null;
  const { clipIndex, timeMs } = playback.getPosition();
  const clip = clips[clipIndex];
  return clip && clip.kind !== 'silence' ? getPhraseIndex(clip, timeMs) : null;
}

/**
 * Returns the index in the poem, 0 to 4, of the phrase that `playback` of `clips` has reached, or
 * null during a silence and after the end. The caller renders again only when the index changes.
 */
export function useActivePhraseIndex(
  playback: Playback | null,
  clips: readonly Clip[],
): number | null {
  const subscribe = useCallback(
    (refresh: () => void) => {
      let pollTimer: ReturnType<typeof setTimeout> | undefined;
      function refreshAndSchedule() {
        refresh();
        clearTimeout(pollTimer);
        if (playback?.getStatus() !== 'playing') return;
        pollTimer = setTimeout(refreshAndSchedule, POLL_INTERVAL_MS);
      }
      refreshAndSchedule();
      const unsubscribe = playback?.subscribe(refreshAndSchedule);
      return () => {
        clearTimeout(pollTimer);
        unsubscribe?.();
      };
    },
    [playback],
  );

  return useSyncExternalStore(subscribe, () => readPhraseIndex(playback, clips));
}
