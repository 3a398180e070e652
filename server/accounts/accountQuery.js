import { selectArray, selectFields, selectObject } from '../database/rows.js';

export const PERSON_FIELDS = [
  'id',
  'name',
  'fatherName',
  'cnic',
  'mobile',
  'altPhone',
  'address',
  'occupation',
  'monthlyIncome',
  'cnicFrontFileId',
  'cnicBackFileId',
  'createdAt',
  'updatedAt',
];
const CUSTOMER_FIELDS = [...PERSON_FIELDS, 'clientId', 'area', 'assignedMemberId', 'createdBy'];

export const PRODUCT_FIELDS = [
  'productName',
  'category',
  'serial',
  'engineNumber',
  'chassisNumber',
  'registrationNumber',
  'khataNumber',
];
export const TERM_FIELDS = [
  'cashPrice',
  'advance',
  'advanceMethod',
  'markupPct',
  'pricingBasis',
  'months',
  'totalPayable',
  'installmentAmount',
  'saleDate',
  'firstDueDate',
  'dueDay',
  'openingAmount',
];
export const PLAN_FIELDS = [
  'id',
  'clientId',
  'customerId',
  ...PRODUCT_FIELDS,
  ...TERM_FIELDS,
  'importId',
  'createdBy',
  'createdAt',
];
export const PAYMENT_FIELDS = [
  'id',
  'clientId',
  'planId',
  'amount',
  'date',
  'method',
  'note',
  'reference',
  'receivedBy',
  'createdAt',
  'deletedAt',
  'deletedBy',
  'deleteReason',
];
const EVENT_FIELDS = [
  'kind',
  'date',
  'reason',
  'amount',
  'itemValue',
  'refund',
  'refundMethod',
  'changes',
  'createdBy',
  'createdAt',
];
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

/** A customer's columns, for a query on `customers c` that left-joins `blacklist_entries b`. */
export const CUSTOMER_COLUMNS = `${selectFields('c', CUSTOMER_FIELDS)},
  b.reason IS NOT NULL AS blacklisted, b.reason AS "blacklistReason"`;

const PAYMENTS = `
  SELECT ${selectFields('y', PAYMENT_FIELDS)} FROM payments y
  WHERE y.business_id = p.business_id AND y.plan_id = p.id ORDER BY y.entry_number`;

const EVENTS = `
  SELECT ${selectFields('e', EVENT_FIELDS)} FROM plan_events e
  WHERE e.business_id = p.business_id AND e.plan_id = p.id ORDER BY e.entry_number`;

const PLAN_GUARANTOR_LINKS = `
  SELECT l.guarantor_id AS "guarantorId", l.relation FROM plan_guarantors l
  WHERE l.business_id = p.business_id AND l.plan_id = p.id ORDER BY l.seq`;

const CUSTOMER_GUARANTOR_LINKS = `
  SELECT l.guarantor_id AS "guarantorId", l.relation FROM customer_guarantors l
  WHERE l.business_id = c.business_id AND l.customer_id = c.id`;

const PLANS = `
  SELECT ${selectFields('p', PLAN_FIELDS)},
         ${selectObject(selectFields('p', STORED_PLAN_FIELDS))} AS stored,
         ${selectArray(PAYMENTS)} AS payments,
         ${selectArray(EVENTS)} AS events,
         ${selectArray(PLAN_GUARANTOR_LINKS)} AS "guarantorLinks"
  FROM plans p
  WHERE p.business_id = c.business_id AND p.customer_id = c.id ORDER BY p.entry_number`;

/**
 * Selects accounts as `{ customer, stored, guarantorLinks, plans }`, the input of core's
 * replayAccount. `stored`, on the account and on each plan, holds the figures last saved. It is one
 * statement, so that an account is read from one snapshot.
 */
export const SELECT_ACCOUNTS = `
  SELECT ${selectObject(CUSTOMER_COLUMNS)} AS customer,
         ${selectObject(selectFields('a', STORED_ACCOUNT_FIELDS))} AS stored,
         ${selectArray(CUSTOMER_GUARANTOR_LINKS)} AS guarantor_links,
         ${selectArray(PLANS)} AS plans
  FROM customers c
  JOIN accounts a ON a.business_id = c.business_id AND a.customer_id = c.id
  LEFT JOIN blacklist_entries b ON b.business_id = c.business_id AND b.customer_id = c.id
  WHERE c.business_id = $1`;
