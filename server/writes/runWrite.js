import sortBy from 'lodash/sortBy.js';
import { lockAccountsByKeys } from '../accounts/loadAccount.js';
import { combineWrites } from '../database/combineWrites.js';
import { runTransaction } from '../database/runTransaction.js';
import { createClientIdConflictError, requireRecord } from '../http/errors.js';
import { appendEntry, lockClientIds } from './activityLog.js';

const RECORD_NAME_BY_LOCK_KEY = { customerId: 'customer', planId: 'plan', paymentId: 'payment' };

/** What runWrite returns. The router sends `record`, with status 200 if `isRepeat`. */
export class WriteOutcome {
  constructor(record, isRepeat) {
    this.record = record;
    this.isRepeat = isRepeat;
  }
}

/** Adds `earlierWrite` and `account` to each request. */
async function lockWrites(db, requests) {
  const { lock, fieldSet, clientId } = requests[0].write;
  const [lockKey] = Object.keys(lock ?? {});
  const clientIdKeys = requests.map(({ context, write }) => [context.businessId, write.clientId]);
  const accountKeys = requests.map(({ context, write }) => [
    context.businessId,
    write.lock?.[lockKey],
  ]);
  const [earlierWrites, accounts] = await Promise.all([
    clientId ? lockClientIds(db, clientIdKeys) : [],
    lockKey ? lockAccountsByKeys(db, lockKey, accountKeys, fieldSet) : [],
  ]);
  return requests.map((request, index) => ({
    earlierWrite: earlierWrites[index],
    account: accounts[index],
    ...request,
  }));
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

/** Returns a promise of each write's result. */
function applyWrites(db, lockedWrites) {
  if (!lockedWrites[0].write.isCombined)
    return lockedWrites.map((locked) => applyWrite(db, locked));
  // A repeat reads, which a combined statement cannot.
  return combineWrites(db, (batch) =>
    lockedWrites.map((locked) => applyWrite(locked.earlierWrite ? db : batch, locked)),
  );
}

/**
 * Runs `requests` of `{ context, write }` (see runWrite) in one transaction, and returns their
 * outcomes. All must have the same action.
 */
export async function runWrites({ pool, changeFeed }, requests, openingStatements) {
  async function applyAndLogWrites(db) {
    const lockedWrites = await lockWrites(db, requests);
    requireDistinctAccounts(lockedWrites);
    const results = await Promise.all(applyWrites(db, lockedWrites));
    // Each entry locks its business's log, and a fixed order cannot deadlock.
    combineWrites(db, (batch) => {
      for (const { context, entry } of sortBy(results, (result) => result.context.businessId)) {
        if (entry) batch.defer(appendEntry(batch, context, entry));
      }
    });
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
 * @param write.isCombined Optional. If true, `apply` is synchronous and runs inside combineWrites.
 */
export async function runWrite(context, write) {
  const [outcome] = await runWrites(context, [{ context, write }]);
  return outcome;
}
