import { replayAccount } from '@qistwar/core/account.js';
import uniqBy from 'lodash/uniqBy.js';
import { loadAccount } from '../accounts/loadAccount.js';
import { loadAccountDetails } from '../accounts/loadAccountDetails.js';
import { presentLinkedGuarantors } from '../guarantors/presentGuarantor.js';
import { requireRecord } from '../http/errors.js';
import { presentPlan } from '../plans/presentPlan.js';
import { presentCustomer } from './presentCustomer.js';

/** Each guarantor appears once. One who stands on a plan cannot be unlinked from the customer. */
function presentAccountGuarantors(account, guarantorsById, member) {
  const planLinks = account.plans.flatMap((plan) => plan.guarantorLinks);
  const links = uniqBy([...account.guarantorLinks, ...planLinks], 'guarantorId');
  return presentLinkedGuarantors(links, guarantorsById, member).map((guarantor) => ({
    ...guarantor,
    isOnPlan: planLinks.some((link) => link.guarantorId === guarantor.id),
  }));
}

/** Returns a loaded account as the customer's page shows it. */
export async function describeCustomer(db, { businessId, member, today }, account) {
  const details = await loadAccountDetails(db, businessId, account);
  const state = replayAccount(account, today);
  return {
    ...presentCustomer(account.customer, state, member),
    assignedMemberName: details.membersById[account.customer.assignedMemberId]?.name ?? null,
    riskFactors: state.riskFactors,
    plans: state.plans.map((plan) => presentPlan(plan, details, member)),
    guarantors: presentAccountGuarantors(account, details.guarantorsById, member),
  };
}

export async function readCustomer(db, context, customerId) {
  const account = await loadAccount(db, context.businessId, { customerId });
  return describeCustomer(db, context, requireRecord(account, 'customer'));
}
