import { AppState, Platform } from 'react-native';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';

import { createListenerSet } from '../../domain/listener-set';
import type { VolumeService } from './volume-service';

/** On iOS, `getVolume` reads an off-screen slider, which is also 0 until the system populates it. */
async function readMediaVolume(): Promise<number | null> {
  const { volume } = await getVolume();
  return Platform.OS === 'ios' && volume === 0 ? null : volume;
}

export async function createNativeVolumeService(): Promise<VolumeService> {
  const { subscribe, notifyListeners } = createListenerSet();
  let mediaVolume = await readMediaVolume();
  let isVolumeStale = false;

  function setMediaVolume(volume: number | null): void {
    mediaVolume = volume;
    notifyListeners();
  }

  // Android also reports the ring and alarm streams. iOS reports no `type`.
  addVolumeListener(({ volume, type = 'music' }) => {
    if (type === 'music') setMediaVolume(volume);
  });
  // Neither platform reports a change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') isVolumeStale = true;
    if (appState !== 'active' || !isVolumeStale) return;
    isVolumeStale = false;
    void readMediaVolume().then(setMediaVolume);
  });

  return { getMediaVolume: () => mediaVolume, subscribe };
}
