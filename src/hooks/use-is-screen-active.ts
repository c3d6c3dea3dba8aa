import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** False while the app is in the background or another route covers the calling screen. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
