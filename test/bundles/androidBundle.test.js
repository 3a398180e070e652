import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from './runExpo.js';
import { listSourceRoots, PRODUCTION_SOURCE_ROOTS } from './sourceMaps.js';

const OUTPUT_DIRECTORY = 'build/android';
// On Linux, React Native ships the Hermes compiler for x86-64 only.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

test('the Android bundle compiles and holds no file from dev/, test/ or server/', () => {
  runExpo(
    'export',
    '--platform=android',
    '--max-workers=1',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...BYTECODE_FLAGS,
  );
  assert.deepEqual(listSourceRoots(OUTPUT_DIRECTORY), PRODUCTION_SOURCE_ROOTS);
});
