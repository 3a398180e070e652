import { userInfo } from 'node:os';
import pg from 'pg';
import { BatchingSocket } from './BatchingSocket.js';

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection has to plan every statement again.
const IDLE_TIMEOUT_MS = 10 * 60_000;
const KEEPALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  // Compiling a query takes longer than running any of ours.
  'jit=off',
  // Starting a parallel worker takes longer than reading a page of any list.
  'max_parallel_workers_per_gather=0',
  // A machine that loses power closes no socket. With the system's defaults, its open transactions
  // would keep their accounts locked for two hours.
  'tcp_keepalives_idle=10s',
  'tcp_keepalives_interval=5s',
  'tcp_keepalives_count=3',
];

// pg would parse a date in the local zone and return bigint and numeric as text. Rupee totals stay
// far below 2^53, and the only fractional numerics are percentages.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// pg takes its default user from $USER, which service managers and containers often leave unset.
pg.defaults.user ??= userInfo().username;

/** `onError` is told of a lost connection, which the pool replaces on the next query. */
export function createPool(databaseUrl, onError = () => {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    allowExitOnIdle: true,
    // Statements that are issued together share one round trip.
    pipeline: true,
    stream: () => new BatchingSocket(),
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    // Without it, a query would wait forever for the reply of a database machine that is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  });
  pool.on('error', onError);
  // A checked-out client emits its own errors, and an unhandled one would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
