import { replayAccount } from '@qistwar/core/account.js';
import { findPlan, loadAccount } from '../accounts/loadAccount.js';
import { loadAccountDetails } from '../accounts/loadAccountDetails.js';
import { presentCustomer } from '../customers/presentCustomer.js';
import { requireRecord } from '../http/errors.js';
import { presentPlan } from './presentPlan.js';

export async function readPlan(db, { businessId, member, today }, planId) {
  const account = requireRecord(await loadAccount(db, businessId, { planId }), 'plan');
  const details = await loadAccountDetails(db, businessId, account);
  const state = replayAccount(account, today);
  return {
    ...presentPlan(findPlan(state, planId), details, member),
    customer: presentCustomer(account.customer, state, member),
  };
}
