import { createFieldError, RuleError } from './errors.js';
import { formatRupees } from './money.js';

/** Throws a RuleError unless `appliedAmount` of `heldPayment` can be applied and the rest returned. */
export function validateResolution(heldPayment, appliedAmount) {
  if (heldPayment.status === 'resolved') {
    throw new RuleError('already_resolved', 'This payment has already been resolved.');
  }
  if (appliedAmount > heldPayment.amount) {
    const message = `Apply at most the ${formatRupees(heldPayment.amount)} that was taken.`;
    throw createFieldError('exceeds_held_amount', 'appliedAmount', message);
  }
}

/** The day that the money was taken or, if `plan` cannot take that date, the nearest one it can. */
export function getAppliedDate({ date }, plan, today) {
  if (date > today) return today;
  return date < plan.saleDate ? plan.saleDate : date;
}
