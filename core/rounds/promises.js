import sumBy from 'lodash/sumBy.js';
import { getBusinessDay } from '../days.js';

export const PROMISE_STATUS_LABELS = {
  open: 'Promised',
  kept: 'Promise kept',
  broken: 'Promise broken',
};

/**
 * On the day of the visit, order decides: "2,000 now and 8,000 on Friday" is a payment and then a
 * promise, and that payment is no part of the 8,000. The visitor's own entries reach the server in
 * order. Another member's payment can arrive while the promise waits in an Outbox, so it is
 * compared with the time of the visit.
 */
function isPaidAfterVisit(payment, promise, visitDay) {
  if (payment.date !== visitDay) return payment.date > visitDay;
  const isByVisitor = payment.receivedBy === promise.visitedBy;
  const promisedAt = isByVisitor ? promise.createdAt : promise.visitedAt;
  return new Date(payment.createdAt) > new Date(promisedAt);
}

/**
 * Adds `status` and `remainingAmount` to a promise, from the customer's payments alone. A late
 * payment lowers `remainingAmount` but leaves the promise broken.
 */
export function describePromise(promise, payments, today) {
  const { promisedDate, promisedAmount } = promise;
  const visitDay = getBusinessDay(promise.visitedAt);
  const counted = payments.filter(
    (payment) => !payment.deletedAt && isPaidAfterVisit(payment, promise, visitDay),
  );
  const paidInTime = sumBy(counted, ({ date, amount }) => (date <= promisedDate ? amount : 0));
  const unkeptStatus = promisedDate < today ? 'broken' : 'open';
  return Object.assign({}, promise, {
    status: paidInTime >= promisedAmount ? 'kept' : unkeptStatus,
    remainingAmount: Math.max(0, promisedAmount - sumBy(counted, 'amount')),
  });
}
