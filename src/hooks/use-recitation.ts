import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { PoemClip } from '../domain/clip';
import type { Playback } from '../domain/playback';
import { useServices } from '../services/services';

const subscribeToNothing = () => () => {};

/** Plays clips for one component. They stop when it unmounts or its screen loses focus. */
export function useRecitation() {
  const { audio } = useServices();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const status = useSyncExternalStore(playback?.subscribe ?? subscribeToNothing, () =>
    playback?.getStatus(),
  );

  const playClips = useCallback(
    (clips: readonly PoemClip[]) => setPlayback(audio.play(clips)),
    [audio],
  );
  const stopClips = useCallback(() => playback?.stop(), [playback]);
  // `useFocusEffect` sets state on mount, which would render the caller a second time.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', stopClips), [navigation, stopClips]);
  useEffect(() => stopClips, [stopClips]);

  return {
    playback,
    isPlaying: status === 'loading' || status === 'playing',
    hasFailed: status === 'failed',
    playClips,
    stopClips,
  };
}
