import { createFieldError } from '../errors.js';
import { formatRupees } from '../money.js';

export const HANDOVER_STATUS_LABELS = {
  pending: 'Waiting',
  confirmed: 'Confirmed',
  rejected: 'Rejected',
};

/**
 * The most that a member can hand over, given `inHand` and their `pendingAmount` of unconfirmed
 * hand-overs; or, with `isReturn`, the most that the shop can give back to them.
 */
export function getHandoverLimit({ inHand, pendingAmount }, isReturn) {
  return Math.max(0, isReturn ? -inHand : inHand - pendingAmount);
}

export function validateHandover(balance, { amount, isReturn }) {
  const limit = getHandoverLimit(balance, isReturn);
  if (amount <= limit) return;
  const remainder = isReturn ? 'that the shop owes' : 'left to hand over';
  const message = `${formatRupees(amount)} is more than the ${formatRupees(limit)} ${remainder}.`;
  throw createFieldError('exceeds_cash_in_hand', 'amount', message);
}
