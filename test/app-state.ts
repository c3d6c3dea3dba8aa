import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** React Native's Jest preset provides an `AppState` that never emits. */
export function installAppState(): void {
  listeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(() => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  });
}
