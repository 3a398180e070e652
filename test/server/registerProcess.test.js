import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

const MODULE_URL = new URL('../../server/imports/runInProcess.js', import.meta.url);

const SCRIPT = `
  import { openSync } from 'node:fs';
  import { runInProcess } from ${JSON.stringify(MODULE_URL)};
  const { stdout } = process;
  try {
    for (;;) openSync('/dev/null');
  } catch {
    await runInProcess({}, [], { readTimeoutMs: 1000 }).catch(({ code }) => stdout.write(code));
  }`;

test('a task is rejected, and its server survives, when no file descriptor is left', async () => {
  const command = 'ulimit -n 256 && exec "$0" --input-type=module --eval "$1"';
  const { stdout } = await promisify(execFile)('sh', ['-c', command, process.execPath, SCRIPT]);
  assert.equal(stdout, 'EMFILE');
});
