import type { PlaybackStatus } from '../../domain/playback';

/** Implements `Playback.subscribe`. A change made while suspended is reported by a later call. */
export function createChangeNotifier() {
  const listeners = new Set<() => void>();
  let reported: { status: PlaybackStatus; clipIndex: number } | undefined;
  let isSuspended = false;

  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setSuspended(value: boolean): void {
      isSuspended = value;
    },
    notifyIfChanged(status: PlaybackStatus, clipIndex: number): void {
      if (isSuspended || (status === reported?.status && clipIndex === reported.clipIndex)) return;
      reported = { status, clipIndex };
      // A listener may subscribe or unsubscribe others, which changes the set.
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) listener();
      }
    },
  };
}
