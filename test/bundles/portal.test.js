import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSourceRoots, PRODUCTION_SOURCE_ROOTS } from './sourceMaps.js';

test('the portal holds no file from dev/, test/ or server/', () => {
  assert.deepEqual(listSourceRoots('build/web'), PRODUCTION_SOURCE_ROOTS);
});
