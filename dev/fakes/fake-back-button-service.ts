import type { BackButtonService } from '../../src/services/device/back-button-service';

export function createFakeBackButtonService(): BackButtonService & { pressButton(): void } {
  const listeners = new Set<() => void>();
  return {
    interceptPresses(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressButton: () => [...listeners].at(-1)?.(),
  };
}
