import pLimit from 'p-limit';

/**
 * Returns `enqueue(businessId, task)`, which runs `concurrency` tasks at a time and at most one of
 * each business, so a business with many tasks delays another by a single one. It throws
 * `createBusyError()` once the running and waiting tasks reach `maxCount` or `maxCountPerBusiness`.
 */
export function createBusinessQueue({
  concurrency = 1,
  maxCount,
  maxCountPerBusiness,
  createBusyError,
}) {
  const runWithinConcurrency = pLimit(concurrency);
  const queueByBusinessId = new Map();
  let totalCount = 0;

  return async function enqueue(businessId, task) {
    const queue = queueByBusinessId.get(businessId) ?? { runInOrder: pLimit(1), count: 0 };
    if (totalCount >= maxCount || queue.count >= maxCountPerBusiness) throw createBusyError();
    queueByBusinessId.set(businessId, queue);
    queue.count += 1;
    totalCount += 1;
    try {
      return await queue.runInOrder(runWithinConcurrency, task);
    } finally {
      queue.count -= 1;
      totalCount -= 1;
      if (queue.count === 0) queueByBusinessId.delete(businessId);
    }
  };
}
