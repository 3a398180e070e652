import { validateGuarantor } from '@qistwar/core/saleEligibility.js';
import { loadGuarantorsById } from '../accounts/loadAccountDetails.js';
import { insertRows } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';

/**
 * Loads and checks a plan's guarantors. Each one's `relation` is the one given, else the one that
 * they already have to this customer, else their profile's.
 */
export async function resolveGuarantors(
  db,
  businessId,
  account,
  { guarantorIds, guarantorRelations },
) {
  const guarantorsById = await loadGuarantorsById(db, businessId, guarantorIds);
  const links = [account, ...account.plans].flatMap((owner) => owner.guarantorLinks);
  return guarantorIds.map((id) => {
    const guarantor = requireRecord(guarantorsById[id], 'guarantor');
    validateGuarantor(guarantor, account.customer);
    const link = links.find(({ guarantorId }) => guarantorId === id);
    return {
      ...guarantor,
      relation: guarantorRelations?.[id] ?? link?.relation ?? guarantor.relation,
    };
  });
}

export const buildGuarantorLinks = (guarantors) =>
  guarantors.map(({ id, relation }) => ({ guarantorId: id, relation }));

export function insertPlanGuarantors(db, businessId, plan) {
  const rows = plan.guarantorLinks.map((link, index) => ({
    businessId,
    planId: plan.id,
    seq: index + 1,
    ...link,
  }));
  return insertRows(db, 'plan_guarantors', rows);
}
