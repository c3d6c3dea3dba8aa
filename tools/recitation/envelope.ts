import { getItemAt } from '../../src/domain/arrays';
import { SAMPLES_PER_MS, computeSmoothStep } from './signal';
import { getLastMora } from './timeline';
import type { Timeline } from './timeline';

const CONSONANT_FADE_IN_MS = 15;
const VOWEL_FADE_IN_MS = 40;
const FADE_OUT_MS = 1100;
const LAST_MORA_DECAY_DB = -4;
const CUT_FADE_MS = 20;

/** Fades the verse in, and lets its last mora decay to silence. */
export function applyEnvelope(samples: Float32Array, timeline: Timeline): Float32Array {
  const firstMora = getItemAt(timeline.moras, 0);
  const { startMs: decayStartMs, endMs } = getLastMora(timeline);
  const fadeInMs = firstMora.consonant ? CONSONANT_FADE_IN_MS : VOWEL_FADE_IN_MS;
  return samples.map((sample, index) => {
    const timeMs = index / SAMPLES_PER_MS;
    const decayProgress = Math.max(0, (timeMs - decayStartMs) / (endMs - decayStartMs));
    return (
      sample *
      computeSmoothStep((timeMs - firstMora.startMs) / fadeInMs) *
      computeSmoothStep((endMs - timeMs) / FADE_OUT_MS) *
      10 ** ((LAST_MORA_DECAY_DB * decayProgress) / 20)
    );
  });
}

/** Keeps the first `durationMs` of `samples`, ending with a fade that prevents a click. */
export function cutSamples(samples: Float32Array, durationMs: number): Float32Array {
  return samples.subarray(0, durationMs * SAMPLES_PER_MS).map((sample, index) => {
    const remainingMs = durationMs - index / SAMPLES_PER_MS;
    return sample * computeSmoothStep(remainingMs / CUT_FADE_MS);
  });
}
