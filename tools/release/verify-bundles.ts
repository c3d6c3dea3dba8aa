import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { PLATFORMS, readNativeExport } from './native-export';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEVELOPMENT_MODULE = /^\/(dev|test|e2e|tools|node_modules\/sql\.js)\/|\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const platform of PLATFORMS) {
  const { bundlePath } = readNativeExport(platform);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));

  assert.equal(
    readFileSync(bundlePath).toString('hex', 0, 8),
    HERMES_MAGIC_HEX,
    `${bundlePath} must be Hermes bytecode`,
  );
  // `DEVELOPMENT_MODULE` would match nothing if the form of the paths changed.
  assert.ok(sources.includes('/src/register-app.tsx'), 'sources must be relative to the project');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
  );
  console.log(`${platform}: Hermes bytecode of ${sources.length} modules, none from dev/ or test/`);
}
