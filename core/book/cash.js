import sumBy from 'lodash/sumBy.js';

/**
 * GET /cash of a member who sees only their own. `localPayments` are this device's payments that the
 * book lacks. As on the server, `inHand` leaves out the pending ones; `recordedClientIds` names the
 * Outbox items that it already includes.
 */
export function readBookCash({ cashBalance, recordedClientIds }, localPayments) {
  if (!cashBalance) return undefined;
  const sentPayments = localPayments.filter(
    ({ method, isPending }) => method === 'cash' && !isPending,
  );
  const inHand = cashBalance.inHand + sumBy(sentPayments, 'amount');
  return { items: [{ ...cashBalance, inHand }], nextCursor: null, recordedClientIds };
}
