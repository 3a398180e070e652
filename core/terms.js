import { addMonths, getDayOfMonth } from './days.js';
import { createFieldError } from './errors.js';
import { divideRoundingHalfUp, formatRupees } from './money.js';

export const MAX_MONTHS = 60;
export const MAX_MARKUP_PCT = 200;
const MIN_FIRST_DUE_DATE = '2000-01-01';
const MAX_FIRST_DUE_DATE = '2099-12-31';
const MIN_SALE_DATE = '1999-12-01';
const BASIS_POINTS_PER_UNIT = 10_000;

function priceByMarkup({ financed, months, markupPct }) {
  const multiplier = BASIS_POINTS_PER_UNIT + Math.round(markupPct * 100);
  const installmentTotal = divideRoundingHalfUp(financed * multiplier, BASIS_POINTS_PER_UNIT);
  const installmentAmount = Math.ceil(installmentTotal / months);
  if (financed > 0 && installmentAmount * (months - 1) >= installmentTotal) {
    const message = `${formatRupees(installmentTotal)} is too small for ${months} months. Choose fewer months.`;
    throw createFieldError('amount_too_small', 'months', message);
  }
  return { pricingBasis: 'markup', markupPct, installmentAmount, installmentTotal };
}

function priceByInstallment({ financed, months, installmentAmount }) {
  const createError = (message) =>
    createFieldError('markup_out_of_range', 'installmentAmount', message);
  const installmentTotal = installmentAmount * months;
  const markupAmount = installmentTotal - financed;
  if (financed === 0) {
    throw createError('The advance covers the whole price, so there is no monthly amount.');
  }
  if (markupAmount < 0) {
    const minimum = formatRupees(Math.ceil(financed / months));
    throw createError(`This does not cover the price. Enter at least ${minimum} a month.`);
  }
  if (markupAmount * 100 > financed * MAX_MARKUP_PCT) {
    throw createError(`This monthly amount makes the markup more than ${MAX_MARKUP_PCT}%.`);
  }
  const markupPct = deriveMarkupPct(financed, installmentTotal);
  return { pricingBasis: 'installment', markupPct, installmentAmount, installmentTotal };
}

/** Returns the markup to two decimals. It is for display: nothing is recomputed from it. */
export function deriveMarkupPct(financed, installmentTotal) {
  return (
    divideRoundingHalfUp((installmentTotal - financed) * BASIS_POINTS_PER_UNIT, financed) / 100
  );
}

/** Prices a sale from exactly one of `markupPct` and `installmentAmount`. Throws a RuleError. */
export function calculateTerms({ cashPrice, advance, months, markupPct, installmentAmount }) {
  if (advance > cashPrice) {
    const message = 'The advance cannot be more than the cash price.';
    throw createFieldError('advance_exceeds_price', 'advance', message);
  }
  const hasMarkup = typeof markupPct === 'number';
  if (hasMarkup === (typeof installmentAmount === 'number')) {
    const message = 'Enter either a markup or a monthly amount.';
    throw createFieldError('invalid_pricing', 'markupPct', message);
  }
  const financed = cashPrice - advance;
  const pricing = hasMarkup
    ? priceByMarkup({ financed, months, markupPct })
    : priceByInstallment({ financed, months, installmentAmount });
  const totalPayable = advance + pricing.installmentTotal;
  return { cashPrice, advance, months, financed, totalPayable, ...pricing };
}

/** Fills in the default `dueDay` and `saleDate` and checks the dates. Throws a RuleError. */
export function resolvePlanDates(input, today) {
  const { firstDueDate } = input;
  if (firstDueDate < MIN_FIRST_DUE_DATE || firstDueDate > MAX_FIRST_DUE_DATE) {
    const message = 'The first due date must be in the years 2000 to 2099.';
    throw createFieldError('invalid_date', 'firstDueDate', message);
  }
  const saleDate = input.saleDate ?? (firstDueDate < today ? addMonths(firstDueDate, -1) : today);
  const createError = (message) => createFieldError('invalid_date', 'saleDate', message);
  if (saleDate > today) throw createError('The sale date cannot be after today.');
  if (saleDate > firstDueDate)
    throw createError('The sale date cannot be after the first due date.');
  if (saleDate < MIN_SALE_DATE) throw createError('The sale date is too long ago. Check the year.');
  return { saleDate, firstDueDate, dueDay: input.dueDay ?? getDayOfMonth(firstDueDate) };
}

/** Returns every term that a plan stores, from a parsed plan input. Throws a RuleError. */
export function resolvePlanTerms(input, today) {
  const terms = calculateTerms(input);
  const openingAmount = input.openingAmount ?? 0;
  if (openingAmount > terms.installmentTotal) {
    const message = `The amount paid so far cannot be more than the installments' total of ${formatRupees(terms.installmentTotal)}.`;
    throw createFieldError('exceeds_balance', 'openingAmount', message);
  }
  const advanceMethod = input.advanceMethod ?? 'cash';
  return { ...terms, ...resolvePlanDates(input, today), advanceMethod, openingAmount };
}

/** Rounds a monthly amount up to a multiple of `stepRupees`. */
export function roundUpAmount(amount, stepRupees) {
  return Math.ceil(amount / stepRupees) * stepRupees;
}
