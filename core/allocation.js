import { formatDay } from './days.js';
import { createFieldError } from './errors.js';
import { formatRupees } from './money.js';

/**
 * Splits `amount` over the oldest unpaid installments, given that `paidBefore` is already paid.
 * Returns `[{ installmentId, seq, dueDate, amount, remaining }]`, where `remaining` is what that
 * installment still lacks afterwards.
 */
export function allocatePayment(installments, paidBefore, amount) {
  const paidAfter = paidBefore + amount;
  const allocations = [];
  let cumulativeEnd = 0;
  for (const { id, seq, dueDate, amount: installmentAmount } of installments) {
    if (cumulativeEnd >= paidAfter) break;
    const cumulativeStart = cumulativeEnd;
    cumulativeEnd += installmentAmount;
    const share = Math.min(cumulativeEnd, paidAfter) - Math.max(cumulativeStart, paidBefore);
    if (share <= 0) continue;
    const remaining = Math.max(0, cumulativeEnd - paidAfter);
    allocations.push({ installmentId: id, seq, dueDate, amount: share, remaining });
  }
  return allocations;
}

export const describeOverpayment = (plan, amount) =>
  `${formatRupees(amount)} exceeds balance of ${formatRupees(plan.balance)}.`;

/** Throws a RuleError unless `plan` (with `balance`, `saleDate`, `closure`) can take the payment. */
export function validatePayment(plan, { amount, date }, today) {
  if (plan.closure) {
    const state = plan.closure.kind === 'cancelled' ? 'cancelled' : 'closed';
    throw createFieldError('plan_closed', 'amount', `This plan is ${state} and takes no payments.`);
  }
  if (amount > plan.balance) {
    throw createFieldError('exceeds_balance', 'amount', describeOverpayment(plan, amount));
  }
  if (date > today) {
    throw createFieldError('invalid_date', 'date', 'The payment date cannot be after today.');
  }
  if (date < plan.saleDate) {
    const message = `The payment date cannot be before the sale on ${formatDay(plan.saleDate)}.`;
    throw createFieldError('invalid_date', 'date', message);
  }
}
