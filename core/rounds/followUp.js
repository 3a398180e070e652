import pick from 'lodash/pick.js';
import { CUSTOMER_REMINDER_KINDS } from '../messages/messageKinds.js';
import { describePromise } from './promises.js';

// A follow-up is the part of an account's history that the recovery lists need:
// `{ lastRemindedAt?, lastVisit?, promise?, payments? }`. `promise` is the latest one, and
// `payments` are those dated from its visit day or, without a promise, from the day of loading.

export const LAST_VISIT_FIELDS = ['outcome', 'note', 'visitedAt'];
export const PROMISE_FIELDS = [
  'promisedDate',
  'promisedAmount',
  'visitedAt',
  'visitedBy',
  'createdAt',
];
export const RECENT_PAYMENT_FIELDS = ['amount', 'date', 'createdAt', 'receivedBy'];

export function addReminder(followUp, { kind, sentAt }) {
  if (!CUSTOMER_REMINDER_KINDS.includes(kind)) return followUp;
  return { ...followUp, lastRemindedAt: sentAt };
}

export function addVisit(followUp, visit) {
  const updated = { ...followUp, lastVisit: pick(visit, LAST_VISIT_FIELDS) };
  if (visit.outcome === 'promised') updated.promise = pick(visit, PROMISE_FIELDS);
  return updated;
}

export function addPayment(followUp, payment) {
  const payments = [...(followUp?.payments ?? []), pick(payment, RECENT_PAYMENT_FIELDS)];
  return { ...followUp, payments };
}

/** Returns the state of a follow-up, which may be absent, on `today`. */
export function describeFollowUp(followUp, today) {
  const { lastRemindedAt = null, lastVisit = null, promise, payments = [] } = followUp ?? {};
  return {
    lastRemindedAt,
    lastVisit,
    promise: promise ? describePromise(promise, payments, today) : null,
    todaysPayments: payments.filter(({ date }) => date === today),
  };
}
