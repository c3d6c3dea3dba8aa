import { computeSmoothStep } from './signal';
import type { Mora, Timeline } from './timeline';

const BASE_PITCH_HZ = 267;
const SEMITONES_PER_OCTAVE = 12;

/** Each glide starts `leadMs` before the boundary of the low mora. */
const LOW_MORA = { semitones: -7, leadMs: 40, fallMs: 100, riseMs: 140 };
const ONSET_GLIDE = { semitones: -1.5, durationMs: 120 };
const VIBRATO = {
  rateHz: 5,
  semitones: 0.45,
  lastMoraSemitones: 0.2,
  attackMs: 300,
  releaseMs: 80,
  driftRadians: 0.5,
  driftMsPerRadian: 230,
};
const FLUTTER = { ratesHz: [12.7, 7.1, 4.7], semitones: 0.03 };

function computePhase(rateHz: number, timeMs: number): number {
  return (2 * Math.PI * rateHz * timeMs) / 1000;
}

function computeLowMoraSemitones(mora: Mora, isFirst: boolean, timeMs: number): number {
  if (!mora.isLow) return 0;
  const { semitones, leadMs, fallMs, riseMs } = LOW_MORA;
  const elapsedMs = timeMs - mora.startMs;
  const offset = semitones * (1 - computeSmoothStep((timeMs - mora.endMs + leadMs) / riseMs));
  if (!isFirst) return offset * computeSmoothStep((elapsedMs + leadMs) / fallMs);
  const glideWeight = 1 - computeSmoothStep(elapsedMs / ONSET_GLIDE.durationMs);
  return offset + ONSET_GLIDE.semitones * glideWeight;
}

function computeVibratoSemitones(mora: Mora, isLast: boolean, timeMs: number): number {
  if (!mora.isHeld) return 0;
  const elapsedMs = timeMs - mora.vowelStartMs;
  const drift = VIBRATO.driftRadians * Math.sin(elapsedMs / VIBRATO.driftMsPerRadian);
  return (
    (isLast ? VIBRATO.lastMoraSemitones : VIBRATO.semitones) *
    computeSmoothStep(elapsedMs / VIBRATO.attackMs) *
    computeSmoothStep((mora.endMs - timeMs) / VIBRATO.releaseMs) *
    Math.sin(computePhase(VIBRATO.rateHz, elapsedMs) + drift)
  );
}

/** Depends on `timeMs` alone, so that shared prefixes stay identical. */
function computeFlutterSemitones(timeMs: number): number {
  const waves = FLUTTER.ratesHz.map((rateHz) => Math.sin(computePhase(rateHz, timeMs)));
  return FLUTTER.semitones * waves.reduce((sum, wave) => sum + wave);
}

export function computePitchHz({ moras }: Timeline, timeMs: number): number {
  const semitones = moras.reduce(
    (sum, mora, index) =>
      sum +
      computeLowMoraSemitones(mora, index === 0, timeMs) +
      computeVibratoSemitones(mora, index === moras.length - 1, timeMs),
    computeFlutterSemitones(timeMs),
  );
  return BASE_PITCH_HZ * 2 ** (semitones / SEMITONES_PER_OCTAVE);
}
