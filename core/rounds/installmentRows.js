import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { getRiskBand } from '../risk.js';
import { describeInstallments, summarizeInstallments } from '../schedule.js';
import { describeFollowUp } from './followUp.js';

export const ROW_CUSTOMER_FIELDS = [
  'id',
  'name',
  'mobile',
  'altPhone',
  'address',
  'area',
  'assignedMemberId',
];

function describePlan(plan, today) {
  const installments = describeInstallments(plan, today);
  return { ...plan, installments, ...summarizeInstallments(installments, today) };
}

/**
 * Derives what the recovery lists show of an account on `today`. The server and the offline book
 * both supply `{ customer, guarantors, plans, followUp }`, with the terms and `paidAmount` of each
 * open plan.
 */
export function describeRecoveryAccount({ customer, guarantors, plans, followUp }, today) {
  const describedPlans = plans.map((plan) => describePlan(plan, today));
  return {
    customer: {
      ...pick(customer, ROW_CUSTOMER_FIELDS),
      blacklisted: customer.blacklisted,
      riskScore: customer.riskScore,
      riskBand: getRiskBand(customer.riskScore),
      balance: sumBy(describedPlans, 'balance'),
      arrears: sumBy(describedPlans, 'arrears'),
      amountDue: sumBy(describedPlans, 'amountDue'),
      nextDueDate: min(describedPlans.map((plan) => plan.nextDueDate)) ?? null,
    },
    guarantors: guarantors.map((guarantor) => pick(guarantor, 'id', 'name', 'mobile', 'relation')),
    plans: describedPlans,
    ...describeFollowUp(followUp, today),
  };
}

/** Returns a row of GET /installments. `dayTotal` is what all the account's plans owe for that day. */
export function buildInstallmentRow({ plans, ...account }, plan, installment) {
  const sameDayInstallments = plans
    .flatMap(({ installments }) => installments)
    .filter(({ dueDate }) => dueDate === installment.dueDate);
  const overdueInstallments = plan.installments.filter(
    ({ status, outstanding }) => status === 'overdue' && outstanding > 0,
  );
  return {
    ...installment,
    dayTotal: sumBy(sameDayInstallments, 'outstanding'),
    plan: {
      ...pick(plan, 'productName', 'months', 'balance', 'arrears', 'amountDue'),
      overdueCount: overdueInstallments.length,
    },
    ...account,
  };
}

/** Returns the row of the oldest installment that a described account still owes, or null. */
export function buildOldestUnpaidRow(account) {
  const plan = account.plans.find(
    ({ balance, nextDueDate }) => balance > 0 && nextDueDate === account.customer.nextDueDate,
  );
  if (!plan) return null;
  const installment = plan.installments.find(({ outstanding }) => outstanding > 0);
  return buildInstallmentRow(account, plan, installment);
}

/** Returns the answer of GET /customers/:id/follow-up for a described account. */
export function buildFollowUpSummary(account) {
  return {
    ...pick(account, 'customer', 'lastRemindedAt', 'lastVisit', 'promise'),
    oldestUnpaid: buildOldestUnpaidRow(account),
  };
}
