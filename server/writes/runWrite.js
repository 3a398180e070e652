import { lockAccount } from '../accounts/loadAccount.js';
import { prepareStatement } from '../database/query.js';
import { runTransaction } from '../database/runTransaction.js';
import { createClientIdConflictError, requireRecord } from '../http/errors.js';
import { appendEntry, findEntryByClientId } from './activityLog.js';

const LOCK_CLIENT_ID = prepareStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))');
const RECORD_NAME_BY_LOCK_KEY = { customerId: 'customer', planId: 'plan', paymentId: 'payment' };

/** What runWrite returns. The router sends `record`, with status 200 if `isRepeat`. */
export class WriteOutcome {
  constructor(record, isRepeat) {
    this.record = record;
    this.isRepeat = isRepeat;
  }
}

/** Waits for any other request with this clientId, so that a retry sees the first one's result. */
function findEarlierWrite(db, businessId, clientId) {
  db.defer(db.query(LOCK_CLIENT_ID, [clientId]));
  return findEntryByClientId(db, businessId, clientId);
}

/**
 * The one path for a business's writes: begin, check `clientId`, lock, apply, log, commit.
 *
 * @param context `{ pool, changeFeed, businessId, member, now }`; `member` is absent for a job.
 * @param write.action The activity log's name for the write, such as `payment.create`.
 * @param write.lock Optional `{ customerId }`, `{ planId }` or `{ paymentId }`. That account is
 *   locked and loaded; an unknown id is a 404.
 * @param write.fieldSet Optional. Which of that account's fields are loaded; see loadAccount.
 * @param write.clientId Optional. If an earlier write used it, `repeat` runs in place of `apply`.
 * @param write.repeat `({ db, account, action, recordId })` returns the earlier write's record.
 * @param write.repeatActions The earlier actions that count as a repeat; any other is a 409.
 * @param write.apply `({ db, account })` returns `{ record, summary }` and optionally `recordId`
 *   (default `record.id`), `customerIds` (the accounts to sync; default the locked one) and
 *   `rebuildsBook`. Without a `summary`, nothing changed and nothing is logged.
 */
export async function runWrite(context, write) {
  const { action, lock, fieldSet, clientId, repeatActions = [action] } = write;
  const { pool, businessId, changeFeed } = context;
  let isLogged = false;

  const outcome = await runTransaction(pool, async (db) => {
    const [earlierWrite, account] = await Promise.all([
      clientId && findEarlierWrite(db, businessId, clientId),
      lock && lockAccount(db, businessId, lock, fieldSet),
    ]);
    if (earlierWrite) {
      if (!repeatActions.includes(earlierWrite.action)) throw createClientIdConflictError();
      return new WriteOutcome(await write.repeat({ db, account, ...earlierWrite }), true);
    }
    if (lock) requireRecord(account, RECORD_NAME_BY_LOCK_KEY[Object.keys(lock)[0]]);

    const { record, ...entry } = await write.apply({ db, account });
    isLogged = Boolean(entry.summary);
    if (isLogged) {
      const defaults = { recordId: record?.id, customerIds: account ? [account.customer.id] : [] };
      db.defer(appendEntry(db, context, { action, clientId, ...defaults, ...entry }));
    }
    return new WriteOutcome(record, false);
  });

  if (isLogged) changeFeed.publish(businessId);
  return outcome;
}
