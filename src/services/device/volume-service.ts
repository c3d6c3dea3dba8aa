export interface VolumeService {
  /** Returns the media volume, from 0 to 1, or null while it is unknown. */
  getMediaVolume(): number | null;
  subscribe(listener: () => void): () => void;
}
