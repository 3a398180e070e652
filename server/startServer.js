import { ConfigError } from './config.js';
import { logError } from './createLogger.js';
import { createServer } from './createServer.js';
import { createPool } from './database/createPool.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startListener } from './http/startListener.js';
import { startJobs } from './jobs/startJobs.js';
import { createMailer } from './mail/createMailer.js';

const systemClock = { now: () => new Date() };

async function openDatabase({ databaseUrl }, logger) {
  const pool = createPool(databaseUrl, (error) =>
    logError(logger, error, 'Lost a database connection'),
  );
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new ConfigError([`DATABASE_URL does not connect: ${error.message || error.code}`]);
  }
  await migrateDatabase(pool);
  return pool;
}

/** Migrates the database, starts the jobs and listens. Returns `{ url, dependencies, stop }`. */
export async function startServer({ config, logger, clock = systemClock }) {
  const pool = await openDatabase(config, logger);
  const server = createServer({ pool, mailer: createMailer(config), clock, config, logger });
  const jobs = await startJobs(server.dependencies);
  const listener = await startListener(server.app, config);
  if (config.publicUrl.startsWith('https:') && !config.tls && !config.trustProxy) {
    logger.warn('TRUST_PROXY is not set, so all clients of a proxy share one rate limit');
  }

  async function stop() {
    await Promise.all([listener.stop(), server.endLongPolls(), jobs.stop()]);
    await server.close();
    await pool.end();
  }

  return { url: listener.url, dependencies: server.dependencies, stop };
}
