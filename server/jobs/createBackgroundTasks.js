import { logError } from '../createLogger.js';

/** Tracks work that outlives its request, so that a failure is logged and a shutdown can wait. */
export function createBackgroundTasks(logger) {
  const pendingOutcomes = new Set();

  /** Starts `task`. The returned promise never rejects: it tells whether the task succeeded. */
  function runTask(task) {
    const outcome = task()
      .then(() => true)
      .catch((error) => {
        logError(logger, error, 'Background task failed');
        return false;
      })
      .finally(() => pendingOutcomes.delete(outcome));
    pendingOutcomes.add(outcome);
    return outcome;
  }

  return { runTask, waitUntilIdle: () => Promise.all(pendingOutcomes) };
}
