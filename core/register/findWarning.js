import { formatRupees } from '../money.js';
import { getInstallmentTotal } from '../schedule.js';
import { CLOSED_WORDS } from './headingPhrases.js';
import { createWordSet, splitWords } from './words.js';

const closedWords = createWordSet(CLOSED_WORDS);

/** Returns a remark on a row that is imported although the owner should look at it, or null. */
export function findWarning(values, plan) {
  const { paidAmount, status = '' } = values;
  const { openingAmount, advance, months, installmentAmount } = plan;
  const balance = getInstallmentTotal(plan) - openingAmount;
  if (balance > 0 && splitWords(status).some((word) => closedWords.has(word))) {
    return `The register says “${status}”, but the account comes in as owing ${formatRupees(balance)}.`;
  }
  if (values.balance > 0 && values.balance <= months) {
    return `The balance is taken as ${formatRupees(balance)}, not as a number of installments.`;
  }
  if (paidAmount !== undefined && ![openingAmount, openingAmount + advance].includes(paidAmount)) {
    return `The amount paid ${formatRupees(paidAmount)} does not fit the balance ${formatRupees(balance)}. The balance is used.`;
  }
  const lastAmount = getInstallmentTotal(plan) - installmentAmount * (months - 1);
  return lastAmount > 0 && Math.abs(lastAmount - installmentAmount) > months
    ? `The last installment is ${formatRupees(lastAmount)}, so that the total price is met exactly.`
    : null;
}
