import { useScreenAwake } from '../../../hooks/use-screen-awake';
import { useIsGameActive } from './game-actor';

function WakeLock() {
  useScreenAwake();
  return null;
}

/** Keeps the display on, except while the game is paused or over. */
export function GameWakeLock() {
  return useIsGameActive() && <WakeLock />;
}
