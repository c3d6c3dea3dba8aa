export interface VolumeService {
  /** Returns the media volume, from 0 to 1. */
  getMediaVolume(): number;
  subscribe(listener: () => void): () => void;
}
