import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from './subscribe-to-app-state';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** False while the app is in the background or another route covers the calling screen. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
