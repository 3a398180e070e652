/** Yields arrays of up to `batchSize` items. Unlike lodash's chunk, it holds one batch at a time. */
export function* iterateBatches(iterable, batchSize) {
  let batch = [];
  for (const item of iterable) {
    batch.push(item);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
