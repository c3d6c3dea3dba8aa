import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createRange } from '../../src/domain/arrays';
import { runCommand, runInTemporaryDirectory } from './processes';
import { COEFFICIENT_COUNT, FRAME_MS, parseFloat32 } from './signal';
import type { Frame } from './signal';
import { getLastMora, listPhones } from './timeline';
import type { Mora, Phone, Timeline } from './timeline';

/** The voice was trained on speech, so vowels are synthesized short and stretched afterwards. */
const MAX_SPOKEN_VOWEL_MS = 120;
const LABEL_UNITS_PER_MS = 10_000;
/** An extra mora, discarded afterwards, keeps the voice from devoicing the real last mora. */
const PADDING_MORA = {
  consonant: 't',
  vowel: 'o',
  startMs: 0,
  vowelStartMs: 60,
  endMs: 160,
} as const;

const SILENCE_CONTEXT =
  '/A:xx+xx+xx/B:xx-xx_xx/C:xx_xx+xx/D:xx+xx_xx/E:xx_xx!xx_xx-xx/F:xx_xx#xx_xx@xx_xx|xx_xx' +
  '/G:xx_xx%xx_xx_xx/H:xx_xx/I:xx-xx@xx+xx&xx-xx|xx+xx/J:xx_xx/K:1+4-24';

/** Describes the phrase of a mora as one noun without a fall in pitch. */
function formatMoraContext({ indexInPhrase, phraseLength }: Mora): string {
  const length = phraseLength + 1;
  const position = indexInPhrase + 1;
  return (
    `/A:${position - length}+${position}+${length - position + 1}` +
    `/B:02-xx_xx/C:02_xx+xx/D:02+xx_xx/E:xx_xx!xx_xx-xx/F:${length}_${length}#0_xx@1_4|1_24` +
    '/G:7_7%0_xx_1/H:xx_xx/I:4-24@1+1&1-4|1+24/J:xx_xx/K:1+4-24'
  );
}

/** Lists the phones that hts_engine synthesizes, with their durations before stretching. */
export function listSpokenPhones(timeline: Timeline): Phone[] {
  const lastMora = getLastMora(timeline);
  const paddingMora = { ...lastMora, ...PADDING_MORA, indexInPhrase: lastMora.indexInPhrase + 1 };
  return listPhones([...timeline.moras, paddingMora]).map((phone) =>
    phone.phoneme === phone.mora?.vowel
      ? { ...phone, durationMs: Math.min(phone.durationMs, MAX_SPOKEN_VOWEL_MS) }
      : phone,
  );
}

/** Returns one full-context label, with its start and end time, for each phone. */
export function formatLabels(phones: readonly Phone[]): string[] {
  let endTime = 0;
  return phones.map((phone, phoneIndex) => {
    const startTime = endTime;
    endTime += phone.durationMs * LABEL_UNITS_PER_MS;
    const getName = (offset: number) => phones[phoneIndex + offset]?.phoneme ?? 'xx';
    const quinphone = `${getName(-2)}^${getName(-1)}-${getName(0)}+${getName(1)}=${getName(2)}`;
    const context = phone.mora ? formatMoraContext(phone.mora) : SILENCE_CONTEXT;
    return `${startTime} ${endTime} ${quinphone}${context}`;
  });
}

/** Runs hts_engine and returns the frames of `listSpokenPhones(timeline)`. */
export async function synthesizeSpectrum(timeline: Timeline, voicePath: string): Promise<Frame[]> {
  const phones = listSpokenPhones(timeline);
  const coefficients = await runInTemporaryDirectory(async (directory) => {
    const labelPath = join(directory, 'verse.lab');
    const spectrumPath = join(directory, 'verse.mgc');
    await writeFile(labelPath, `${formatLabels(phones).join('\n')}\n`);
    await runCommand('hts_engine', ['-m', voicePath, '-vp', '-om', spectrumPath, labelPath]);
    return parseFloat32(await readFile(spectrumPath));
  });
  const frameCount = coefficients.length / COEFFICIENT_COUNT;
  const expectedCount = phones.reduce((sum, phone) => sum + phone.durationMs, 0) / FRAME_MS;
  if (frameCount !== expectedCount) {
    throw new Error(`hts_engine wrote ${frameCount} frames, expected ${expectedCount}`);
  }
  return createRange(frameCount).map((index) => [
    ...coefficients.subarray(index * COEFFICIENT_COUNT, (index + 1) * COEFFICIENT_COUNT),
  ]);
}
