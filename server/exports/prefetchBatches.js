import { setImmediate } from 'node:timers/promises';

/** Yields the batches of an async iterator, loading the next one while the caller handles the last. */
export async function* prefetchBatches(batches) {
  let result = await batches.next();
  while (!result.done) {
    const nextResult = batches.next();
    // The caller may pause or stop at the `yield`, which would leave a rejection unhandled.
    nextResult.catch(() => {});
    // BatchingSocket sends the query at the end of this tick, which must precede the caller's work.
    await setImmediate();
    yield result.value;
    result = await nextResult;
  }
}
