import { CLIP_ASSETS } from '../../assets/audio';
import { getClipName } from '../domain/clip';
import type { Clip } from '../domain/clip';

export function getClipAsset(clip: Clip): number {
  const asset = CLIP_ASSETS[getClipName(clip)];
  if (asset === undefined) {
    throw new RangeError(`clip must be a file in assets/audio, received ${getClipName(clip)}`);
  }
  return asset;
}
