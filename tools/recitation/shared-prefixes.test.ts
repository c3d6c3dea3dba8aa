import { FRAME_MS } from './signal';
import { countSharedMoras, mergeSharedPrefix } from './shared-prefixes';
import { buildTimeline } from './timeline';

function createVerse(poemNumber: number, coefficient: number) {
  const timeline = buildTimeline(poemNumber, 'upper');
  return { timeline, frames: Array(timeline.durationMs / FRAME_MS).fill([coefficient]) };
}

test.each([
  [31, 64, 5],
  [44, 60, 2],
  [1, 2, 0],
  [0, 19, 0],
])('poems %d and %d share %d moras', (first, second, expectedCount) => {
  const sharedCount = countSharedMoras(
    buildTimeline(first, 'upper'),
    buildTimeline(second, 'upper'),
  );
  expect(sharedCount).toBe(expectedCount);
});

test.each([
  ['あ is the mean of あきの, あきか and あし', 200, 4],
  ['き is the mean of あきの and あきか', 400, 2],
  ['the deciding mora starts from the shared mean', 500, 2],
  ['the deciding mora is unshared after 30 ms', 530, 1],
])('%s', (_name, timeMs, expectedCoefficient) => {
  const verse = createVerse(1, 1);
  const { frames } = mergeSharedPrefix(verse, [verse, createVerse(79, 3), createVerse(3, 8)]);
  expect(frames[timeMs / FRAME_MS]).toEqual([expectedCoefficient]);
});
