import { getItemAt } from '../../src/domain/arrays';
import type { VerseFrames } from './frames';
import { computePitchHz } from './pitch';
import { ALL_PASS_CONSTANT, FRAME_MS, SAMPLE_RATE_HZ, clampToUnit } from './signal';
import type { Frame } from './signal';
import { findMoraAt } from './timeline';
import type { Timeline } from './timeline';

const DB_PER_NEPER = 8.686;
const MAX_MEASURED_HZ = 6000;
const VOWEL_POWERS_DB = { a: 70, o: 70, e: 69.5, i: 68, u: 68, N: 66 };
const LOW_MORA_GAIN_DB = -2;
const MAX_VOWEL_POWER_DB = 70;
const MAX_CONSONANT_POWER_DB = 67;
const VOWEL_ATTACK_MS = 25;
const VOWEL_RELEASE_MS = 35;
const REARTICULATION = { gainDb: -12, durationMs: 80 };

interface GainAnchor {
  timeMs: number;
  gainDb: number;
}

function computeLogMagnitude(frame: Frame, frequencyHz: number): number {
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const warpedAngle =
    angle +
    2 * Math.atan2(ALL_PASS_CONSTANT * Math.sin(angle), 1 - ALL_PASS_CONSTANT * Math.cos(angle));
  // The Chebyshev recurrence gives cos(order * warpedAngle) from one call of Math.cos.
  const firstCosine = Math.cos(warpedAngle);
  let previousCosine = firstCosine;
  let cosine = 1;
  let logMagnitude = 0;
  for (const coefficient of frame) {
    logMagnitude += coefficient * cosine;
    const nextCosine = 2 * firstCosine * cosine - previousCosine;
    previousCosine = cosine;
    cosine = nextCosine;
  }
  return logMagnitude;
}

export function computeHarmonicPowerDb(frame: Frame, pitchHz: number): number {
  let power = 0;
  for (let frequencyHz = pitchHz; frequencyHz < MAX_MEASURED_HZ; frequencyHz += pitchHz) {
    power += Math.exp(2 * computeLogMagnitude(frame, frequencyHz));
  }
  return 10 * Math.log10((power * 2 * pitchHz) / SAMPLE_RATE_HZ);
}

/** Returns the gain that brings each frame in the steady part of a vowel to its target power. */
function listGainAnchors(timeline: Timeline, powersDb: readonly number[]): GainAnchor[] {
  return powersDb.flatMap((powerDb, frameIndex) => {
    const timeMs = frameIndex * FRAME_MS;
    const mora = findMoraAt(timeline, timeMs);
    if (!mora || timeMs < mora.vowelStartMs + VOWEL_ATTACK_MS) return [];
    if (timeMs >= mora.endMs - VOWEL_RELEASE_MS) return [];
    const targetDb = VOWEL_POWERS_DB[mora.vowel] + (mora.isLow ? LOW_MORA_GAIN_DB : 0);
    return [{ timeMs, gainDb: targetDb - powerDb }];
  });
}

function interpolateGainDb(anchors: readonly GainAnchor[], timeMs: number): number {
  const nextIndex = anchors.findIndex((anchor) => anchor.timeMs > timeMs);
  const rightIndex = nextIndex === -1 ? anchors.length - 1 : Math.max(1, nextIndex);
  const left = getItemAt(anchors, rightIndex - 1);
  const right = getItemAt(anchors, rightIndex);
  const weight = clampToUnit((timeMs - left.timeMs) / (right.timeMs - left.timeMs));
  return left.gainDb + (right.gainDb - left.gainDb) * weight;
}

function getMaxPowerDb(timeline: Timeline, timeMs: number): number {
  const mora = findMoraAt(timeline, timeMs);
  return mora && timeMs >= mora.vowelStartMs ? MAX_VOWEL_POWER_DB : MAX_CONSONANT_POWER_DB;
}

/** A vowel after the same held vowel (ただ|ありあけの) is inaudible without a dip in power. */
function computeRearticulationGainDb(timeline: Timeline, timeMs: number): number {
  const mora = findMoraAt(timeline, timeMs);
  if (!mora || mora.consonant) return 0;
  const previousMora = timeline.moras[timeline.moras.indexOf(mora) - 1];
  if (!previousMora?.isHeld || previousMora.vowel !== mora.vowel) return 0;
  const progress = clampToUnit((timeMs - mora.startMs) / REARTICULATION.durationMs);
  return REARTICULATION.gainDb * Math.sin(Math.PI * progress) ** 2;
}

/** Gives each vowel a steady power, and keeps the consonants below it. */
export function levelPower({ timeline, frames }: VerseFrames): VerseFrames {
  const powersDb = frames.map((frame, frameIndex) =>
    computeHarmonicPowerDb(frame, computePitchHz(timeline, frameIndex * FRAME_MS)),
  );
  const anchors = listGainAnchors(timeline, powersDb);
  const leveledFrames = frames.map((frame, frameIndex) => {
    const timeMs = frameIndex * FRAME_MS;
    const headroomDb = getMaxPowerDb(timeline, timeMs) - getItemAt(powersDb, frameIndex);
    const gainDb =
      Math.min(interpolateGainDb(anchors, timeMs), headroomDb) +
      computeRearticulationGainDb(timeline, timeMs);
    return frame.with(0, getItemAt(frame, 0) + gainDb / DB_PER_NEPER);
  });
  return { timeline, frames: leveledFrames };
}
