import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { describeInstallment, getInstallmentTotal, summarizeInstallments } from '../schedule.js';

// These run over every plan in the book, so they derive only the installments that they need.

export const getPlanBalance = (plan) => getInstallmentTotal(plan) - plan.paidAmount;

function findFirstOwedIndex(plan) {
  if (getPlanBalance(plan) === 0) return plan.months;
  return Math.min(plan.months - 1, Math.floor(plan.paidAmount / plan.installmentAmount));
}

/** Returns an open plan's unpaid installments, up to and including the first one due after `day`. */
function listOwedInstallmentsPast(plan, today, day) {
  const installments = [];
  for (let index = findFirstOwedIndex(plan); index < plan.months; index += 1) {
    const installment = describeInstallment(plan, index, today);
    installments.push(installment);
    if (installment.dueDate > day) break;
  }
  return installments;
}

/** Returns an open plan's unpaid installments that are due on or before `lastDay`. */
export function listOwedInstallments(plan, today, lastDay) {
  return listOwedInstallmentsPast(plan, today, lastDay).filter(({ dueDate }) => dueDate <= lastDay);
}

/** Returns `{ date, count, amount }` for each day of a range on which open `plans` owe something. */
export function sumOwedByDay(plans, { from, to }, today) {
  const installments = plans.flatMap((plan) =>
    listOwedInstallments(plan, today, to).filter(({ dueDate }) => dueDate >= from),
  );
  const installmentsByDate = groupBy(installments, 'dueDate');
  return Object.keys(installmentsByDate)
    .sort()
    .map((date) => ({
      date,
      count: installmentsByDate[date].length,
      amount: sumBy(installmentsByDate[date], 'outstanding'),
    }));
}

/** Returns `{ balance, arrears, amountDue, nextDueDate, nextDueAmount }` of an open plan. */
export function summarizePlan(plan, today) {
  const summary = summarizeInstallments(listOwedInstallmentsPast(plan, today, today), today);
  return Object.assign(summary, { balance: getPlanBalance(plan) });
}

/** Returns `{ balance, arrears, amountDue, nextDueDate, pendingAmount }` of a book account. */
export function summarizeAccount({ plans }, today) {
  const summaries = plans.map((plan) => summarizePlan(plan, today));
  const dueDates = summaries.map((summary) => summary.nextDueDate).filter(Boolean);
  return {
    balance: sumBy(summaries, 'balance'),
    arrears: sumBy(summaries, 'arrears'),
    amountDue: sumBy(summaries, 'amountDue'),
    nextDueDate: dueDates.sort()[0] ?? null,
    pendingAmount: sumBy(plans, (plan) => plan.pendingAmount ?? 0),
  };
}
