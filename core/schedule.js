import { addMonths, countDaysBetween } from './days.js';

/** The sum of a plan's installments. */
export const getInstallmentTotal = (terms) => terms.totalPayable - terms.advance;

/** The last installment takes the remainder. */
export const getLastInstallmentAmount = (terms) =>
  getInstallmentTotal(terms) - terms.installmentAmount * (terms.months - 1);

/** An installment's id is derived, so that the offline book can name one without storing it. */
const buildInstallmentId = (planId, seq) => `${planId}_${seq}`;

/** Returns `{ planId, seq }`, or null if `id` is not an installment id. */
export function parseInstallmentId(id) {
  const match = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})_([1-9]\d?)$/.exec(id);
  return match ? { planId: match[1], seq: Number(match[2]) } : null;
}

function buildInstallment(terms, index) {
  const { months, installmentAmount, firstDueDate, dueDay } = terms;
  const isLast = index === months - 1;
  return {
    seq: index + 1,
    dueDate: index === 0 ? firstDueDate : addMonths(firstDueDate, index, dueDay),
    amount: isLast ? getLastInstallmentAmount(terms) : installmentAmount,
  };
}

const countInstallments = (terms) => (getInstallmentTotal(terms) === 0 ? 0 : terms.months);

/** Returns `[{ seq, dueDate, amount }]`. */
export function buildSchedule(terms) {
  return Array.from({ length: countInstallments(terms) }, (_, index) =>
    buildInstallment(terms, index),
  );
}

function getInstallmentStatus({ amount, paid, dueDate }, today) {
  if (paid >= amount) return 'paid';
  if (dueDate < today) return 'overdue';
  return paid > 0 ? 'partial' : 'pending';
}

/**
 * Returns how much of an installment is paid. Payments fill the oldest installment first, so the
 * terms and `plan.paidAmount` (opening amount plus undeleted payments) determine it.
 */
export function getPaidPart(plan, seq, amount) {
  return Math.min(amount, Math.max(0, plan.paidAmount - plan.installmentAmount * (seq - 1)));
}

/** Returns a plan's installment at `index` on `today`. */
export function describeInstallment(plan, index, today) {
  const { seq, dueDate, amount } = buildInstallment(plan, index);
  const paid = getPaidPart(plan, seq, amount);
  const status = getInstallmentStatus({ amount, paid, dueDate }, today);
  return {
    id: buildInstallmentId(plan.id, seq),
    planId: plan.id,
    seq,
    dueDate,
    amount,
    paid,
    outstanding: amount - paid,
    status,
    daysLate: status === 'overdue' ? countDaysBetween(dueDate, today) : 0,
  };
}

export function describeInstallments(plan, today) {
  return Array.from({ length: countInstallments(plan) }, (_, index) =>
    describeInstallment(plan, index, today),
  );
}

/**
 * Totals a plan's installments. `arrears` is overdue, `amountDue` adds what falls due today, and
 * `nextDueDate` and `nextDueAmount` describe the oldest installment that is still owed.
 */
export function summarizeInstallments(installments, today) {
  const summary = { balance: 0, arrears: 0, amountDue: 0, nextDueDate: null, nextDueAmount: 0 };
  for (const { outstanding, dueDate } of installments) {
    if (outstanding === 0) continue;
    summary.balance += outstanding;
    if (dueDate < today) summary.arrears += outstanding;
    if (dueDate <= today) summary.amountDue += outstanding;
    if (summary.nextDueDate === null) {
      summary.nextDueDate = dueDate;
      summary.nextDueAmount = outstanding;
    }
  }
  return summary;
}
