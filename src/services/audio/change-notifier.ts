import { createListenerSet } from '../../domain/listener-set';
import type { PlaybackStatus } from '../../domain/playback';

/** Implements `Playback.subscribe`. */
export function createChangeNotifier() {
  const { subscribe, notifyListeners } = createListenerSet();
  let reportedState: { status: PlaybackStatus; clipIndex: number } | undefined;

  return {
    subscribe,
    notifyIfChanged(status: PlaybackStatus, clipIndex: number): void {
      if (status === reportedState?.status && clipIndex === reportedState.clipIndex) return;
      reportedState = { status, clipIndex };
      notifyListeners();
    },
  };
}
