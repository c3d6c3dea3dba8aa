import { isVoiced } from './phonemes';
import { computePitchHz } from './pitch';
import { FRAME_MS, SAMPLES_PER_FRAME, SAMPLES_PER_MS, SAMPLE_RATE_HZ, clampToUnit } from './signal';
import { findMoraAt } from './timeline';
import type { Timeline } from './timeline';

const MAX_HARMONIC_HZ = 11_000;
const ROLL_OFF_WIDTH_HZ = 6000;
const HIGH_SHELF = { cornerHz: 1800, gain: 0.5 };
const VOICING_RAMP_MS = 10;
const ASPIRATION_GAIN = 0.13;
const NOISE_GENERATOR = { seed: 1, multiplier: 1_664_525, increment: 1_013_904_223 };

/** Returns a linear congruential generator of white noise with variance 1. */
function createNoiseSource(): () => number {
  let state = NOISE_GENERATOR.seed;
  return () => {
    state = (Math.imul(state, NOISE_GENERATOR.multiplier) + NOISE_GENERATOR.increment) >>> 0;
    return (state / 2 ** 32 - 0.5) * Math.sqrt(12);
  };
}

function computeHarmonicGain(frequencyHz: number): number {
  const ratio = frequencyHz / HIGH_SHELF.cornerHz;
  const squaredRatio = ratio * ratio;
  const shelfGain = HIGH_SHELF.gain + (1 - HIGH_SHELF.gain) / (1 + squaredRatio * squaredRatio);
  return shelfGain * Math.min(1, (MAX_HARMONIC_HZ - frequencyHz) / ROLL_OFF_WIDTH_HZ);
}

function sumHarmonics(pitchHz: number, phase: number): number {
  // The Chebyshev recurrence gives cos(harmonic * phase) from one call of Math.cos.
  const firstCosine = Math.cos(phase);
  let previousCosine = 1;
  let cosine = firstCosine;
  let sum = 0;
  for (let harmonic = 1; harmonic * pitchHz < MAX_HARMONIC_HZ; harmonic++) {
    sum += cosine * computeHarmonicGain(harmonic * pitchHz);
    const nextCosine = 2 * firstCosine * cosine - previousCosine;
    previousCosine = cosine;
    cosine = nextCosine;
  }
  return 2 * Math.sqrt(pitchHz / SAMPLE_RATE_HZ) * sum;
}

function isVoicedAt(timeline: Timeline, timeMs: number): boolean {
  const mora = findMoraAt(timeline, timeMs);
  if (!mora) return false;
  if (!mora.consonant || isVoiced(mora.consonant)) return true;
  // The ramp is centered on the start of the vowel, so that voicing does not begin late.
  return timeMs >= mora.vowelStartMs - VOICING_RAMP_MS / 2;
}

/** Generates the input of the synthesis filter: harmonics where voiced, and noise elsewhere. */
export function generateExcitation(timeline: Timeline): Float32Array {
  const excitation = new Float32Array(timeline.durationMs * SAMPLES_PER_MS);
  const generateNoise = createNoiseSource();
  let phase = 0;
  let voicing = 0;
  let previousNoise = 0;
  for (let timeMs = 0; timeMs < timeline.durationMs; timeMs += FRAME_MS) {
    const startHz = computePitchHz(timeline, timeMs);
    const endHz = computePitchHz(timeline, timeMs + FRAME_MS);
    const voicingStep =
      (isVoicedAt(timeline, timeMs) ? 1 : -1) / (VOICING_RAMP_MS * SAMPLES_PER_MS);
    for (let offset = 0; offset < SAMPLES_PER_FRAME; offset++) {
      const pitchHz = startHz + ((endHz - startHz) * offset) / SAMPLES_PER_FRAME;
      phase = (phase + (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ) % (2 * Math.PI);
      voicing = clampToUnit(voicing + voicingStep);
      const noise = generateNoise();
      const voicedSample = sumHarmonics(pitchHz, phase) + ASPIRATION_GAIN * (noise - previousNoise);
      previousNoise = noise;
      excitation[timeMs * SAMPLES_PER_MS + offset] =
        voicing * voicedSample + (1 - voicing) ** 2 * noise;
    }
  }
  return excitation;
}
