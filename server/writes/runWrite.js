import sortBy from 'lodash/sortBy.js';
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

async function lockWrite(db, { context, write }) {
  const { lock, fieldSet, clientId } = write;
  const [earlierWrite, account] = await Promise.all([
    clientId && findEarlierWrite(db, context.businessId, clientId),
    lock && lockAccount(db, context.businessId, lock, fieldSet),
  ]);
  return { context, write, earlierWrite, account };
}

/** A transaction does not wait for its own lock, so both writes would start from the same state. */
function requireDistinctAccounts(lockedWrites) {
  const customerIds = lockedWrites.flatMap(({ account }) => account?.customer.id ?? []);
  if (new Set(customerIds).size < customerIds.length) {
    throw new Error('Two writes in one transaction lock the same account');
  }
}

/** Returns `{ context, outcome }` and, if something changed, the `entry` for the activity log. */
async function applyWrite(db, { context, write, earlierWrite, account }) {
  const { action, lock, clientId, repeatActions = [action] } = write;
  if (earlierWrite) {
    if (!repeatActions.includes(earlierWrite.action)) throw createClientIdConflictError();
    const record = await write.repeat({ db, account, ...earlierWrite });
    return { context, outcome: new WriteOutcome(record, true) };
  }
  if (lock) requireRecord(account, RECORD_NAME_BY_LOCK_KEY[Object.keys(lock)[0]]);

  const { record, ...fields } = await write.apply({ db, account });
  const defaults = { recordId: record?.id, customerIds: account ? [account.customer.id] : [] };
  const entry = fields.summary && { action, clientId, ...defaults, ...fields };
  return { context, outcome: new WriteOutcome(record, false), entry };
}

/** Runs `requests` of `{ context, write }` (see runWrite) in one transaction. Returns their outcomes. */
export async function runWrites({ pool, changeFeed }, requests, openingStatements) {
  async function applyAndLogWrites(db) {
    const lockedWrites = await Promise.all(requests.map((request) => lockWrite(db, request)));
    requireDistinctAccounts(lockedWrites);
    const results = await Promise.all(lockedWrites.map((locked) => applyWrite(db, locked)));
    // Each entry locks its business's log, and a fixed order cannot deadlock.
    for (const { context, entry } of sortBy(results, (result) => result.context.businessId)) {
      if (entry) db.defer(appendEntry(db, context, entry));
    }
    return results;
  }

  const results = await runTransaction(pool, applyAndLogWrites, openingStatements);
  for (const { context, entry } of results) {
    if (entry) changeFeed.publish(context.businessId);
  }
  return results.map((result) => result.outcome);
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
  const [outcome] = await runWrites(context, [{ context, write }]);
  return outcome;
}
