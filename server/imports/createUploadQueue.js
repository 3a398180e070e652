import pLimit from 'p-limit';
import { HttpError } from '../http/errors.js';

/**
 * Returns `enqueue(businessId, task)`, which runs one task at a time. Businesses take turns, so one
 * with many uploads delays another by a single task. Waiting uploads stay in memory, hence the limits.
 */
export function createUploadQueue({ maxCount, maxCountPerBusiness }) {
  const runInTurn = pLimit(1);
  const queueByBusinessId = new Map();
  let totalCount = 0;

  return async function enqueue(businessId, task) {
    const queue = queueByBusinessId.get(businessId) ?? { runInOrder: pLimit(1), count: 0 };
    if (totalCount >= maxCount || queue.count >= maxCountPerBusiness) {
      const message = 'Other registers are being imported just now. Try again in a minute.';
      throw new HttpError(429, 'import_busy', message);
    }
    queueByBusinessId.set(businessId, queue);
    queue.count += 1;
    totalCount += 1;
    try {
      return await queue.runInOrder(runInTurn, task);
    } finally {
      queue.count -= 1;
      totalCount -= 1;
      if (queue.count === 0) queueByBusinessId.delete(businessId);
    }
  };
}
