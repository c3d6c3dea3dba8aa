import { getItemAt } from '../../src/domain/arrays';
import type { VerseFrames } from './frames';
import { FRAME_MS, averageFrames, computeSmoothStep, interpolateFrames } from './signal';
import type { Timeline } from './timeline';

const CROSSFADE_MS = 30;

/** Counts the opening moras that sound the same. Only the upper verses of the hundred share any. */
export function countSharedMoras(first: Timeline, second: Timeline): number {
  const maxCount = Math.min(first.decidingLength, second.decidingLength);
  const differenceIndex = first.moras.slice(0, maxCount).findIndex((mora, index) => {
    const other = getItemAt(second.moras, index);
    return mora.consonant !== other.consonant || mora.vowel !== other.vowel;
  });
  return differenceIndex === -1 ? maxCount : differenceIndex;
}

/**
 * Replaces each opening mora of `verse` with its mean over the `allVerses` that share it, so that
 * coarticulation does not reveal the poem before its deciding syllable.
 */
export function mergeSharedPrefix(
  verse: VerseFrames,
  allVerses: readonly VerseFrames[],
): VerseFrames {
  const { timeline } = verse;
  const decidingMoras = timeline.moras.slice(0, timeline.decidingLength);
  const groups = decidingMoras.map((_, moraIndex) =>
    allVerses.filter((other) => countSharedMoras(timeline, other.timeline) > moraIndex),
  );
  const averageGroup = (moraIndex: number, frameIndex: number) =>
    averageFrames(getItemAt(groups, moraIndex).map(({ frames }) => getItemAt(frames, frameIndex)));

  const frames = verse.frames.map((frame, frameIndex) => {
    const timeMs = frameIndex * FRAME_MS;
    const moraIndex = decidingMoras.findIndex((mora) => timeMs < mora.endMs);
    if (moraIndex === -1) return frame;
    const meanFrame = averageGroup(moraIndex, frameIndex);
    if (moraIndex === 0) return meanFrame;
    const elapsedMs = timeMs - getItemAt(decidingMoras, moraIndex).startMs;
    const weight = computeSmoothStep(elapsedMs / CROSSFADE_MS);
    return interpolateFrames(averageGroup(moraIndex - 1, frameIndex), meanFrame, weight);
  });
  return { timeline, frames };
}
