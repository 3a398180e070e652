import { userInfo } from 'node:os';
import pg from 'pg';

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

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
    // Statements that are issued together share one round trip.
    pipeline: true,
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
  });
  pool.on('error', onError);
  // A checked-out client emits its own errors, and an unhandled one would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
