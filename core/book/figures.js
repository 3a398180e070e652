import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  countInstallmentsDueBefore,
  countInstallmentsDueBy,
  countPaidInstallments,
  describeInstallment,
  getInstallmentTotal,
  summarizePlan,
} from '../schedule.js';

// These run over every plan in the book, so they derive only the installments that they need.

export const getPlanBalance = (plan) => getInstallmentTotal(plan) - plan.paidAmount;

/** Returns an open plan's unpaid installments due up to `lastDay`, from an optional `firstDay` on. */
export function listOwedInstallments(plan, today, lastDay, firstDay = plan.firstDueDate) {
  const startIndex = Math.max(
    countPaidInstallments(plan),
    countInstallmentsDueBefore(plan, firstDay),
  );
  const endIndex = countInstallmentsDueBy(plan, lastDay);
  const installments = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    installments.push(describeInstallment(plan, index, today));
  }
  return installments;
}

/** Returns `{ date, count, amount }` for each day of a range on which open `plans` owe something. */
export function sumOwedByDay(plans, { from, to }, today) {
  const installments = plans.flatMap((plan) => listOwedInstallments(plan, today, to, from));
  const installmentsByDate = groupBy(installments, 'dueDate');
  return Object.keys(installmentsByDate)
    .sort()
    .map((date) => ({
      date,
      count: installmentsByDate[date].length,
      amount: sumBy(installmentsByDate[date], 'outstanding'),
    }));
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
