import { checkFigures } from './figures';
import type { Measurements } from './figures';

const VERSE = { loudnessLufs: -19, truePeakDbfs: -7, byteCount: 50_000, onsetErrorsMs: [0] };

function listMissedFigures(changes: Partial<Measurements>): string[] {
  const figures = checkFigures({
    decidingClips: [{ decidingLength: 6, durationMs: 1320 }],
    prefixComparisons: Array(271).fill(true),
    verses: [VERSE],
    ...changes,
  });
  return figures.filter((figure) => !figure.isMet).map((figure) => figure.name);
}

test.each<[string, Partial<Measurements>]>([
  ['Deciding times', { decidingClips: [{ decidingLength: 1, durationMs: 500 }] }],
  ['Identical shared prefixes', { prefixComparisons: Array(271).fill(true).with(0, false) }],
  ['Vowel onsets', { verses: [{ ...VERSE, onsetErrorsMs: [0, 10] }] }],
  ['Loudness', { verses: [{ ...VERSE, loudnessLufs: -18 }] }],
  ['True peak', { verses: [{ ...VERSE, truePeakDbfs: -6.3 }] }],
  ['Size of the verses', { verses: [{ ...VERSE, byteCount: 10_500_000 }] }],
])('reports a miss of "%s" alone', (name, changes) => {
  expect(listMissedFigures(changes)).toEqual([name]);
});
