/** 850 ms plus the silence at the edges of two verse clips is a pause of 1 s. */
export const SILENCE_DURATIONS_MS = [500, 850, 5000, 10_000] as const;

/** A `deciding` clip is the upper verse, cut at the end of its deciding syllables. */
export interface PoemClip {
  kind: 'upper' | 'lower' | 'deciding';
  poemNumber: number;
}

export interface SilenceClip {
  kind: 'silence';
  durationMs: (typeof SILENCE_DURATIONS_MS)[number];
}

export type Clip = PoemClip | SilenceClip;
