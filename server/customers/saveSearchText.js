import { buildSearchText } from '@qistwar/core/search.js';
import { loadAgreementsByPlanId } from '../accounts/loadAccountDetails.js';
import { updateRow } from '../database/rows.js';

/** Rebuilds the search text of a locked account whose profile or plans have changed. */
export async function saveSearchText(db, businessId, { customer, plans }) {
  const agreementsByPlanId = await loadAgreementsByPlanId(db, businessId, plans);
  const numberedPlans = plans.map((plan) => ({
    ...plan,
    agreementNumber: agreementsByPlanId[plan.id]?.number,
  }));
  const searchText = buildSearchText(customer, numberedPlans);
  db.defer(updateRow(db, 'customers', { businessId, id: customer.id }, { searchText }));
}
