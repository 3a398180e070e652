import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import once from 'lodash/once.js';

const cleanups = [];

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

function exitAfterCleanups() {
  // The test runner has exited, and a write to its pipes would end this process too early.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  runCleanups().finally(() => process.exit(1));
}

// An interrupted node:test run calls no `after` hook.
const addSignalHandlers = once(() => {
  // A Playwright worker has its own handler, and tears its fixtures down.
  if (process.listenerCount('SIGINT') > 0) return;
  process.on('SIGINT', exitAfterCleanups).on('SIGTERM', exitAfterCleanups);
});

/** Returns a function that runs `cleanup` once. runCleanups, SIGINT and SIGTERM also call it. */
export function addCleanup(cleanup) {
  addSignalHandlers();
  const runCleanup = once(cleanup);
  cleanups.push(runCleanup);
  return runCleanup;
}

/** Returns the path of a new directory, which runCleanups removes. */
export async function createTemporaryDirectory(prefix) {
  const directory = await mkdtemp(path.join(tmpdir(), prefix));
  addCleanup(() => rm(directory, { recursive: true, maxRetries: 10 }));
  return directory;
}
