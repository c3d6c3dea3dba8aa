import { checkMetrics } from './metrics';
import type { Measurements } from './metrics';

const VERSE = { loudnessLufs: -19, truePeakDbfs: -7, byteCount: 50_000, onsetErrorsMs: [0] };

function listMissedMetrics(changes: Partial<Measurements>): string[] {
  const metrics = checkMetrics({
    decidingClips: [{ decidingLength: 6, durationMs: 1320 }],
    prefixComparisons: Array(271).fill(true),
    verses: [VERSE],
    ...changes,
  });
  return metrics.filter((metric) => !metric.isMet).map((metric) => metric.name);
}

test.each<[string, Partial<Measurements>]>([
  ['Deciding times', { decidingClips: [{ decidingLength: 1, durationMs: 500 }] }],
  ['Identical shared prefixes', { prefixComparisons: Array(271).fill(true).with(0, false) }],
  ['Vowel onsets', { verses: [{ ...VERSE, onsetErrorsMs: [0, 10] }] }],
  ['Loudness', { verses: [{ ...VERSE, loudnessLufs: -18 }] }],
  ['True peak', { verses: [{ ...VERSE, truePeakDbfs: -6.3 }] }],
  ['Size of the verses', { verses: [{ ...VERSE, byteCount: 10_500_000 }] }],
])('reports a miss of "%s" alone', (name, changes) => {
  expect(listMissedMetrics(changes)).toEqual([name]);
});
