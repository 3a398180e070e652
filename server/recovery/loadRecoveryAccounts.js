import { describeRecoveryAccount } from '@qistwar/core/rounds/installmentRows.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { loadFollowUpsByCustomerId } from './followUps.js';

const SCHEDULE_FIELDS = [
  'id',
  'productName',
  'advance',
  'totalPayable',
  'months',
  'installmentAmount',
  'firstDueDate',
  'dueDay',
  'paidAmount',
];

// Related rows are subqueries by key: given a join, the planner may scan the whole shop instead.
const SELECT_RECOVERY_ACCOUNTS = prepareStatement(`
  SELECT c.id, c.name, c.mobile, c.alt_phone, c.address, c.area, c.assigned_member_id,
    (SELECT a.risk_score FROM accounts a WHERE a.business_id = $1 AND a.customer_id = c.id),
    EXISTS (SELECT FROM blacklist_entries b WHERE b.business_id = $1 AND b.customer_id = c.id)
      AS blacklisted,
    (SELECT coalesce(json_agg(plan), '[]') FROM (
      SELECT ${selectFields('p', SCHEDULE_FIELDS)} FROM plans p
      WHERE p.business_id = $1 AND p.customer_id = c.id AND p.balance > 0
      ORDER BY p.entry_number
    ) plan) AS plans,
    (SELECT coalesce(json_agg(guarantor), '[]') FROM (
      SELECT DISTINCT ON (g.id) g.id, g.name, g.mobile, coalesce(link.relation, g.relation) AS relation
      FROM (
        SELECT l.guarantor_id, l.relation FROM customer_guarantors l
        WHERE l.business_id = $1 AND l.customer_id = c.id
        UNION ALL
        SELECT l.guarantor_id, l.relation FROM plans p
        JOIN plan_guarantors l ON l.business_id = $1 AND l.plan_id = p.id
        WHERE p.business_id = $1 AND p.customer_id = c.id AND p.balance > 0
      ) link
      JOIN guarantors g ON g.business_id = $1 AND g.id = link.guarantor_id
      ORDER BY g.id, link.relation
    ) guarantor) AS guarantors
  FROM customers c WHERE c.business_id = $1 AND c.id = ANY($2)`);

/** Returns the result of core's describeRecoveryAccount for each of these customers that exists. */
export async function loadRecoveryAccounts(db, { businessId, today }, customerIds) {
  const [rows, followUpsByCustomerId] = await Promise.all([
    queryRows(db, SELECT_RECOVERY_ACCOUNTS, [businessId, customerIds]),
    loadFollowUpsByCustomerId(db, businessId, customerIds, today),
  ]);
  return rows.map(({ plans, guarantors, ...customer }) => {
    const followUp = followUpsByCustomerId[customer.id];
    return describeRecoveryAccount({ customer, plans, guarantors, followUp }, today);
  });
}
