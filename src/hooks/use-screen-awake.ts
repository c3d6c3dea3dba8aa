import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while the calling component is mounted. */
export function useScreenAwake(): void {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}

/** Applies `useScreenAwake` under a condition. */
export function ScreenAwake(): null {
  useScreenAwake();
  return null;
}
