import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import once from 'lodash/once.js';

const cleanups = [];

export const addCleanup = (cleanup) => cleanups.push(cleanup);

/** Runs every cleanup, the newest first, even if some of them fail. */
export const runCleanups = once(async () => {
  const errors = [];
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, 'Cleanup failed');
});

// The test runner calls no `after` hook in an interrupted run.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => runCleanups().finally(() => process.exit(1)));
}

export async function createTemporaryDirectory(prefix) {
  const directory = await mkdtemp(path.join(tmpdir(), prefix));
  addCleanup(() => rm(directory, { recursive: true, maxRetries: 10 }));
  return directory;
}
