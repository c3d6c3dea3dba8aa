import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;

const EXPORT_DIRECTORY = 'dist/native';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

/** Returns the files that `npm run build` wrote for `platform`. */
export function readNativeExport(platform: (typeof PLATFORMS)[number]) {
  const metadataJson = readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
  const { bundle, assets } = metadataSchema.parse(JSON.parse(metadataJson)).fileMetadata[platform];
  return {
    bundlePath: join(EXPORT_DIRECTORY, bundle),
    assetPaths: assets.map(({ path }) => join(EXPORT_DIRECTORY, path)),
  };
}
