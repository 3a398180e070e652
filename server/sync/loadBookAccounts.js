import { BOOK_CUSTOMER_FIELDS, BOOK_PLAN_FIELDS } from '@qistwar/core/book/accountFormat.js';
import groupBy from 'lodash/groupBy.js';
import without from 'lodash/without.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { buildFollowUp, CUSTOMERS_WITH_ACCOUNTS, FOLLOW_UP_COLUMN } from '../recovery/followUps.js';

const CUSTOMER_TABLE_FIELDS = without(BOOK_CUSTOMER_FIELDS, 'riskScore', 'blacklistReason');
const PLAN_TABLE_FIELDS = without(BOOK_PLAN_FIELDS, 'guarantors', 'agreementNumber');

const GUARANTOR_CONTACT = `(
  SELECT json_build_object('id', g.id, 'name', g.name, 'mobile', g.mobile,
                           'relation', coalesce(l.relation, g.relation))
  FROM guarantors g WHERE g.business_id = $1 AND g.id = l.guarantor_id)`;

// Each related row is a subquery by key, whose plan does not depend on the table's statistics.
const SELECT_CUSTOMERS = prepareStatement(`
  SELECT ${selectFields('c', CUSTOMER_TABLE_FIELDS)}, a.risk_score,
         (SELECT reason FROM blacklist_entries WHERE business_id = $1 AND customer_id = c.id)
           AS blacklist_reason,
         (SELECT coalesce(json_agg(${GUARANTOR_CONTACT}), '[]') FROM customer_guarantors l
          WHERE l.business_id = $1 AND l.customer_id = c.id) AS guarantors,
         ${FOLLOW_UP_COLUMN} AS follow_up
  FROM ${CUSTOMERS_WITH_ACCOUNTS}`);

const SELECT_OPEN_PLANS = prepareStatement(`
  SELECT ${selectFields('p', PLAN_TABLE_FIELDS)}, p.customer_id,
         (SELECT number FROM agreements WHERE business_id = $1 AND plan_id = p.id)
           AS agreement_number,
         (SELECT coalesce(json_agg(${GUARANTOR_CONTACT} ORDER BY l.seq), '[]') FROM plan_guarantors l
          WHERE l.business_id = $1 AND l.plan_id = p.id) AS guarantors
  FROM plans p WHERE p.business_id = $1 AND p.customer_id = ANY($2) AND p.balance > 0
  ORDER BY p.entry_number`);

/** Returns the book accounts (core/book/accountFormat.js) of those `customerIds` that still exist. */
export async function loadBookAccounts(db, { businessId, today }, customerIds) {
  if (customerIds.length === 0) return [];
  const [customers, plans] = await Promise.all([
    queryRows(db, SELECT_CUSTOMERS, [businessId, customerIds, today]),
    queryRows(db, SELECT_OPEN_PLANS, [businessId, customerIds]),
  ]);
  const plansByCustomerId = groupBy(plans, 'customerId');
  return customers.map(({ guarantors, followUp, ...customer }) => ({
    customer,
    guarantors,
    plans: plansByCustomerId[customer.id] ?? [],
    followUp: buildFollowUp(followUp),
  }));
}
