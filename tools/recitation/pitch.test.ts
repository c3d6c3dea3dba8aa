import { computePitchHz } from './pitch';
import { buildTimeline } from './timeline';

test.each([
  ['the first mora is 7 semitones below the base pitch', 240, 178],
  ['the third mora is at the base pitch', 600, 267],
  ['the second phrase starts at the base pitch', 1760, 267],
])('%s', (_name, timeMs, expectedHz) => {
  expect(computePitchHz(buildTimeline(1, 'upper'), timeMs)).toBeCloseTo(expectedHz, -1);
});
