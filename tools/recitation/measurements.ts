import { stat } from 'node:fs/promises';

import { createRange, getItemAt } from '../../src/domain/arrays';
import { isVoiced } from './phonemes';
import { computePitchHz } from './pitch';
import { runCommand } from './processes';
import { countSharedMoras } from './shared-prefixes';
import { SAMPLES_PER_MS, SAMPLE_RATE_HZ, parseFloat32 } from './signal';
import type { Timeline } from './timeline';

const LOUDNESS_FILTER = 'ebur128=peak=true:framelog=verbose';
const ONSET_SEARCH_RADIUS_MS = 50;
const WINDOW_PERIOD_COUNT = 3;
const MIN_VOICED_CORRELATION = 0.45;

export interface RenderedVerse {
  timeline: Timeline;
  samples: Float32Array;
}

export interface VerseMeasurement {
  loudnessLufs: number;
  truePeakDbfs: number;
  byteCount: number;
  onsetErrorsMs: number[];
}

function computeDotProduct(first: Float32Array, second: Float32Array): number {
  return first.reduce((sum, sample, index) => sum + sample * (second[index] ?? 0), 0);
}

/** Tests the normalized autocorrelation, at a lag of one pitch period, around `centerMs`. */
function isPeriodicAt(samples: Float32Array, centerMs: number, pitchHz: number): boolean {
  const periodLength = Math.round(SAMPLE_RATE_HZ / pitchHz);
  const windowLength = WINDOW_PERIOD_COUNT * periodLength;
  const startIndex = Math.round(centerMs * SAMPLES_PER_MS - windowLength / 2);
  const window = samples.subarray(startIndex, startIndex + windowLength);
  const earlier = window.subarray(0, -periodLength);
  const later = window.subarray(periodLength);
  const energy = Math.sqrt(computeDotProduct(earlier, earlier) * computeDotProduct(later, later));
  return computeDotProduct(earlier, later) > MIN_VOICED_CORRELATION * energy;
}

/**
 * Searches backward from inside a vowel, and returns the onset of voicing minus `labelTimeMs`.
 * An amplitude threshold would mistake the burst of a preceding k for the vowel.
 */
export function measureOnsetErrorMs(
  { timeline, samples }: RenderedVerse,
  labelTimeMs: number,
): number {
  const searchLengthMs = 2 * ONSET_SEARCH_RADIUS_MS;
  const distanceMs = createRange(searchLengthMs).find((offsetMs) => {
    const timeMs = labelTimeMs + ONSET_SEARCH_RADIUS_MS - offsetMs;
    return !isPeriodicAt(samples, timeMs, computePitchHz(timeline, timeMs));
  });
  return ONSET_SEARCH_RADIUS_MS - (distanceMs ?? searchLengthMs) + 1;
}

function parseSummaryValue(log: string, label: string): number {
  return Number(new RegExp(`^\\s+${label}:\\s+(\\S+)`, 'm').exec(log)?.[1]);
}

/** Decodes the file at `path`. Onsets are measured where a vowel follows an unvoiced consonant. */
export async function measureVerse(timeline: Timeline, path: string): Promise<VerseMeasurement> {
  const outputOptions = ['-af', LOUDNESS_FILTER, '-ar', SAMPLE_RATE_HZ, '-f', 'f32le'];
  const { stdout, stderr } = await runCommand('ffmpeg', ['-i', path, ...outputOptions, '-']);
  const decodedVerse = { timeline, samples: parseFloat32(stdout) };
  return {
    loudnessLufs: parseSummaryValue(stderr.toString(), 'I'),
    truePeakDbfs: parseSummaryValue(stderr.toString(), 'Peak'),
    byteCount: (await stat(path)).size,
    onsetErrorsMs: timeline.moras
      .filter((mora) => mora.consonant && !isVoiced(mora.consonant))
      .map((mora) => measureOnsetErrorMs(decodedVerse, mora.vowelStartMs)),
  };
}

export async function measureDurationMs(path: string): Promise<number> {
  const options = ['-show_entries', 'stream=duration', '-of', 'csv=p=0'];
  const { stdout } = await runCommand('ffprobe', [...options, path]);
  return Math.round(Number(stdout.toString()) * 1000);
}

/** Returns, for each pair of `verses` with a shared prefix, whether its samples are identical. */
export function compareSharedPrefixes(verses: readonly RenderedVerse[]): boolean[] {
  return verses.flatMap((first, firstIndex) =>
    verses.slice(firstIndex + 1).flatMap((second) => {
      const sharedCount = countSharedMoras(first.timeline, second.timeline);
      if (sharedCount === 0) return [];
      const { endMs } = getItemAt(first.timeline.moras, sharedCount - 1);
      const prefix = first.samples.subarray(0, endMs * SAMPLES_PER_MS);
      return [prefix.every((sample, index) => sample === second.samples[index])];
    }),
  );
}
