import { applyEnvelope, cutSamples } from './envelope';
import { SAMPLES_PER_MS } from './signal';
import { buildTimeline } from './timeline';

const FULL_SCALE_SAMPLES = new Float32Array(7810 * SAMPLES_PER_MS).fill(1);

test('a verse is silent before its first mora and after its last', () => {
  const samples = applyEnvelope(FULL_SCALE_SAMPLES, buildTimeline(1, 'upper'));
  expect([100, 140, 7760].map((timeMs) => samples[timeMs * SAMPLES_PER_MS])).toEqual([0, 1, 0]);
});

test('a cut fades over its last 20 ms', () => {
  const samples = cutSamples(FULL_SCALE_SAMPLES, 300);
  const gains = [280, 290, 300].map((timeMs) => samples[timeMs * SAMPLES_PER_MS]);
  expect(gains).toEqual([1, 0.5, undefined]);
});
