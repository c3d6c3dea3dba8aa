import { useSyncExternalStore } from 'react';

import { useServices } from '../services/services';
import { useSettings } from './use-settings';

/** True while the media volume is 0 or the voice is off in Settings. */
export function useIsMuted(): boolean {
  const { volume } = useServices();
  const [{ isVoiceEnabled }] = useSettings();
  const isVolumeZero = useSyncExternalStore(volume.subscribe, () => volume.getMediaVolume() === 0);
  return isVolumeZero || !isVoiceEnabled;
}
