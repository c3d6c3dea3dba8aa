import { blendHeldVowels, computeSourcePositions, stretchFrames } from './frames';
import { buildTimeline } from './timeline';

const TIMELINE = buildTimeline(1, 'upper');
const FRAMES = Array(1562).fill([0, 0]);

test('only the center of a phone is stretched', () => {
  expect(computeSourcePositions(5, 8)).toEqual([0, 1, 2, 2.25, 2.5, 2.75, 3, 4]);
});

test('a verse of 7810 ms is stretched to 1562 frames', () => {
  expect(stretchFrames(TIMELINE, FRAMES.slice(0, 800)).frames).toHaveLength(1562);
});

test.each([
  ['a held vowel moves 70% toward the mean, except for its gain', 260, [0, 0.7]],
  ['a short vowel is unchanged', 130, [0, 0]],
])('%s', (_name, frameIndex, expectedFrame) => {
  const verse = blendHeldVowels({ timeline: TIMELINE, frames: FRAMES }, new Map([['o', [1, 1]]]));
  expect(verse.frames[frameIndex]).toEqual(expectedFrame);
});
