import { createFieldError, RuleError } from './errors.js';
import { formatRupees } from './money.js';

const isOpen = (plan) => plan.balance > 0;

// Each rule takes a replayed plan and returns why the action is refused, or null.
const REFUSAL_RULES = {
  editTerms(plan) {
    if (plan.closure) return 'The terms of a closed or cancelled plan cannot be changed.';
    if (plan.agreement?.signed) return 'The agreement is signed, so the terms cannot be changed.';
    const hasPayment = plan.payments.some((payment) => !payment.deletedAt);
    return hasPayment ? 'A payment has been recorded, so the terms cannot be changed.' : null;
  },
  setActive: (plan) =>
    isOpen(plan) && plan.status === 'defaulted'
      ? null
      : 'Only an open, defaulted plan can be set active.',
  close: (plan) => (isOpen(plan) ? null : 'This plan has no balance left to close.'),
  cancel: (plan) => (plan.closure ? 'This plan is already closed or cancelled.' : null),
  reopen(plan) {
    if (!plan.closure) return 'Only a closed or cancelled plan can be reopened.';
    return plan.closure.refund > 0 ? 'Money was refunded, so this plan cannot be reopened.' : null;
  },
  deletePayment: (plan) => (plan.closure ? 'Reopen this plan before deleting a payment.' : null),
};

/** `action` is one of editTerms, setActive, close, cancel, reopen and deletePayment. */
export const findPlanActionRefusal = (plan, action) => REFUSAL_RULES[action](plan);

export const isPlanActionAllowed = (plan, action) => findPlanActionRefusal(plan, action) === null;

export function validatePlanAction(plan, action) {
  const refusal = findPlanActionRefusal(plan, action);
  if (refusal) throw new RuleError('action_not_allowed', refusal);
}

/** `expectedBalance`, if given, is the balance that the user saw when they confirmed an action. */
export function validateExpectedBalance(plan, expectedBalance) {
  if ((expectedBalance ?? plan.balance) === plan.balance) return;
  const message = `The balance has just changed to ${formatRupees(plan.balance)}. Check the figures and try again.`;
  throw new RuleError('plan_changed', message);
}

/** All the money received for a plan, which is the most that a cancellation can refund. */
export const getReceivedAmount = (plan) => plan.advance + plan.paidAmount;

export function validateRefund(plan, refund) {
  const receivedAmount = getReceivedAmount(plan);
  if (refund > receivedAmount) {
    const message = `The refund cannot be more than the ${formatRupees(receivedAmount)} received.`;
    throw createFieldError('refund_exceeds_received', 'refund', message);
  }
}

/**
 * Returns why only the owner may change `plan` to `terms`, or null if staff may too. These edits
 * could otherwise hide cash that a member took, or reprice a sale that is already part paid.
 */
export function findOwnerOnlyEdit(plan, terms) {
  if (plan.openingAmount > 0 || terms.openingAmount > 0 || plan.importId) {
    return 'Only the owner can change the terms of a sale that was already running.';
  }
  if (terms.advance < plan.advance) return 'Only the owner can lower an advance.';
  const movesAdvance =
    terms.advanceMethod !== plan.advanceMethod || terms.saleDate !== plan.saleDate;
  return plan.advance > 0 && movesAdvance
    ? 'Only the owner can change how or when an advance was paid.'
    : null;
}
