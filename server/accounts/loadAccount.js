import mapValues from 'lodash/mapValues.js';
import { prepareStatement, queryRow, queryRows } from '../database/query.js';
import { queryByKeys } from '../database/queryByKeys.js';
import { SELECT_ACCOUNTS_BY_FIELD_SET } from './accountQuery.js';

// SQL for the customer id behind each kind of selector, whose value is $2.
const CUSTOMER_ID_BY_SELECTOR = {
  customerId: '$2',
  planId: '(SELECT customer_id FROM plans WHERE business_id = $1 AND id = $2)',
  paymentId: `(SELECT customer_id FROM plans WHERE business_id = $1
               AND id = (SELECT plan_id FROM payments WHERE business_id = $1 AND id = $2))`,
};

const LOAD_STATEMENTS = mapValues(SELECT_ACCOUNTS_BY_FIELD_SET, (selectAccounts) =>
  mapValues(CUSTOMER_ID_BY_SELECTOR, (customerId) =>
    prepareStatement(`${selectAccounts} AND c.id = ${customerId}`),
  ),
);

const LOCK_STATEMENTS = mapValues(CUSTOMER_ID_BY_SELECTOR, (customerId) =>
  prepareStatement(
    `SELECT FROM accounts WHERE business_id = $1 AND customer_id = ${customerId} FOR UPDATE`,
  ),
);

/**
 * Returns the account of `{ customerId }`, `{ planId }` or `{ paymentId }`, or undefined. `fieldSet`
 * is a key of ACCOUNT_FIELD_SETS.
 */
export function loadAccount(db, businessId, selector, fieldSet = 'all') {
  const [[key, id]] = Object.entries(selector);
  return queryRow(db, LOAD_STATEMENTS[fieldSet][key], [businessId, id]);
}

/**
 * Locks and returns the account of each `[businessId, id]` in `keys`, where `selectorKey` says what
 * the ids are. The load is a statement of its own, so that it sees what a lock's last holder committed.
 */
export function lockAccountsByKeys(db, selectorKey, keys, fieldSet = 'all') {
  db.defer(queryByKeys(db, LOCK_STATEMENTS[selectorKey], keys));
  return queryByKeys(db, LOAD_STATEMENTS[fieldSet][selectorKey], keys);
}

export async function lockAccount(db, businessId, selector) {
  const [[key, id]] = Object.entries(selector);
  const [account] = await lockAccountsByKeys(db, key, [[businessId, id]]);
  return account;
}

export function loadAccounts(db, businessId, customerIds, fieldSet = 'all') {
  const statement = `${SELECT_ACCOUNTS_BY_FIELD_SET[fieldSet]} AND c.id = ANY($2)`;
  return queryRows(db, statement, [businessId, customerIds]);
}

export const findPlan = (account, planId) => account.plans.find((plan) => plan.id === planId);
