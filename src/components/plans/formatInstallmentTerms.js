import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { getInstallmentTotal, getLastInstallmentAmount } from '@qistwar/core/schedule.js';

/** Returns text that sums exactly, `Rs 10,000 × 6` or `Rs 8,334 × 5 + 8,330`, or `Paid in full`. */
export function formatInstallmentTerms(terms) {
  if (getInstallmentTotal(terms) === 0) return 'Paid in full';
  const { installmentAmount, months } = terms;
  const lastAmount = getLastInstallmentAmount(terms);
  return lastAmount === installmentAmount || months === 1
    ? `${formatRupees(lastAmount)} × ${months}`
    : `${formatRupees(installmentAmount)} × ${months - 1} +\u00a0${formatAmount(lastAmount)}`;
}
