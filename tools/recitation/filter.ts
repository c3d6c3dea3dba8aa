import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { applyEnvelope } from './envelope';
import { generateExcitation } from './excitation';
import type { VerseFrames } from './frames';
import { runCommand, runInTemporaryDirectory } from './processes';
import { ALL_PASS_CONSTANT, COEFFICIENT_COUNT, SAMPLES_PER_FRAME, parseFloat32 } from './signal';

const PADE_ORDER = 5;
const FILTER_OPTIONS = [
  ['-m', COEFFICIENT_COUNT - 1],
  ['-a', ALL_PASS_CONSTANT],
  ['-p', SAMPLES_PER_FRAME],
  ['-P', PADE_ORDER],
].flat();
const INT16_FULL_SCALE = 32_768;
/** One gain for all clips: normalizing each file would make shared prefixes differ. */
const OUTPUT_GAIN = 1.6;

/** Runs the excitation through the MLSA filter and returns samples between -1 and 1. */
export async function renderSamples({ timeline, frames }: VerseFrames): Promise<Float32Array> {
  const { stdout } = await runInTemporaryDirectory(async (directory) => {
    const spectrumPath = join(directory, 'verse.mgc');
    const excitationPath = join(directory, 'verse.exc');
    // mlsadf interpolates toward the following frame, so the last frame is repeated.
    await writeFile(spectrumPath, new Float32Array([...frames, ...frames.slice(-1)].flat()));
    await writeFile(excitationPath, generateExcitation(timeline));
    return runCommand('sptk', ['mlsadf', ...FILTER_OPTIONS, spectrumPath, excitationPath]);
  });
  const samples = parseFloat32(stdout).map((sample) => (sample / INT16_FULL_SCALE) * OUTPUT_GAIN);
  return applyEnvelope(samples, timeline);
}
