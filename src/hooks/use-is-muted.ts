import { useSyncExternalStore } from 'react';

import { useServices } from '../services/services';
import { useSettings } from './use-settings';

export function useIsVolumeZero(): boolean {
  const { volume } = useServices();
  return useSyncExternalStore(volume.subscribe, () => volume.getMediaVolume() === 0);
}

/** True while the media volume is 0 or the voice is off in Settings. */
export function useIsMuted(): boolean {
  const [{ isVoiceEnabled }] = useSettings();
  return useIsVolumeZero() || !isVoiceEnabled;
}
