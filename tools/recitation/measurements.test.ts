import { compareSharedPrefixes, measureOnsetErrorMs } from './measurements';
import { SAMPLES_PER_MS } from './signal';
import { buildTimeline } from './timeline';

function createStep(onsetMs: number): Float32Array {
  return new Float32Array(1000 * SAMPLES_PER_MS).fill(1, onsetMs * SAMPLES_PER_MS);
}

test.each([-30, 0, 30])('finds an onset %d ms from its label to within 5 ms', (errorMs) => {
  const verse = { timeline: buildTimeline(1, 'upper'), samples: createStep(600 + errorMs) };
  expect(measureOnsetErrorMs(verse, 600)).toBeCloseTo(errorMs, -1);
});

test.each([
  [499, false],
  [500, true],
])('with a difference from %d ms on, the identity of あき is %s', (differenceMs, isIdentical) => {
  const comparisons = compareSharedPrefixes([
    { timeline: buildTimeline(1, 'upper'), samples: createStep(1000) },
    { timeline: buildTimeline(79, 'upper'), samples: createStep(differenceMs) },
  ]);
  expect(comparisons).toEqual([isIdentical]);
});
