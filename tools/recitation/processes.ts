import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CONCURRENCY = 2;
const MAX_OUTPUT_BYTES = 100_000_000;

export function runCommand(command: string, args: readonly (string | number)[]) {
  return promisify(execFile)(command, args.map(String), {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'recitation-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Maps `items` in order, with at most `CONCURRENCY` calls of `task` in progress. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  task: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const sharedEntries = items.entries();
  async function runWorker() {
    for (const [index, item] of sharedEntries) results[index] = await task(item);
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return results;
}
