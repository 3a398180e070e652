import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from './runExpo.js';
import { listSourceRoots, PRODUCTION_SOURCE_ROOTS } from './sourceMaps.js';

const OUTPUT_DIRECTORY = 'build/android';

test('the Android bundle holds no file from dev/, test/ or server/', () => {
  runExpo(
    'export',
    '--platform=android',
    '--max-workers=1',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    // Neither step changes which files are bundled. .ci/run compiles the bytecode.
    '--no-bytecode',
    '--no-minify',
  );
  assert.deepEqual(listSourceRoots(OUTPUT_DIRECTORY), PRODUCTION_SOURCE_ROOTS);
});
