import { router } from 'expo-router';

/** Without `autoplay`, the play screen opens paused. */
export const AUTOPLAY_HREF = '/reciter/play?autoplay=true';

export function playReading(): void {
  router.navigate(AUTOPLAY_HREF);
}

export function openReadList(): void {
  router.navigate('/reciter/read-list');
}
