import { setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { logError } from '../createLogger.js';
import { runTransaction } from '../database/runTransaction.js';
import { jobTable } from './jobTable.js';

// The `short` policy queues at most one run, however many processes start together.
const QUEUE_OPTIONS = { policy: 'short', retryLimit: 0, expireInHours: 2 };
const POLLING_INTERVAL_SECONDS = 10;
const STOP_TIMEOUT_MS = 15_000;
const STOP_CHECK_INTERVAL_MS = 50;

/** Runs every job of the job table once now and then on its schedule. One process takes each run. */
export async function startJobs(dependencies) {
  const { pool, logger } = dependencies;
  let pendingCount = 0;

  function trackPending(promise) {
    pendingCount += 1;
    return promise.finally(() => {
      pendingCount -= 1;
    });
  }

  const executeSql = (text, values) => trackPending(pool.query(text, values));
  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', (error) => logError(logger, error, 'Job queue failed'));

  // pg-boss deadlocks when two processes create queues at once, so a lock serializes them.
  await runTransaction(pool, async (db) => {
    await db.query("SELECT pg_advisory_xact_lock(hashtextextended('create-job-queues', 0))");
    await boss.start();
    for (const { name } of jobTable) await boss.createQueue(name, QUEUE_OPTIONS);
  });

  for (const { name, cron, run } of jobTable) {
    await boss.schedule(name, cron);
    await boss.send(name, null);
    await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, async () => {
      try {
        await trackPending(run(dependencies));
      } catch (error) {
        // Not rethrown: pg-boss would store the error's row values. The next run makes up for it.
        logError(logger, error, `Job ${name} failed`);
      }
    });
  }

  async function stop() {
    const timeoutSignal = AbortSignal.timeout(STOP_TIMEOUT_MS);
    await boss.stop({ timeout: STOP_TIMEOUT_MS });
    // boss.stop() does not wait for a job that is still being fetched or marked complete.
    while (pendingCount > 0 && !timeoutSignal.aborted) await setTimeout(STOP_CHECK_INTERVAL_MS);
  }

  return { stop };
}
