import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { listOwedInstallments, summarizeAccount } from '../book/figures.js';
import { getRiskBand } from '../risk.js';
import { countInstallmentsDueBefore, countPaidInstallments, summarizePlan } from '../schedule.js';
import { describeFollowUp } from './followUp.js';

/**
 * Derives what the recovery lists show of an account on `today`. The server and the offline book
 * both supply `{ customer, guarantors, plans, followUp }`, with the terms and `paidAmount` of each
 * open plan. It runs over a whole book, so work that only a visible row needs is left to the row.
 */
export function describeRecoveryAccount({ customer, guarantors, plans, followUp }, today) {
  const { id, name, mobile, altPhone, address, area, assignedMemberId, blacklisted, riskScore } =
    customer;
  const profile = { id, name, mobile, altPhone, address, area, assignedMemberId, blacklisted };
  const risk = { riskScore, riskBand: getRiskBand(riskScore) };
  return {
    customer: Object.assign(profile, risk, summarizeAccount({ plans }, today)),
    guarantors,
    plans,
    ...describeFollowUp(followUp, today),
  };
}

const CLOSED_PLAN_FIGURES = { balance: 0, arrears: 0, amountDue: 0, overdueCount: 0 };

function calculatePlanFigures(plan, today) {
  if (plan.closure) return CLOSED_PLAN_FIGURES;
  const { balance, arrears, amountDue } = summarizePlan(plan, today);
  const overdueCount = Math.max(
    0,
    countInstallmentsDueBefore(plan, today) - countPaidInstallments(plan),
  );
  return { balance, arrears, amountDue, overdueCount };
}

const getGuarantorContact = ({ id, name, mobile, relation }) => ({ id, name, mobile, relation });

/** Returns a row of GET /installments. `dayTotal` is what all the account's plans owe for that day. */
export function buildInstallmentRow({ account, plan, installment }, today) {
  const { dueDate } = installment;
  const sameDayInstallments = account.plans.flatMap((openPlan) =>
    listOwedInstallments(openPlan, today, dueDate, dueDate),
  );
  const { customer, lastRemindedAt, lastVisit, promise } = account;
  const { productName, months } = plan;
  return {
    dayTotal: sumBy(sameDayInstallments, 'outstanding'),
    plan: { productName, months, ...calculatePlanFigures(plan, today) },
    guarantors: sortBy(account.guarantors, 'name', 'id').map(getGuarantorContact),
    customer,
    lastRemindedAt,
    lastVisit,
    promise,
    ...installment,
  };
}

/** Returns the row of the oldest installment that a described account still owes, or null. */
function buildOldestUnpaidRow(account, today) {
  const { nextDueDate } = account.customer;
  if (!nextDueDate) return null;
  const [installment] = account.plans.flatMap((openPlan) =>
    listOwedInstallments(openPlan, today, nextDueDate),
  );
  const plan = account.plans.find(({ id }) => id === installment.planId);
  return buildInstallmentRow({ account, plan, installment }, today);
}

/** Returns the response of GET /customers/:id/follow-up for a described account. */
export function buildFollowUpSummary(account, today) {
  const { customer, lastRemindedAt, lastVisit, promise } = account;
  const oldestUnpaid = buildOldestUnpaidRow(account, today);
  return { customer, lastRemindedAt, lastVisit, promise, oldestUnpaid };
}
