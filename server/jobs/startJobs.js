import PgBoss from 'pg-boss';
import { logError } from '../createLogger.js';
import { jobTable } from './jobTable.js';

// The `short` policy queues at most one run, however many processes start together.
const QUEUE_OPTIONS = { policy: 'short', retryLimit: 0, expireInHours: 2 };
const POLLING_INTERVAL_SECONDS = 10;
const STOP_TIMEOUT_MS = 15_000;

/** Runs every job of the job table once now and then on its schedule. One process takes each run. */
export async function startJobs(dependencies) {
  const { pool, logger } = dependencies;
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (error) => logError(logger, error, 'Job queue failed'));
  await boss.start();

  for (const { name, cron, run } of jobTable) {
    await boss.createQueue(name, QUEUE_OPTIONS);
    await boss.schedule(name, cron, null, { tz: 'Asia/Karachi' });
    await boss.send(name, null);
    await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, async () => {
      // The next scheduled run makes up for a failed one. pg-boss would store a thrown error's values.
      await run(dependencies).catch((error) => logError(logger, error, `Job ${name} failed`));
    });
  }

  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
}
