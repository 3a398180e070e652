import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import pino from 'pino';
import { createServer } from '../../server/createServer.js';
import { insertUser } from './insertUser.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

/** Starts the real server on a loopback port, by default on a new database. Mail goes to `sentMail`. */
export async function startTestServer({
  clock = createTestClock(),
  mailer,
  config,
  database,
} = {}) {
  const { pool, databaseUrl, drop } = database ?? (await createTestDatabase());
  const sentMail = [];
  const server = createServer({
    pool,
    clock,
    mailer: mailer ?? { sendMail: async (message) => sentMail.push(message) },
    logger: pino({ level: 'error' }),
    config: {
      databaseUrl,
      authSecret: randomBytes(32).toString('hex'),
      publicUrl: 'http://127.0.0.1',
      ...config,
    },
  });
  const listener = server.app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  async function stop() {
    listener.close();
    listener.closeAllConnections();
    await server.close();
    await drop();
  }

  return {
    url,
    apiUrl: `${url}/api`,
    pool,
    databaseUrl,
    clock,
    sentMail,
    dependencies: server.dependencies,
    insertUser: (user) => insertUser(server.dependencies, user),
    stop,
  };
}
