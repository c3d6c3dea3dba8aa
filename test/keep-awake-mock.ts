import { useEffect } from 'react';

let activeLockCount = 0;

/** Replaces the hook of expo-keep-awake. */
export function useKeepAwake(): void {
  useEffect(() => {
    activeLockCount += 1;
    return () => {
      activeLockCount -= 1;
    };
  }, []);
}

export function isScreenKeptAwake(): boolean {
  return activeLockCount > 0;
}
