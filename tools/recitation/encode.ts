import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runCommand, runInTemporaryDirectory } from './processes';
import { SAMPLE_RATE_HZ } from './signal';

const RAW_INPUT_OPTIONS = ['-t', 'f32', '-r', SAMPLE_RATE_HZ, '-c', 1];
const AAC_OPTIONS = [
  ['-ar', '24000'],
  ['-c:a', 'aac'],
  ['-b:a', '48k'],
  ['-aac_pns', '0'],
  ['-map_metadata', '-1'],
  ['-fflags', '+bitexact'],
  ['-flags:a', '+bitexact'],
  ['-movflags', '+faststart'],
].flat();

/** Writes `samples` as AAC. The same samples always give the same bytes. */
export function encodeSamples(samples: Float32Array, outputPath: string): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const rawPath = join(directory, 'clip.f32');
    const wavePath = join(directory, 'clip.wav');
    await writeFile(rawPath, samples);
    await runCommand('sox', ['--no-dither', ...RAW_INPUT_OPTIONS, rawPath, '-b', 16, wavePath]);
    await runCommand('ffmpeg', ['-y', '-i', wavePath, ...AAC_OPTIONS, outputPath]);
  });
}
