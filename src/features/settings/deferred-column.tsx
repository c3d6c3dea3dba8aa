import { useDeferredValue, type ReactNode } from 'react';

import { useLayout } from '../../ui/layout/use-layout';

/** The `end` of `Columns`. On a phone it lies below the first viewport, and mounts a frame later. */
export function DeferredColumn({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, useLayout().isWide);
  return isMounted && children;
}
