import { hash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getItemAt } from '../../src/domain/arrays';
import { SILENCE_DURATIONS_MS, getClipName } from '../../src/domain/clip';
import type { Clip } from '../../src/domain/clip';
import { ALL_POEM_NUMBERS, PREFACE_POEM_NUMBER } from '../../src/domain/poem';
import { encodeSamples } from './encode';
import { cutSamples } from './envelope';
import { checkMetrics } from './metrics';
import type { Measurements } from './metrics';
import { renderSamples } from './filter';
import { blendHeldVowels, computeMeanVowels, stretchFrames } from './frames';
import type { VerseFrames } from './frames';
import { formatRequireMap, formatTimingFile } from './manifests';
import { compareSharedPrefixes, measureDurationMs, measureVerse } from './measurements';
import type { RenderedVerse } from './measurements';
import { levelPower } from './power';
import { mapConcurrently } from './processes';
import { mergeSharedPrefix } from './shared-prefixes';
import { SAMPLES_PER_MS } from './signal';
import { synthesizeSpectrum } from './spectrum';
import { buildTimeline } from './timeline';

const VOICE_SHA256 = 'ded6acb4243b93cc50896199d67b00a7c487662bfcdcd3f9f30a4fb0444b0b46';
const OUTPUT_DIRECTORY = 'assets/audio';
const POEM_NUMBERS = [PREFACE_POEM_NUMBER, ...ALL_POEM_NUMBERS];
const MEAN_VOWEL_VERSE_COUNT = 20;

interface RenderedClip {
  clip: Clip;
  samples: Float32Array;
}

function getClipPath(clip: Clip): string {
  return join(OUTPUT_DIRECTORY, `${getClipName(clip)}.m4a`);
}

function hasDecidingClip({ timeline }: RenderedVerse): boolean {
  return timeline.decidingLength > 0;
}

async function verifyVoice(voicePath: string): Promise<void> {
  const digest = hash('sha256', await readFile(voicePath));
  if (digest !== VOICE_SHA256) {
    throw new Error(`SHA-256 of ${voicePath} must be ${VOICE_SHA256}, received ${digest}`);
  }
}

async function generateFrames(voicePath: string): Promise<VerseFrames[]> {
  const timelines = (['upper', 'lower'] as const).flatMap((verse) =>
    POEM_NUMBERS.map((poemNumber) => buildTimeline(poemNumber, verse)),
  );
  const stretchedVerses = await mapConcurrently(timelines, async (timeline) =>
    stretchFrames(timeline, await synthesizeSpectrum(timeline, voicePath)),
  );
  const meanVowels = computeMeanVowels(stretchedVerses.slice(0, MEAN_VOWEL_VERSE_COUNT));
  const verses = stretchedVerses.map((verse) => levelPower(blendHeldVowels(verse, meanVowels)));
  return verses.map((verse) => mergeSharedPrefix(verse, verses));
}

function listClips(verses: readonly RenderedVerse[]): RenderedClip[] {
  const verseClips = verses.map<RenderedClip>(({ timeline, samples }) => ({
    clip: { kind: timeline.verse, poemNumber: timeline.poemNumber },
    samples,
  }));
  const decidingClips = verses
    .filter(hasDecidingClip)
    .map<RenderedClip>(({ timeline, samples }) => {
      const { poemNumber, moras, decidingLength } = timeline;
      const { normalEndMs } = getItemAt(moras, decidingLength - 1);
      return { clip: { kind: 'deciding', poemNumber }, samples: cutSamples(samples, normalEndMs) };
    });
  const silenceClips = SILENCE_DURATIONS_MS.map<RenderedClip>((durationMs) => ({
    clip: { kind: 'silence', durationMs },
    samples: new Float32Array(durationMs * SAMPLES_PER_MS),
  }));
  return [...verseClips, ...decidingClips, ...silenceClips];
}

async function writeAssets(clips: readonly RenderedClip[]): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await mapConcurrently(clips, ({ clip, samples }) => encodeSamples(samples, getClipPath(clip)));
  const requireMap = formatRequireMap(clips.map(({ clip }) => clip));
  await writeFile(join(OUTPUT_DIRECTORY, 'index.ts'), requireMap);
  await writeFile(join(OUTPUT_DIRECTORY, 'timing.json'), formatTimingFile(POEM_NUMBERS));
}

async function measureAssets(verses: readonly RenderedVerse[]): Promise<Measurements> {
  return {
    prefixComparisons: compareSharedPrefixes(verses),
    verses: await mapConcurrently(verses, ({ timeline }) => {
      const path = getClipPath({ kind: timeline.verse, poemNumber: timeline.poemNumber });
      return measureVerse(timeline, path);
    }),
    decidingClips: await mapConcurrently(verses.filter(hasDecidingClip), async ({ timeline }) => {
      const path = getClipPath({ kind: 'deciding', poemNumber: timeline.poemNumber });
      return { decidingLength: timeline.decidingLength, durationMs: await measureDurationMs(path) };
    }),
  };
}

async function generateRecitation(voicePath: string | undefined): Promise<void> {
  if (!voicePath) throw new Error('Usage: npm run generate:audio -- VOICE_PATH');
  await verifyVoice(voicePath);
  const verses = await mapConcurrently(await generateFrames(voicePath), async (verse) => ({
    timeline: verse.timeline,
    samples: await renderSamples(verse),
  }));
  await writeAssets(listClips(verses));

  const metrics = checkMetrics(await measureAssets(verses));
  console.table(metrics);
  const missedNames = metrics.filter((metric) => !metric.isMet).map((metric) => metric.name);
  if (missedNames.length > 0) throw new Error(`Metrics not met: ${missedNames.join(', ')}`);
}

void generateRecitation(process.argv[2]);
