import { createListenerSet } from '../../src/domain/listener-set';
import type { VolumeService } from '../../src/services/device/volume-service';

export interface FakeVolumeService extends VolumeService {
  setMediaVolume(volume: number): void;
}

export function createFakeVolumeService(): FakeVolumeService {
  const { subscribe, notifyListeners } = createListenerSet();
  let mediaVolume = 1;
  return {
    getMediaVolume: () => mediaVolume,
    setMediaVolume(volume) {
      mediaVolume = volume;
      notifyListeners();
    },
    subscribe,
  };
}
