import { waitUntil } from '../../support/waitUntil.js';

const LOCK_KEY = 1;

// Without its own lock_timeout, the batch would be rolled back and its payments would wait alone.
const CREATE_TRIGGER = `
  CREATE FUNCTION block_shared_commit() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0 AS $$
  BEGIN
    IF (SELECT count(*) FROM payments WHERE xmin = pg_current_xact_id()::xid) > 1 THEN
      PERFORM pg_advisory_xact_lock_shared(${LOCK_KEY});
    END IF;
    RETURN NULL;
  END $$;
  CREATE CONSTRAINT TRIGGER block_shared_commit AFTER INSERT ON payments INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION block_shared_commit()`;

const SELECT_BLOCKED_COMMITS = `
  SELECT FROM pg_locks WHERE locktype = 'advisory' AND objid = ${LOCK_KEY} AND NOT granted`;

/** Call it once before interruptSharedCommit. The trigger blocks nothing at other times. */
export const createSharedCommitTrigger = (pool) => pool.query(CREATE_TRIGGER);

/** A resumed process reads the requests that have queued up in one turn of its event loop. */
async function alignSenders(servers, stream) {
  for (const { pid } of servers) process.kill(pid, 'SIGSTOP');
  try {
    await waitUntil(stream.isEverySenderWaiting);
  } finally {
    for (const { pid } of servers) process.kill(pid, 'SIGCONT');
  }
}

/** Runs `injectFault` while a transaction with several of the stream's payments is in its COMMIT. */
export async function interruptSharedCommit({ pool, servers, stream }, injectFault) {
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query(`SELECT pg_advisory_lock(${LOCK_KEY})`);
    await waitUntil(async () => {
      await alignSenders(servers, stream);
      return (await pool.query(SELECT_BLOCKED_COMMITS)).rowCount > 0;
    });
    await injectFault();
  } finally {
    // Destroying the connection releases the lock, whether or not PostgreSQL still runs.
    lockHolder.release(true);
  }
}
