import { useMemo, useSyncExternalStore } from 'react';

import { getPhraseIndex } from '../content/clip-timing';
import type { Clip } from '../domain/clip';
import { hasPlaybackEnded, type Playback, type PlaybackPosition } from '../domain/playback';

const POLL_INTERVAL_MS = 100;

/** Caches the position of `playback`, because `getPosition` would block a render on Android. */
function createPositionStore(playback: Playback | null) {
  let position: PlaybackPosition | null = null;

  function subscribe(listener: () => void) {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    function pollPosition() {
      position =
        playback && !hasPlaybackEnded(playback.getStatus()) ? playback.getPosition() : null;
      listener();
      clearTimeout(pollTimer);
      if (playback?.getStatus() !== 'playing') return;
      pollTimer = setTimeout(pollPosition, POLL_INTERVAL_MS);
    }
    pollPosition();
    const unsubscribe = playback?.subscribe(pollPosition);
    return () => {
      clearTimeout(pollTimer);
      unsubscribe?.();
    };
  }

  return { subscribe, getCachedPosition: () => position };
}

function findPhraseIndex(position: PlaybackPosition | null, clips: readonly Clip[]): number | null {
  if (!position) return null;
  const clip = clips[position.clipIndex];
  return clip && clip.kind !== 'silence' ? getPhraseIndex(clip, position.timeMs) : null;
}

/**
 * Returns the index in the poem, 0 to 4, of the phrase that `playback` of `clips` has reached, or
 * null during a silence and after the end. The caller renders again only when the index changes.
 */
export function useActivePhraseIndex(
  playback: Playback | null,
  clips: readonly Clip[],
): number | null {
  const { subscribe, getCachedPosition } = useMemo(() => createPositionStore(playback), [playback]);
  return useSyncExternalStore(subscribe, () => findPhraseIndex(getCachedPosition(), clips));
}
