import { createRange, getItemAt } from '../../src/domain/arrays';
import { ORAL_VOWELS } from './phonemes';
import type { Phoneme, Vowel } from './phonemes';
import { FRAME_MS, averageFrames, computeSmoothStep, interpolateFrames } from './signal';
import type { Frame } from './signal';
import { listSpokenPhones } from './spectrum';
import { findMoraAt, listPhones } from './timeline';
import type { Phone, Timeline } from './timeline';

/** The share of a phone, at each of its ends, that is not stretched. */
const EDGE_RATIO = 0.4;
const GRADUAL_ONSET_PHONEMES: Phoneme[] = [...ORAL_VOWELS, 's', 'sh', 'h', 'f', 'm', 'n'];
const COARTICULATED_CONSONANTS: (Phoneme | null)[] = ['m', 'n', 'y'];
const MEAN_VOWEL_WEIGHT = 0.7;
const BLEND_MARGIN_MS = 30;
const BLEND_RAMP_MS = 150;

export interface VerseFrames {
  timeline: Timeline;
  frames: readonly Frame[];
}

type MeanVowels = ReadonlyMap<Vowel, Frame>;

/** Returns, for each of `targetCount` frames, its fractional index among `sourceCount` frames. */
export function computeSourcePositions(sourceCount: number, targetCount: number): number[] {
  const edgeCount = Math.floor(sourceCount * EDGE_RATIO);
  const centerRate = (sourceCount - 2 * edgeCount) / (targetCount - 2 * edgeCount);
  return createRange(targetCount).map((index) => {
    if (index < edgeCount) return index;
    if (index >= targetCount - edgeCount) return sourceCount - (targetCount - index);
    return edgeCount + (index - edgeCount) * centerRate;
  });
}

/** The first phone of an utterance starts with near-silent frames, unless its onset is abrupt. */
function countSilentFrames(phone: Phone, phoneIndex: number): number {
  if (phoneIndex !== 1 || !GRADUAL_ONSET_PHONEMES.includes(phone.phoneme)) return 0;
  return Math.floor((phone.durationMs / FRAME_MS) * EDGE_RATIO);
}

/** Stretches the center of each phone of `spectrum` to its duration in `timeline`. */
export function stretchFrames(timeline: Timeline, spectrum: readonly Frame[]): VerseFrames {
  const spokenPhones = listSpokenPhones(timeline);
  let endIndex = 0;
  const frames = listPhones(timeline.moras).flatMap((phone, phoneIndex) => {
    const spokenPhone = getItemAt(spokenPhones, phoneIndex);
    const startIndex = endIndex + countSilentFrames(spokenPhone, phoneIndex);
    endIndex += spokenPhone.durationMs / FRAME_MS;
    const positions = computeSourcePositions(endIndex - startIndex, phone.durationMs / FRAME_MS);
    return positions.map((position) => {
      const index = startIndex + Math.floor(position);
      const nextFrame = getItemAt(spectrum, index + 1);
      return interpolateFrames(getItemAt(spectrum, index), nextFrame, position % 1);
    });
  });
  return { timeline, frames };
}

function listVowelCenters({ timeline, frames }: VerseFrames, vowel: Vowel): Frame[] {
  return timeline.moras
    .filter((mora) => mora.vowel === vowel && !mora.isLow)
    .filter((mora) => !COARTICULATED_CONSONANTS.includes(mora.consonant))
    .map((mora) => getItemAt(frames, Math.floor((mora.vowelStartMs + mora.endMs) / 2 / FRAME_MS)));
}

export function computeMeanVowels(verses: readonly VerseFrames[]): MeanVowels {
  return new Map(
    ORAL_VOWELS.map((vowel) => [
      vowel,
      averageFrames(verses.flatMap((verse) => listVowelCenters(verse, vowel))),
    ]),
  );
}

/** Moves each held vowel toward its mean, which removes the coarticulation of its neighbors. */
export function blendHeldVowels(verse: VerseFrames, meanVowels: MeanVowels): VerseFrames {
  const frames = verse.frames.map((frame, frameIndex) => {
    const timeMs = frameIndex * FRAME_MS;
    const mora = findMoraAt(verse.timeline, timeMs);
    const meanVowel = mora && meanVowels.get(mora.vowel);
    if (!meanVowel || !mora.isHeld) return frame;
    const weight =
      MEAN_VOWEL_WEIGHT *
      computeSmoothStep((timeMs - mora.vowelStartMs - BLEND_MARGIN_MS) / BLEND_RAMP_MS) *
      computeSmoothStep((mora.endMs - BLEND_MARGIN_MS - timeMs) / BLEND_RAMP_MS);
    const gain = getItemAt(frame, 0);
    return interpolateFrames(frame, meanVowel, weight).with(0, gain);
  });
  return { ...verse, frames };
}
