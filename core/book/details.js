import unionBy from 'lodash/unionBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { describeInstallments, summarizePlan } from '../schedule.js';
import { presentBookCustomer } from './customerList.js';

// `cached` is the server's last response for the same record, if the device has one. It supplies
// what the book leaves out, such as the history. The book's figures are newer and take precedence.

const OMITTED_PLAN_FIELDS = { events: [], agreement: null };

// The plan of each pending payment is looked up again whenever the Outbox changes. An entry is
// checked against the book before it is used, so it needs no invalidation.
const customerIdByPlanId = new Map();

export function findAccountOfPlan(book, planId) {
  const hasPlan = (account) => account.plans.some((plan) => plan.id === planId);
  const knownAccount = book.accounts.get(customerIdByPlanId.get(planId));
  if (knownAccount && hasPlan(knownAccount)) return knownAccount;
  const account = [...book.accounts.values()].find(hasPlan);
  if (account) customerIdByPlanId.set(planId, account.customer.id);
  return account;
}

/** Returns an open plan with the figures that follow from its terms and `paidAmount`. */
export function describeBookPlan({ localPayments = [], ...plan }, today, cached) {
  const installments = describeInstallments(plan, today);
  const summary = summarizePlan(plan, today);
  return {
    ...OMITTED_PLAN_FIELDS,
    ...cached,
    ...plan,
    ...summary,
    closure: null,
    forgivenAmount: 0,
    status: summary.balance === 0 ? 'completed' : plan.status,
    installments,
    payments: unionBy(cached?.payments, localPayments, 'clientId'),
  };
}

/** Returns each guarantor of the customer or of an open plan once. */
export function listAccountGuarantors({ guarantors, plans }) {
  const planGuarantors = plans.flatMap((plan) => plan.guarantors);
  return uniqBy([...guarantors, ...planGuarantors], 'id').map((guarantor) => ({
    ...guarantor,
    isOnPlan: planGuarantors.some(({ id }) => id === guarantor.id),
  }));
}

/** GET /plans/:id, or undefined if the book does not hold the plan. */
export function readBookPlan(book, planId, today, cached) {
  const account = findAccountOfPlan(book, planId);
  if (!account) return undefined;
  const plan = account.plans.find(({ id }) => id === planId);
  return {
    ...describeBookPlan(plan, today, cached),
    customer: { ...cached?.customer, ...presentBookCustomer(account, today) },
  };
}

/** GET /customers/:id, or undefined if the book does not hold the customer. */
export function readBookCustomer(book, customerId, today, cached) {
  const account = book.accounts.get(customerId);
  if (!account) return undefined;
  const cachedPlans = cached?.plans ?? [];
  const findCachedPlan = (plan) => cachedPlans.find(({ id }) => id === plan.id);
  const openPlans = account.plans.map((plan) =>
    describeBookPlan(plan, today, findCachedPlan(plan)),
  );
  const finishedPlans = cachedPlans.filter((plan) => plan.balance === 0);
  const assignedMember = book.members.find(({ id }) => id === account.customer.assignedMemberId);
  return {
    riskFactors: [],
    ...cached,
    ...presentBookCustomer(account, today),
    assignedMemberName: assignedMember?.name ?? null,
    plans: unionBy(openPlans, finishedPlans, 'id'),
    guarantors: listAccountGuarantors(account),
  };
}
