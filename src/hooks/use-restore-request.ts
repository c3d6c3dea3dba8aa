import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

// A restore prompts for sign-in on iOS. A route parameter would let any outside link start one.
let isRestoreRequested = false;

/** Opens Unlock, which restores at once. Call it only on a tap. */
export function requestRestore(): void {
  isRestoreRequested = true;
  router.navigate('/unlock');
}

/** Calls `onRequest` when `requestRestore` has opened the calling screen. */
export function useRestoreRequest(onRequest: () => void): void {
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (isRestoreRequested) handleRequest();
    return () => {
      isRestoreRequested = false;
    };
  }, []);
}
