import type { VerseMeasurement } from './measurements';

const EXPECTED_DECIDING_TIMES_MS = [300, 500, 700, 900, 1100, 1320];
const EXPECTED_PREFIX_PAIR_COUNT = 271;
const ONSET_ERROR_RANGE_MS = { min: -19, max: 9 };
const MIN_ACCURATE_ONSET_PERCENT = 95;
const LOUDNESS_RANGE_LUFS = { min: -19.9, max: -18.1 };
const MAX_TRUE_PEAK_DBFS = -6.4;
const MAX_VERSE_MEGABYTES = 10.4;
const BYTES_PER_MEGABYTE = 1_000_000;

export interface Measurements {
  decidingClips: { decidingLength: number; durationMs: number }[];
  prefixComparisons: boolean[];
  verses: VerseMeasurement[];
}

interface Metric {
  name: string;
  expected: string;
  measured: string;
  isMet: boolean;
}

function checkDecidingTimes({ decidingClips }: Measurements): Metric {
  const durationsMs = new Set(decidingClips.map((clip) => clip.durationMs));
  return {
    name: 'Deciding times',
    expected: `${EXPECTED_DECIDING_TIMES_MS.join(', ')} ms`,
    measured: `${[...durationsMs].toSorted((first, second) => first - second).join(', ')} ms`,
    isMet: decidingClips.every(
      (clip) => clip.durationMs === EXPECTED_DECIDING_TIMES_MS[clip.decidingLength - 1],
    ),
  };
}

function checkSharedPrefixes({ prefixComparisons }: Measurements): Metric {
  const expected = `${EXPECTED_PREFIX_PAIR_COUNT} of ${EXPECTED_PREFIX_PAIR_COUNT}`;
  const measured = `${prefixComparisons.filter(Boolean).length} of ${prefixComparisons.length}`;
  return { name: 'Identical shared prefixes', expected, measured, isMet: measured === expected };
}

function checkOnsets({ verses }: Measurements): Metric {
  const { min, max } = ONSET_ERROR_RANGE_MS;
  const errorsMs = verses.flatMap((verse) => verse.onsetErrorsMs);
  const accurateCount = errorsMs.filter((errorMs) => min <= errorMs && errorMs <= max).length;
  const accuratePercent = (100 * accurateCount) / errorsMs.length;
  return {
    name: 'Vowel onsets',
    expected: `${MIN_ACCURATE_ONSET_PERCENT}% within ${min} to +${max} ms`,
    measured: `${accuratePercent.toFixed(1)}% of ${errorsMs.length}`,
    isMet: accuratePercent >= MIN_ACCURATE_ONSET_PERCENT,
  };
}

function checkLoudness({ verses }: Measurements): Metric {
  const valuesLufs = verses.map((verse) => verse.loudnessLufs);
  const minLufs = Math.min(...valuesLufs);
  const maxLufs = Math.max(...valuesLufs);
  return {
    name: 'Loudness',
    expected: `${LOUDNESS_RANGE_LUFS.min} to ${LOUDNESS_RANGE_LUFS.max} LUFS`,
    measured: `${minLufs} to ${maxLufs} LUFS`,
    isMet: LOUDNESS_RANGE_LUFS.min <= minLufs && maxLufs <= LOUDNESS_RANGE_LUFS.max,
  };
}

function checkTruePeak({ verses }: Measurements): Metric {
  const peakDbfs = Math.max(...verses.map((verse) => verse.truePeakDbfs));
  return {
    name: 'True peak',
    expected: `at most ${MAX_TRUE_PEAK_DBFS} dBFS`,
    measured: `${peakDbfs} dBFS`,
    isMet: peakDbfs <= MAX_TRUE_PEAK_DBFS,
  };
}

function checkSize({ verses }: Measurements): Metric {
  const byteCount = verses.reduce((sum, verse) => sum + verse.byteCount, 0);
  const megabytes = Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1));
  return {
    name: 'Size of the verses',
    expected: `at most ${MAX_VERSE_MEGABYTES} MB`,
    measured: `${megabytes} MB in ${verses.length} files`,
    isMet: megabytes <= MAX_VERSE_MEGABYTES,
  };
}

export function checkMetrics(measurements: Measurements): Metric[] {
  return [
    checkDecidingTimes,
    checkSharedPrefixes,
    checkOnsets,
    checkLoudness,
    checkTruePeak,
    checkSize,
  ].map((checkMetric) => checkMetric(measurements));
}
