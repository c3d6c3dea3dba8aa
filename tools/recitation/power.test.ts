import { getItemAt } from '../../src/domain/arrays';
import { computePitchHz } from './pitch';
import { computeHarmonicPowerDb, levelPower } from './power';
import { FRAME_MS } from './signal';
import { buildTimeline } from './timeline';

test.each([
  ['a low a is leveled to 68 dB', 250, 68],
  ['a held a is leveled to 70 dB', 700, 70],
  ['an a after a held a dips to 58 dB', 1090, 58],
])('in ただありあけの, %s', (_name, timeMs, expectedDb) => {
  const timeline = buildTimeline(81, 'lower');
  const flatFrames = Array(timeline.durationMs / FRAME_MS).fill([3]);
  const frame = getItemAt(levelPower({ timeline, frames: flatFrames }).frames, timeMs / FRAME_MS);
  expect(computeHarmonicPowerDb(frame, computePitchHz(timeline, timeMs))).toBeCloseTo(expectedDb);
});
