import { addDays, formatDay } from '../days.js';
import { createFieldError } from '../errors.js';
import { formatRupees } from '../money.js';

export const VISIT_OUTCOME_LABELS = {
  not_home: 'Not home',
  no_answer: 'No answer',
  refused: 'Refused',
  promised: 'Promised',
};

/** An open promise takes an account off the round, so it cannot be for a distant day. */
export const MAX_PROMISE_DAYS = 60;

function validatePromisedDate(promisedDate, visitDay) {
  const lastDay = addDays(visitDay, MAX_PROMISE_DAYS);
  if (promisedDate && promisedDate >= visitDay && promisedDate <= lastDay) return;
  const message = `Choose a day from ${formatDay(visitDay)} to ${formatDay(lastDay)}.`;
  throw createFieldError('invalid_promise', 'promisedDate', message);
}

function validatePromisedAmount(promisedAmount, balance) {
  if (!promisedAmount) {
    throw createFieldError('invalid_promise', 'promisedAmount', 'Enter the promised amount.');
  }
  if (promisedAmount > balance) {
    const message = `This is more than the balance of ${formatRupees(balance)}.`;
    throw createFieldError('invalid_promise', 'promisedAmount', message);
  }
}

/**
 * Checks a parsed visit against the day and the account's balance at the time of the visit, and
 * returns the fields to save. Only the outcome `promised` keeps a day and an amount.
 */
export function validateVisit(visit, { visitDay, balance }) {
  const { outcome, note = null, promisedDate, promisedAmount } = visit;
  if (outcome !== 'promised') return { outcome, note, promisedDate: null, promisedAmount: null };
  validatePromisedDate(promisedDate, visitDay);
  validatePromisedAmount(promisedAmount, balance);
  return { outcome, note, promisedDate, promisedAmount };
}
