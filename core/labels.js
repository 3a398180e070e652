import { formatAmount } from './money.js';

// The keys of each table are the values that the API and the database use.

export const ROLE_LABELS = { owner: 'Owner', staff: 'Staff', recovery: 'Recovery agent' };

export const CATEGORY_LABELS = {
  mobile: 'Mobile',
  electronics: 'Electronics',
  furniture: 'Furniture',
  appliance: 'Appliance',
  motorcycle: 'Motorcycle',
  other: 'Other',
};

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  mobile_wallet: 'Mobile wallet',
};

export const PLAN_STATUS_LABELS = {
  active: 'Active',
  completed: 'Completed',
  defaulted: 'Defaulted',
  cancelled: 'Cancelled',
};

export const INSTALLMENT_STATUS_LABELS = {
  pending: 'Pending',
  partial: 'Partial',
  paid: 'Paid',
  overdue: 'Overdue',
};

export const CLOSE_KIND_LABELS = {
  settled: 'Settled',
  written_off: 'Written off',
  repossessed: 'Repossessed',
};

export const CLOSURE_KIND_LABELS = { ...CLOSE_KIND_LABELS, cancelled: 'Cancelled' };

export const PLAN_EVENT_LABELS = {
  ...CLOSURE_KIND_LABELS,
  reopened: 'Reopened',
  set_active: 'Set active',
  edited: 'Edited',
};

export const RISK_BAND_LABELS = { low: 'Low risk', medium: 'Medium risk', high: 'High risk' };

/** Formats a count with its noun: `1 plan`, `1,200 plans`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatAmount(count)} ${count === 1 ? singular : plural}`;
}
