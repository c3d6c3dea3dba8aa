import { clamp } from '../../src/domain/numbers';
import { getItemAt } from '../../src/domain/arrays';

export const SAMPLE_RATE_HZ = 48_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const FRAME_MS = 5;
export const SAMPLES_PER_FRAME = FRAME_MS * SAMPLES_PER_MS;
export const COEFFICIENT_COUNT = 35;
/** The frequency warping of the synthesis filter. */
export const ALL_PASS_CONSTANT = 0.58;

/** The mel-cepstral coefficients of `FRAME_MS` of sound. Coefficient 0 is the gain in nepers. */
export type Frame = readonly number[];

export function clampToUnit(value: number): number {
  return clamp(value, 0, 1);
}

/** Rises along a half cosine from 0 at `progress` 0 to 1 at `progress` 1. */
export function computeSmoothStep(progress: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * clampToUnit(progress));
}

export function interpolateFrames(from: Frame, to: Frame, weight: number): Frame {
  return from.map((value, order) => value * (1 - weight) + getItemAt(to, order) * weight);
}

export function averageFrames(frames: readonly Frame[]): Frame {
  return getItemAt(frames, 0).map(
    (_, order) => frames.reduce((sum, frame) => sum + getItemAt(frame, order), 0) / frames.length,
  );
}

export function parseFloat32(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}
