import { createRange } from '../../src/domain/arrays';
import type { Verse } from '../../src/domain/poem-text/phrases';
import { buildTimeline } from './timeline';

function formatDurations(poemNumber: number, verse: Verse): string {
  const { moras } = buildTimeline(poemNumber, verse);
  return moras.map((mora) => mora.endMs - mora.startMs).join(' ');
}

test('an upper verse holds the end of each phrase', () => {
  expect(formatDurations(1, 'upper')).toBe(
    '200 200 200 200 750 220 220 220 220 220 220 960 220 220 220 220 850 2100',
  );
});

test('a lower verse also holds the mora before its word break', () => {
  expect(formatDurations(61, 'lower')).toBe(
    '250 700 250 250 250 250 900 250 250 250 250 1250 350 3000',
  );
});

test('the first phrase is not held when the sixth mora decides', () => {
  expect(formatDurations(31, 'upper')).toMatch(/^200 200 200 200 200 220 /);
});

test('every word break follows a mora at index 1 to 4', () => {
  const holdIndexes = createRange(101).map((poemNumber) =>
    buildTimeline(poemNumber, 'lower').moras.findIndex((mora) => mora.isHeld),
  );
  expect(new Set(holdIndexes)).toEqual(new Set([1, 2, 3, 4]));
});
