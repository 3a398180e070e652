import times from 'lodash/times.js';
import { addMonths, countDaysBetween, countMonthsBetween } from './days.js';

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

const getDueDate = ({ firstDueDate, dueDay }, index) =>
  index === 0 ? firstDueDate : addMonths(firstDueDate, index, dueDay);

function buildInstallment(terms, index) {
  const isLast = index === terms.months - 1;
  return {
    seq: index + 1,
    dueDate: getDueDate(terms, index),
    amount: isLast ? getLastInstallmentAmount(terms) : terms.installmentAmount,
  };
}

const countInstallments = (terms) => (getInstallmentTotal(terms) === 0 ? 0 : terms.months);

/** Returns `[{ seq, dueDate, amount }]`. */
export function buildSchedule(terms) {
  return times(countInstallments(terms), (index) => buildInstallment(terms, index));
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
  return times(countInstallments(plan), (index) => describeInstallment(plan, index, today));
}

/** Each month has one installment, so only the one in the month of `day` needs its date compared. */
export function countInstallmentsDueBefore(terms, day) {
  const index = countMonthsBetween(terms.firstDueDate, day);
  if (index < 0) return 0;
  if (index >= terms.months) return terms.months;
  return getDueDate(terms, index) < day ? index + 1 : index;
}

/** Counts the installments that are due on or before `day`. */
export function countInstallmentsDueBy(terms, day) {
  const count = countInstallmentsDueBefore(terms, day);
  return count < terms.months && getDueDate(terms, count) === day ? count + 1 : count;
}

/** Returns what an open plan still owes on its first `count` installments. */
function sumOutstanding(plan, count) {
  const amount = count === plan.months ? getInstallmentTotal(plan) : plan.installmentAmount * count;
  return Math.max(0, amount - plan.paidAmount);
}

export function countPaidInstallments(plan) {
  if (sumOutstanding(plan, plan.months) === 0) return plan.months;
  // The last installment may be larger than the others, so only a zero balance counts it as paid.
  return Math.min(plan.months - 1, Math.floor(plan.paidAmount / plan.installmentAmount));
}

/** The summary of a plan that is paid up or closed. */
export const NOTHING_OWED = Object.freeze({
  balance: 0,
  arrears: 0,
  amountDue: 0,
  nextDueDate: null,
  nextDueAmount: 0,
});

/**
 * Totals an open plan from its terms and `paidAmount`. `arrears` is overdue, `amountDue` adds what
 * falls due today, and `nextDueDate` and `nextDueAmount` describe the oldest installment still owed.
 */
export function summarizePlan(plan, today) {
  const paidCount = countPaidInstallments(plan);
  if (paidCount === plan.months) return NOTHING_OWED;
  return {
    balance: sumOutstanding(plan, plan.months),
    arrears: sumOutstanding(plan, countInstallmentsDueBefore(plan, today)),
    amountDue: sumOutstanding(plan, countInstallmentsDueBy(plan, today)),
    nextDueDate: getDueDate(plan, paidCount),
    nextDueAmount: sumOutstanding(plan, paidCount + 1),
  };
}
