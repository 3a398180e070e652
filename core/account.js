import { addDays } from './days.js';
import { replayPlan } from './replay.js';
import { calculateRisk, MAX_SCORED_DAYS_LATE } from './risk.js';

function findEarliestDay(days) {
  return days.filter(Boolean).sort()[0] ?? null;
}

function findLastPaymentDay(plans) {
  let lastDay = null;
  for (const { payments } of plans) {
    for (const { date, deletedAt } of payments) {
      if (!deletedAt && (lastDay === null || date > lastDay)) lastDay = date;
    }
  }
  return lastDay;
}

/** Returns the next day on which time alone changes the plan's status, arrears or risk points. */
function findReviewDay(plan, today) {
  const installment = plan.installments.find(
    ({ outstanding, daysLate }) => outstanding > 0 && daysLate < MAX_SCORED_DAYS_LATE,
  );
  if (!installment) return null;
  return addDays(installment.dueDate > today ? installment.dueDate : today, 1);
}

/**
 * Derives the state of an account (one customer with their plans and linked guarantors) on
 * `today`. Without a new event, the totals and the score hold until `reviewOn`.
 */
export function replayAccount(account, today) {
  const plans = account.plans.map((plan) => replayPlan(plan, today));
  const hasGuarantor =
    account.guarantorLinks.length > 0 || plans.some((plan) => plan.guarantorLinks.length > 0);
  return {
    plans,
    balance: plans.reduce((sum, plan) => sum + plan.balance, 0),
    arrears: plans.reduce((sum, plan) => sum + plan.arrears, 0),
    nextDueDate: findEarliestDay(plans.map((plan) => plan.nextDueDate)),
    reviewOn: findEarliestDay(plans.map((plan) => findReviewDay(plan, today))),
    lastPaidOn: findLastPaymentDay(plans),
    ...calculateRisk({ plans, hasGuarantor }),
  };
}
