import { useDeferredValue, type ReactNode } from 'react';

/** Mounts small decorative images after the board's first frame. */
export function SkyOrnaments({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
