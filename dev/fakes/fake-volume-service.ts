import type { VolumeService } from '../../src/services/device/volume-service';

export interface FakeVolumeService extends VolumeService {
  setMediaVolume(volume: number): void;
}

export function createFakeVolumeService(): FakeVolumeService {
  const listeners = new Set<() => void>();
  let mediaVolume = 1;
  return {
    getMediaVolume: () => mediaVolume,
    setMediaVolume(volume) {
      mediaVolume = volume;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
