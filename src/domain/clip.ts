import { VERSES, type Verse } from './poem-text/phrases';

/** 850 ms plus the silence at the edges of two verse clips is a pause of 1 s. */
export const SILENCE_DURATIONS_MS = [500, 850, 5000, 10_000] as const;

/** A `deciding` clip is the upper verse, cut at the end of its deciding syllables. */
export interface PoemClip {
  kind: Verse | 'deciding';
  poemNumber: number;
}

export interface SilenceClip {
  kind: 'silence';
  durationMs: (typeof SILENCE_DURATIONS_MS)[number];
}

export type Clip = PoemClip | SilenceClip;

/** Returns the file name of `clip` without its extension, such as `017-upper` or `silence-850`. */
export function getClipName(clip: Clip): string {
  if (clip.kind === 'silence') return `silence-${clip.durationMs}`;
  return `${String(clip.poemNumber).padStart(3, '0')}-${clip.kind}`;
}

export function getPoemClips(poemNumber: number): PoemClip[] {
  return VERSES.map((kind) => ({ kind, poemNumber }));
}
