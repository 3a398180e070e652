import { RuleError } from '../errors.js';
import { formatRupees } from '../money.js';
import { getInstallmentTotal } from '../schedule.js';
import { MAX_MONTHS } from '../terms.js';
import { FIELD_LABELS } from './fields.js';

const createBalanceError = (message) => new RuleError('invalid_balance', message);

function validateWithinTotal(subject, amount, terms) {
  const installmentTotal = getInstallmentTotal(terms);
  if (amount <= installmentTotal) return;
  throw createBalanceError(
    `${subject} ${formatRupees(amount)} is more than the total price less the advance, ${formatRupees(installmentTotal)}.`,
  );
}

function convertPaidAmount(paidAmount, terms, paidIncludesAdvance) {
  if (paidAmount > 0 && paidAmount <= MAX_MONTHS) {
    throw createBalanceError(
      `The amount paid, ${paidAmount}, looks like a number of installments. Write it in rupees.`,
    );
  }
  const openingAmount = paidIncludesAdvance ? paidAmount - terms.advance : paidAmount;
  validateWithinTotal('The amount paid', openingAmount, terms);
  if (openingAmount < 0) {
    throw createBalanceError(
      `The amount paid ${formatRupees(paidAmount)} is less than the advance that it should include.`,
    );
  }
  return openingAmount;
}

function convertCounts(values, terms) {
  const { months, installmentAmount } = terms;
  const excessField = ['paidCount', 'remainingCount'].find((field) => values[field] > months);
  if (excessField) {
    throw createBalanceError(
      `${FIELD_LABELS[excessField]} is ${values[excessField]}, but there are only ${months} in all.`,
    );
  }
  const { paidCount = months - values.remainingCount, remainingCount = months - paidCount } =
    values;
  if (paidCount + remainingCount !== months) {
    throw createBalanceError(
      `${paidCount} installments paid and ${remainingCount} left do not make ${months}.`,
    );
  }
  return paidCount === months ? getInstallmentTotal(terms) : paidCount * installmentAmount;
}

/**
 * Returns what was paid after the advance. It trusts the row's `balance` first, then `paidAmount`,
 * then `paidCount` and `remainingCount`. Throws a RuleError.
 */
export function deriveOpeningAmount(values, terms, paidIncludesAdvance) {
  const { balance, paidAmount } = values;
  if (balance !== undefined) {
    validateWithinTotal('The balance', balance, terms);
    return getInstallmentTotal(terms) - balance;
  }
  if (paidAmount !== undefined) return convertPaidAmount(paidAmount, terms, paidIncludesAdvance);
  return convertCounts(values, terms);
}
