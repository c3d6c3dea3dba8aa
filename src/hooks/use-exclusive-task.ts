import { useCallback, useRef } from 'react';

/** Returns a function that runs `task`, unless an earlier task is still running. */
export function useExclusiveTask() {
  const isRunning = useRef(false);
  return useCallback((task: () => Promise<void>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  }, []);
}
