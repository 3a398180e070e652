import { randomBytes } from 'node:crypto';
import { startMailListener } from '../../../dev/runner/startMailListener.js';
import { createPool } from '../../../server/database/createPool.js';
import { createChromiumRecorder } from '../../support/chromiumRecorder.js';
import { addCleanup, createTemporaryDirectory } from '../../support/cleanups.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTcpProxy } from '../../support/tcpProxy.js';
import { createPostgresCluster } from './postgresCluster.js';

/** Returns a proxy for the loopback service at `targetUrl`, with the `url` that leads through it. */
async function startProxy(targetUrl) {
  const url = new URL(targetUrl);
  const proxy = await startTcpProxy({ host: url.hostname, port: url.port });
  addCleanup(proxy.stop);
  url.port = proxy.port;
  return { ...proxy, url: url.href };
}

/**
 * Starts what production servers depend on, all private to this test file: a PostgreSQL cluster and
 * a mail server, each behind a proxy that can cut it off. runCleanups removes everything.
 */
export async function startDeployment() {
  const cluster = await createPostgresCluster(await createTemporaryDirectory('qistwar-cluster-'));
  addCleanup(cluster.stopImmediately);
  await cluster.start();
  await cluster.createRole();
  const databaseUrl = await cluster.createDatabase('qistwar');
  const databaseProxy = await startProxy(databaseUrl);
  const pool = createPool(databaseUrl);
  addCleanup(() => pool.end());

  const mailListener = await startMailListener(() => {});
  addCleanup(mailListener.stop);
  const mailProxy = await startProxy(mailListener.url);

  const serverDirectory = await createTemporaryDirectory('qistwar-servers-');
  const chromium = await createChromiumRecorder(serverDirectory);
  const sharedSettings = {
    AUTH_SECRET: randomBytes(32).toString('hex'),
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: mailProxy.url,
    CHROMIUM_PATH: chromium.chromiumPath,
    // A killed process does not remove its temporary files.
    TMPDIR: serverDirectory,
  };

  function startServer(settings) {
    const startup = startServerProcess({ ...sharedSettings, ...settings });
    addCleanup(async () => (await startup).stop('SIGKILL'));
    return startup;
  }

  /** Starts a new process on the port of the stopped `server`, as a service manager does. */
  const restartServer = (server, settings) =>
    startServer({ PORT: new URL(server.url).port, ...settings });

  return {
    cluster,
    databaseUrl,
    databaseProxy,
    pool,
    mailProxy,
    chromium,
    startServer,
    restartServer,
  };
}
