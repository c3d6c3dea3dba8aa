import { useSyncExternalStore } from 'react';

import { useIsMuted } from '../../../hooks/use-is-muted';
import { useGameSelector } from './game-actor';

/** Returns why the user cannot hear the readings, or null if they can. */
export function useSilenceCause(): 'audioFailed' | 'muted' | null {
  const player = useGameSelector(({ context }) => context.player);
  const hasAudioFailed = useSyncExternalStore(player.subscribe, player.hasAudioFailed);
  const isMuted = useIsMuted();
  if (hasAudioFailed) return 'audioFailed';
  return isMuted ? 'muted' : null;
}
