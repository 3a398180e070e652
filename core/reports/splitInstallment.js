import clamp from 'lodash/clamp.js';

/**
 * Returns how much of an installment counts as `collected` and as `forgiven` in a report. What an
 * opening amount covers is neither, and nor is any part of a cancelled plan.
 */
export function splitInstallment(plan, { seq, amount, paid, outstanding }) {
  if (plan.status === 'cancelled') return { collected: 0, forgiven: 0 };
  const openingShare = clamp(plan.openingAmount - (seq - 1) * plan.installmentAmount, 0, paid);
  return { collected: paid - openingShare, forgiven: amount - paid - outstanding };
}
