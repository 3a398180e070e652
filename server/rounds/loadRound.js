import { addDays, getDayStart } from '@qistwar/core/days.js';
import { buildRound, MAX_ROUND_ACCOUNTS } from '@qistwar/core/rounds/round.js';
import uniq from 'lodash/uniq.js';
import { INDEXED_DUE_DATE } from '../accounts/accountQuery.js';
import { createParameters, queryRows } from '../database/query.js';
import { readSnapshot } from '../database/runTransaction.js';
import { loadRecoveryAccounts } from '../recovery/loadRecoveryAccounts.js';
import { buildCustomerCondition } from '../recovery/recoveryFilter.js';
import { loadCollectedAmount } from './loadCollectedAmount.js';

// An older broken promise is still found, through the amount that its account has due.
const RECENT_PROMISE_DAYS = 30;

// Each returns a condition for the `customers c` who may be on the round. Core decides who is.
const CANDIDATE_CONDITIONS = [
  (today, bind) => `c.id IN (
    SELECT customer_id FROM accounts a WHERE business_id = $1 AND ${INDEXED_DUE_DATE} <= ${bind(today)})`,
  (today, bind) => `c.id IN (
    SELECT customer_id FROM visits WHERE business_id = $1 AND promised_date
      BETWEEN ${bind(addDays(today, -RECENT_PROMISE_DAYS))} AND ${bind(today)})`,
  // With OR, the scan in area order stops at the limit. A UNION would look up everyone who has paid.
  (today, bind) => `(
    c.id IN (SELECT customer_id FROM visits
             WHERE business_id = $1 AND visited_at >= ${bind(getDayStart(today))})
    OR c.id IN (SELECT customer_id FROM accounts
                WHERE business_id = $1 AND last_paid_on = ${bind(today)}))`,
];

async function selectCandidateIds(db, { businessId, today, query }, buildCondition) {
  const { values, bind } = createParameters(businessId);
  const rows = await queryRows(
    db,
    `SELECT c.id FROM customers c
     WHERE ${buildCustomerCondition(query, bind)} AND ${buildCondition(today, bind)}
     ORDER BY c.area_key, c.id LIMIT ${MAX_ROUND_ACCOUNTS + 1}`,
    values,
  );
  return rows.map((row) => row.id);
}

export function loadRound(context) {
  return readSnapshot(context.pool, async (db) => {
    const idLists = await Promise.all(
      CANDIDATE_CONDITIONS.map((buildCondition) => selectCandidateIds(db, context, buildCondition)),
    );
    const accounts = await loadRecoveryAccounts(db, context, uniq(idLists.flat()));
    const round = buildRound(accounts, context.today, await loadCollectedAmount(db, context));
    const hasMoreCandidates = idLists.some((ids) => ids.length > MAX_ROUND_ACCOUNTS);
    return { ...round, isTruncated: round.isTruncated || hasMoreCandidates };
  });
}
