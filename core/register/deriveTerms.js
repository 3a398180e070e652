import { RuleError } from '../errors.js';
import { formatRupees, MAX_AMOUNT } from '../money.js';
import { calculateTerms, deriveMarkupPct, MAX_MARKUP_PCT, MAX_MONTHS } from '../terms.js';

const ROUNDING_STEPS = [1000, 500, 100, 50, 10, 5, 1];

const isKnown = (value) => value !== undefined;
const createTermsError = (message) => new RuleError('invalid_terms', message);

/** Returns the cash price plus the row's markup, or undefined. */
function addMarkup({ cashPrice, markupAmount, markupPct, advance }) {
  if (isKnown(markupAmount)) return cashPrice + markupAmount;
  if (!isKnown(markupPct) || !isKnown(advance)) return undefined;
  return calculateTerms({ cashPrice, advance, markupPct, months: 1 }).totalPayable;
}

/** Returns the total price where the row states or implies one without using the installments. */
function findTotalPayable(figures) {
  const { totalPayable, cashPrice, advance, months, installmentAmount } = figures;
  if (isKnown(totalPayable) || !isKnown(cashPrice)) return { totalPayable, cashPrice };
  const markedUp = { totalPayable: addMarkup(figures), cashPrice };
  // A lone price is the total price, and the markup stays unknown.
  const totalPriceOnly = { totalPayable: cashPrice };
  if (!isKnown(months) || !isKnown(installmentAmount)) {
    return isKnown(markedUp.totalPayable) ? markedUp : totalPriceOnly;
  }
  // A stated price wins over the sum of the installments if they only round it.
  const fitsMarkup = !isKnown(advance) || isRoundedShare({ ...figures, ...markedUp });
  if (isKnown(markedUp.totalPayable) && fitsMarkup) return markedUp;
  const isRoundingOnly = Math.abs(advance + months * installmentAmount - cashPrice) < months;
  return isRoundingOnly ? totalPriceOnly : { cashPrice };
}

/** Fills in the one unknown term. A difference under one rupee a month is rounding. */
function deriveFourthTerm(terms) {
  const { totalPayable, advance, months, installmentAmount } = terms;
  const installmentTotal = totalPayable - advance;
  if (!isKnown(totalPayable)) return { totalPayable: advance + months * installmentAmount };
  if (!isKnown(installmentAmount))
    return { installmentAmount: Math.ceil(installmentTotal / months) };
  if (!isKnown(advance)) {
    const remainder = totalPayable - months * installmentAmount;
    return { advance: remainder < months ? 0 : remainder };
  }
  const fullMonths = Math.floor(installmentTotal / installmentAmount);
  const hasShortMonth = installmentTotal % installmentAmount >= fullMonths;
  return { months: hasShortMonth ? fullMonths + 1 : fullMonths };
}

/** True if the installment is the exact monthly share, rounded up or to the nearest round figure. */
function isRoundedShare({ totalPayable, advance, months, installmentAmount }) {
  const step = ROUNDING_STEPS.find((candidate) => installmentAmount % candidate === 0);
  const excess = installmentAmount * months - (totalPayable - advance);
  const isWithinStep = excess < step * months && -excess <= Math.max(step / 2, 1) * months;
  return isWithinStep && Math.abs(excess) < installmentAmount;
}

function createMismatchError({ totalPayable, advance, months, installmentAmount }) {
  const sum = formatRupees(advance + months * installmentAmount);
  return createTermsError(
    `Advance ${formatRupees(advance)} plus ${months} × ${formatRupees(installmentAmount)} makes ${sum}, but the total price is ${formatRupees(totalPayable)}.`,
  );
}

function validateLimits({ totalPayable, advance, months, installmentAmount }) {
  const installmentTotal = totalPayable - advance;
  if (totalPayable === 0 || totalPayable > MAX_AMOUNT) {
    throw createTermsError(`The total price must be from Rs 1 to ${formatRupees(MAX_AMOUNT)}.`);
  }
  if (months > MAX_MONTHS) {
    throw createTermsError(
      `At ${formatRupees(installmentAmount)} a month this takes ${months} months; the most is ${MAX_MONTHS}.`,
    );
  }
  if (installmentTotal > 0 && installmentAmount * (months - 1) >= installmentTotal) {
    throw createTermsError(`${formatRupees(installmentTotal)} is too small for ${months} months.`);
  }
}

function findMarkupPct({ totalPayable, advance }, cashPrice) {
  const subject = `The cash price ${formatRupees(cashPrice)}`;
  if (cashPrice === totalPayable) return 0;
  if (cashPrice > totalPayable || cashPrice <= advance) {
    throw createTermsError(`${subject} must be between the advance and the total price.`);
  }
  const markupPct = deriveMarkupPct(cashPrice - advance, totalPayable - advance);
  if (markupPct > MAX_MARKUP_PCT) {
    throw createTermsError(`${subject} makes the markup more than ${MAX_MARKUP_PCT}%.`);
  }
  return markupPct;
}

const countKnownTerms = ({ totalPayable, months, installmentAmount }) =>
  [totalPayable, months, installmentAmount].filter(isKnown).length;

/** True if the row's terms are complete but for an advance that nothing else determines. */
export function isAdvanceUndetermined(figures) {
  if (isKnown(figures.advance)) return false;
  return (
    countKnownTerms({ ...figures, totalPayable: findTotalPayable(figures).totalPayable }) === 2
  );
}

/**
 * Returns a plan's money terms from any three of `totalPayable`, `advance`, `months` and
 * `installmentAmount`, and checks them against each other where all four are given. Unknown
 * figures are undefined. Throws a RuleError.
 */
export function deriveTerms(figures) {
  const { totalPayable, cashPrice = null } = findTotalPayable(figures);
  const { advance, months, installmentAmount } = figures;
  const terms = { totalPayable, advance, months, installmentAmount };
  const unknownCount = Object.values(terms).filter((term) => !isKnown(term)).length;
  if (isAdvanceUndetermined(figures)) {
    throw createTermsError('The advance is missing. Fill it in, or confirm that there was none.');
  }
  if (unknownCount > 1) {
    throw createTermsError('Fill in any three of total price, advance, months and installment.');
  }
  if (advance > totalPayable) {
    throw createTermsError(
      `The advance ${formatRupees(advance)} is more than the total price ${formatRupees(totalPayable)}.`,
    );
  }
  if (unknownCount === 1) Object.assign(terms, deriveFourthTerm(terms));
  if (countKnownTerms(figures) === 3 && !isRoundedShare(terms)) throw createMismatchError(terms);
  validateLimits(terms);
  const markupPct = cashPrice === null ? null : findMarkupPct(terms, cashPrice);
  return { ...terms, cashPrice, markupPct };
}
