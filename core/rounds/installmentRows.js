import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { listOwedInstallments, summarizeAccount, summarizePlan } from '../book/figures.js';
import { getRiskBand } from '../risk.js';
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
const ROW_GUARANTOR_FIELDS = ['id', 'name', 'mobile', 'relation'];

/**
 * Derives what the recovery lists show of an account on `today`. The server and the offline book
 * both supply `{ customer, guarantors, plans, followUp }`, with the terms and `paidAmount` of each
 * open plan.
 */
export function describeRecoveryAccount({ customer, guarantors, plans, followUp }, today) {
  return {
    customer: {
      ...pick(customer, ROW_CUSTOMER_FIELDS),
      blacklisted: customer.blacklisted,
      riskScore: customer.riskScore,
      riskBand: getRiskBand(customer.riskScore),
      ...summarizeAccount({ plans }, today),
    },
    guarantors: sortBy(guarantors, 'name', 'id').map((person) =>
      pick(person, ROW_GUARANTOR_FIELDS),
    ),
    plans: plans.map((plan) => ({ ...plan, ...summarizePlan(plan, today) })),
    ...describeFollowUp(followUp, today),
  };
}

function countOverdueInstallments(plan, today) {
  if (plan.arrears === 0) return 0;
  return listOwedInstallments(plan, today, today).filter(({ daysLate }) => daysLate > 0).length;
}

/** Returns a row of GET /installments. `dayTotal` is what all the account's plans owe for that day. */
export function buildInstallmentRow({ account, plan, installment }, today) {
  const sameDayInstallments = account.plans
    .flatMap((openPlan) => listOwedInstallments(openPlan, today, installment.dueDate))
    .filter(({ dueDate }) => dueDate === installment.dueDate);
  return {
    ...installment,
    dayTotal: sumBy(sameDayInstallments, 'outstanding'),
    plan: {
      ...pick(plan, 'productName', 'months', 'balance', 'arrears', 'amountDue'),
      overdueCount: countOverdueInstallments(plan, today),
    },
    ...pick(account, 'customer', 'guarantors', 'lastRemindedAt', 'lastVisit', 'promise'),
  };
}

/** Returns the row of the oldest installment that a described account still owes, or null. */
function buildOldestUnpaidRow(account, today) {
  const { nextDueDate } = account.customer;
  if (!nextDueDate) return null;
  const plan = account.plans.find((openPlan) => openPlan.nextDueDate === nextDueDate);
  const [installment] = listOwedInstallments(plan, today, nextDueDate);
  return buildInstallmentRow({ account, plan, installment }, today);
}

/** Returns the answer of GET /customers/:id/follow-up for a described account. */
export function buildFollowUpSummary(account, today) {
  const { customer, lastRemindedAt, lastVisit, promise } = account;
  const oldestUnpaid = buildOldestUnpaidRow(account, today);
  return { customer, lastRemindedAt, lastVisit, promise, oldestUnpaid };
}
