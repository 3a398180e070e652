import mapValues from 'lodash/mapValues.js';
import { selectArray, selectFields, selectObject } from '../database/rows.js';
import { ACCOUNT_FIELD_SETS, CUSTOMER_FIELDS } from './accountFields.js';

const STORED_PLAN_FIELDS = [
  'status',
  'paidAmount',
  'balance',
  'forgivenAmount',
  'closureKind',
  'closedOn',
];
const STORED_ACCOUNT_FIELDS = [
  'balance',
  'arrears',
  'riskScore',
  'nextDueDate',
  'reviewOn',
  'lastPaidOn',
];

/** The next due date of `accounts a`, as in the index accounts_by_due_date. */
export const INDEXED_DUE_DATE = "coalesce(a.next_due_date, '2199-12-31')";

const BLACKLIST_COLUMNS = 'b.reason IS NOT NULL AS blacklisted, b.reason AS "blacklistReason"';

/** A customer's columns, for a query on `customers c` that left-joins `blacklist_entries b`. */
export const CUSTOMER_COLUMNS = `${selectFields('c', CUSTOMER_FIELDS)}, ${BLACKLIST_COLUMNS}`;

const selectPlanRecords = (table, fields) => `
  SELECT ${selectFields('r', fields)} FROM ${table} r
  WHERE r.business_id = p.business_id AND r.plan_id = p.id ORDER BY r.entry_number`;

const PLAN_GUARANTOR_LINKS = `
  SELECT l.guarantor_id AS "guarantorId", l.relation FROM plan_guarantors l
  WHERE l.business_id = p.business_id AND l.plan_id = p.id ORDER BY l.seq`;

const CUSTOMER_GUARANTOR_LINKS = `
  SELECT l.guarantor_id AS "guarantorId", l.relation FROM customer_guarantors l
  WHERE l.business_id = c.business_id AND l.customer_id = c.id`;

const selectPlans = (fields) => `
  SELECT ${selectFields('p', fields.plan)},
         ${selectObject(selectFields('p', STORED_PLAN_FIELDS))} AS stored,
         ${selectArray(selectPlanRecords('payments', fields.payment))} AS payments,
         ${selectArray(selectPlanRecords('plan_events', fields.event))} AS events,
         ${selectArray(PLAN_GUARANTOR_LINKS)} AS "guarantorLinks"
  FROM plans p
  WHERE p.business_id = c.business_id AND p.customer_id = c.id ORDER BY p.entry_number`;

// PostgreSQL skips the blacklist's join when none of its columns is selected.
function selectCustomer({ customer, includesBlacklist }) {
  const columns = selectFields('c', customer);
  return selectObject(includesBlacklist ? `${columns}, ${BLACKLIST_COLUMNS}` : columns);
}

const selectAccounts = (fields) => `
  SELECT ${selectCustomer(fields)} AS customer,
         ${selectObject(selectFields('a', STORED_ACCOUNT_FIELDS))} AS stored,
         ${selectArray(CUSTOMER_GUARANTOR_LINKS)} AS guarantor_links,
         ${selectArray(selectPlans(fields))} AS plans
  FROM customers c
  JOIN accounts a ON a.business_id = c.business_id AND a.customer_id = c.id
  LEFT JOIN blacklist_entries b ON b.business_id = c.business_id AND b.customer_id = c.id
  WHERE c.business_id = $1`;

/**
 * Each selects accounts as `{ customer, stored, guarantorLinks, plans }`, the input of core's
 * replayAccount. `stored`, on the account and on each plan, holds the figures last saved. It is one
 * statement, so that an account is read from one snapshot.
 */
export const SELECT_ACCOUNTS_BY_FIELD_SET = mapValues(ACCOUNT_FIELD_SETS, selectAccounts);
