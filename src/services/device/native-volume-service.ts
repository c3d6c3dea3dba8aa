import { AppState } from 'react-native';
import { addVolumeListener, getVolume, type VolumeResult } from 'react-native-volume-manager';

import type { VolumeService } from './volume-service';

export async function createNativeVolumeService(): Promise<VolumeService> {
  const listeners = new Set<() => void>();
  let mediaVolume = (await getVolume()).volume;

  // Android also reports the ring and alarm streams. iOS reports no `type`.
  function updateVolume({ volume, type = 'music' }: VolumeResult) {
    if (type !== 'music') return;
    mediaVolume = volume;
    listeners.forEach((listener) => listener());
  }

  addVolumeListener(updateVolume);
  // Neither platform reports a change that happens while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void getVolume().then(updateVolume);
  });

  return {
    getMediaVolume: () => mediaVolume,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
