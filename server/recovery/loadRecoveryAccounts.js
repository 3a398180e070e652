import { describeRecoveryAccount } from '@qistwar/core/rounds/installmentRows.js';
import chunk from 'lodash/chunk.js';
import { SCHEDULE_FIELDS } from '../accounts/accountFields.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { selectArray, selectFields, selectObject } from '../database/rows.js';
import { buildFollowUp, CUSTOMERS_WITH_ACCOUNTS, FOLLOW_UP_COLUMN } from './followUps.js';

// With more batches at once, Node is the bottleneck.
const MAX_BATCH_COUNT = 2;
export const MIN_BATCH_SIZE = 15;

const OPEN_PLANS = `
  SELECT ${selectFields('p', ['id', 'productName', 'paidAmount', ...SCHEDULE_FIELDS])} FROM plans p
  WHERE p.business_id = $1 AND p.customer_id = c.id AND p.balance > 0 ORDER BY p.entry_number`;

const GUARANTORS = `
  SELECT g.id, g.name, g.mobile, coalesce(link.relation, g.relation) AS relation FROM (
    SELECT DISTINCT ON (guarantor_id) * FROM (
      SELECT guarantor_id, relation FROM customer_guarantors
      WHERE business_id = $1 AND customer_id = c.id
      UNION ALL
      SELECT guarantor_id, relation FROM plan_guarantors
      WHERE business_id = $1 AND plan_id = ANY(open_plans.ids)
    ) links ORDER BY guarantor_id, relation
  ) link, LATERAL (SELECT * FROM guarantors WHERE business_id = $1 AND id = guarantor_id LIMIT 1) g`;

// Related rows are subqueries by key: given a join, the planner may scan the whole shop instead.
const SELECT_RECOVERY_ACCOUNTS = prepareStatement(`
  SELECT c.id, c.name, c.mobile, c.alt_phone, c.address, c.area, c.assigned_member_id, a.risk_score,
    EXISTS (SELECT FROM blacklist_entries b WHERE b.business_id = $1 AND b.customer_id = c.id)
      AS blacklisted,
    (SELECT ${selectObject(`open_plans.plans, ${selectArray(GUARANTORS)} AS guarantors`)} FROM (
       SELECT coalesce(json_agg(plan), '[]') AS plans, array_agg(id) AS ids FROM (${OPEN_PLANS}) plan
     ) open_plans) AS debts,
    ${FOLLOW_UP_COLUMN} AS follow_up
  FROM ${CUSTOMERS_WITH_ACCOUNTS}`);

/** Returns the result of core's describeRecoveryAccount for each of these customers that exists. */
export async function loadRecoveryAccounts(db, { businessId, today }, customerIds) {
  if (customerIds.length === 0) return [];
  const rows = await queryRows(db, SELECT_RECOVERY_ACCOUNTS, [businessId, customerIds, today]);
  return rows.map((row) =>
    describeRecoveryAccount(
      { customer: row, followUp: buildFollowUp(row.followUp), ...row.debts },
      today,
    ),
  );
}

/** loadRecoveryAccounts on several connections at once, and so not from one snapshot. */
export async function loadRecoveryAccountsInParallel(pool, context, customerIds) {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(customerIds.length / MAX_BATCH_COUNT));
  const batches = await Promise.all(
    chunk(customerIds, batchSize).map((ids) => loadRecoveryAccounts(pool, context, ids)),
  );
  return batches.flat();
}
