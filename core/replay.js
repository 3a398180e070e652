import { allocatePayment } from './allocation.js';
import { compareDays } from './days.js';
import {
  describeInstallments,
  getInstallmentTotal,
  NOTHING_OWED,
  summarizePlan,
} from './schedule.js';

const OVERDUE_COUNT_FOR_DEFAULT = 3;

const STATUS_BY_CLOSURE_KIND = {
  settled: 'completed',
  written_off: 'defaulted',
  repossessed: 'defaulted',
  cancelled: 'cancelled',
};

/** Returns the close or cancel event in force, or null. */
function findClosure(events) {
  let closure = null;
  for (const event of events) {
    if (event.kind in STATUS_BY_CLOSURE_KIND) closure = event;
    if (event.kind === 'reopened') closure = null;
  }
  return closure;
}

function sumPaidAmount({ payments, openingAmount }) {
  return payments.reduce(
    (sum, { amount, deletedAt }) => (deletedAt ? sum : sum + amount),
    openingAmount,
  );
}

/** Returns the part of replayPlan's result that validatePayment needs, without the schedule. */
export function describeOwedBalance(plan) {
  const closure = findClosure(plan.events);
  const balance = closure ? 0 : getInstallmentTotal(plan) - sumPaidAmount(plan);
  return { saleDate: plan.saleDate, closure, balance };
}

/**
 * Copies the payments and adds `balanceAfter`. It follows entry order, not date order, so that the
 * receipt for a back-dated payment states what the customer really still owes.
 */
function addBalances(plan) {
  let balanceAfter = getInstallmentTotal(plan) - plan.openingAmount;
  return plan.payments.map((payment) => {
    if (!payment.deletedAt) balanceAfter -= payment.amount;
    // In Node 20, a spread followed by new keys is about ten times slower than Object.assign.
    return Object.assign({}, payment, { balanceAfter, allocations: [] });
  });
}

/** Sets `allocations` on each payment and `paidOn` on each installment that a payment completed. */
function allocateInDateOrder(payments, installments, openingAmount) {
  // The sort is stable, so payments of one date stay in entry order.
  const sorted = [...payments].sort((a, b) => compareDays(a.date, b.date));
  let paidBefore = openingAmount;
  for (const payment of sorted) {
    payment.allocations = allocatePayment(installments, paidBefore, payment.amount);
    paidBefore += payment.amount;
    for (const { seq, remaining } of payment.allocations) {
      if (remaining === 0) installments[seq - 1].paidOn = payment.date;
    }
  }
}

/**
 * A plan defaults when an installment falls overdue while the two before it are still unpaid.
 * Setting it active discounts every installment that had fallen overdue by that day.
 */
function hasDefaulted(installments, events, today) {
  const setActiveDate = events.filter((event) => event.kind === 'set_active').at(-1)?.date;
  return installments.some(({ dueDate }, index) => {
    const oldest = installments[index - (OVERDUE_COUNT_FOR_DEFAULT - 1)];
    if (!oldest || dueDate >= today || (setActiveDate && dueDate < setActiveDate)) return false;
    return oldest.paid < oldest.amount || (oldest.paidOn !== null && oldest.paidOn > dueDate);
  });
}

function getPlanStatus({ closure, balance, installments, events }, today) {
  if (closure) return STATUS_BY_CLOSURE_KIND[closure.kind];
  if (balance === 0) return 'completed';
  return hasDefaulted(installments, events, today) ? 'defaulted' : 'active';
}

/**
 * Derives a plan's whole state on `today` from its terms, `openingAmount`, `payments` and `events`
 * (both in entry order). An installment that the opening amount covers has `paidOn` null. On a
 * closed plan, installments keep the status of the closing day and have `outstanding` 0.
 */
export function replayPlan(plan, today) {
  const closure = findClosure(plan.events);
  const payments = addBalances(plan);
  const countedPayments = payments.filter((payment) => !payment.deletedAt);
  const paidAmount = sumPaidAmount(plan);
  const state = Object.assign({}, plan, { closure, payments, paidAmount });

  state.installments = describeInstallments(state, closure?.date ?? today);
  for (const installment of state.installments) {
    installment.paidOn = null;
    if (closure) installment.outstanding = 0;
  }
  allocateInDateOrder(countedPayments, state.installments, plan.openingAmount);

  Object.assign(state, closure ? NOTHING_OWED : summarizePlan(state, today));
  state.forgivenAmount = closure ? getInstallmentTotal(plan) - paidAmount : 0;
  state.status = getPlanStatus(state, today);
  return state;
}
