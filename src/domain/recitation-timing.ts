import { z } from 'zod';

/** Milliseconds from the start of the clip. */
const timeMsSchema = z.int().nonnegative();

const verseTimingSchema = z.object({
  durationMs: timeMsSchema,
  firstMoraStartMs: timeMsSchema,
  /** One array for each phrase, with one time for each mora of its spoken reading. */
  moraEndTimesMs: z.array(z.array(timeMsSchema).nonempty()).nonempty(),
});

export const poemTimingSchema = z.object({
  upper: verseTimingSchema,
  lower: verseTimingSchema,
  /** Item `n - 1` is the time at which the first `n` moras have been heard. */
  decidingTimesMs: z.array(timeMsSchema),
});

export type VerseTiming = z.infer<typeof verseTimingSchema>;
export type PoemTiming = z.infer<typeof poemTimingSchema>;

/** Returns the index within the verse. Edge silence belongs to the first or the last phrase. */
export function findPhraseIndex(timing: VerseTiming, timeMs: number): number {
  const phraseIndex = timing.moraEndTimesMs.findIndex((endTimesMs) =>
    endTimesMs.some((endMs) => timeMs < endMs),
  );
  return phraseIndex === -1 ? timing.moraEndTimesMs.length - 1 : phraseIndex;
}

/** Counts the moras of the verse that start before `timeMs`. */
export function countStartedMoras(timing: VerseTiming, timeMs: number): number {
  const startTimesMs = [timing.firstMoraStartMs, ...timing.moraEndTimesMs.flat().slice(0, -1)];
  return startTimesMs.filter((startMs) => startMs < timeMs).length;
}
