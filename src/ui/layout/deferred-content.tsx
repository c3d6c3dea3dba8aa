import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Pass false where `children` are visible in the first frame. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** Mounts `children` after the first frame: hidden or offscreen content, and faint decoration. */
export function DeferredContent({ isDeferred = true, children }: DeferredContentProps) {
  return useDeferredValue(true, !isDeferred) ? children : null;
}
