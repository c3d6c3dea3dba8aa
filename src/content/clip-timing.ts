import timingJson from '../../assets/audio/timing.json';
import type { Clip, PoemClip } from '../domain/clip';
import { PHRASE_INDEXES, type Verse } from '../domain/poem-text/phrases';
import { countStartedMoras, findPhraseIndex, poemTimingSchema } from '../domain/recitation-timing';
import type { PoemTiming, VerseTiming } from '../domain/recitation-timing';
import { getPoem } from './poems';

const RAW_TIMINGS: Record<number, unknown> = timingJson;
const validatedTimings: Record<number, PoemTiming> = {};

/** Validates each poem on first use, so that start-up validates none. */
function getPoemTiming(poemNumber: number): PoemTiming {
  if (!(poemNumber in RAW_TIMINGS)) {
    throw new RangeError(`poemNumber must be between 0 and 100, received ${poemNumber}`);
  }
  validatedTimings[poemNumber] ??= poemTimingSchema.parse(RAW_TIMINGS[poemNumber]);
  return validatedTimings[poemNumber];
}

function getVerse(clip: PoemClip): Verse {
  return clip.kind === 'deciding' ? 'upper' : clip.kind;
}

function getVerseTiming(clip: PoemClip): VerseTiming {
  return getPoemTiming(clip.poemNumber)[getVerse(clip)];
}

/**
 * Returns the time in the `upper` or `deciding` clip at which the first `moraCount` moras have
 * been heard. Competition rules pass a `moraCount` below the poem's `decidingLength`.
 */
export function getDecidingTimeMs(
  poemNumber: number,
  moraCount = getPoem(poemNumber).decidingLength,
): number {
  const { decidingTimesMs } = getPoemTiming(poemNumber);
  const timeMs = decidingTimesMs[moraCount - 1];
  if (timeMs === undefined) {
    throw new RangeError(
      `moraCount must be between 1 and ${decidingTimesMs.length}, received ${moraCount}`,
    );
  }
  return timeMs;
}

export function getClipDurationMs(clip: Clip): number {
  if (clip.kind === 'silence') return clip.durationMs;
  if (clip.kind === 'deciding') return getDecidingTimeMs(clip.poemNumber);
  return getVerseTiming(clip).durationMs;
}

/** Returns the start time of each of `clips` played in order, followed by their total duration. */
export function getClipBoundariesMs(clips: readonly Clip[]): number[] {
  let endMs = 0;
  return [0, ...clips.map((clip) => (endMs += getClipDurationMs(clip)))];
}

/** Returns the index in the poem, 0 to 4, of the phrase that is read at `timeMs` of `clip`. */
export function getPhraseIndex(clip: PoemClip, timeMs: number): number {
  const clipTimeMs = Math.min(timeMs, getClipDurationMs(clip));
  return PHRASE_INDEXES[getVerse(clip)][0] + findPhraseIndex(getVerseTiming(clip), clipTimeMs);
}

/** Counts the moras of `clip` that have begun at `timeMs`. A lower verse counts from 0 again. */
export function getStartedMoraCount(clip: PoemClip, timeMs: number): number {
  return countStartedMoras(getVerseTiming(clip), Math.min(timeMs, getClipDurationMs(clip)));
}
