import { replayPlan } from '@qistwar/core/replay.js';
import { loadAccount } from '../accounts/loadAccount.js';
import { loadMembersById } from '../accounts/loadAccountDetails.js';
import { requireRecord } from '../http/errors.js';
import { presentPayment } from './presentPayment.js';

export const findPayment = (plan, paymentId) => plan.payments.find(({ id }) => id === paymentId);

export const findPlanOfPayment = (account, paymentId) =>
  account.plans.find((plan) => findPayment(plan, paymentId));

/** Returns one payment of a loaded account as the API gives it. */
export async function describePayment(db, { businessId, today }, account, paymentId) {
  const plan = replayPlan(findPlanOfPayment(account, paymentId), today);
  return presentPayment(findPayment(plan, paymentId), plan, await loadMembersById(db, businessId));
}

export async function readPayment(db, context, paymentId) {
  const account = await loadAccount(db, context.businessId, { paymentId });
  return describePayment(db, context, requireRecord(account, 'payment'), paymentId);
}
