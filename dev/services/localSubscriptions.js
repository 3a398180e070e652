import { addMonths, getBusinessDay } from '@qistwar/core/days.js';

const MONTH_COUNT_BY_PLAN_ID = { monthly: 1, yearly: 12 };

function buildEntitlement(planId) {
  return {
    planId,
    paidUntil: addMonths(getBusinessDay(new Date()), MONTH_COUNT_BY_PLAN_ID[planId]),
  };
}

/** A SubscriptionProvider with no vendor. Its entitlement is fixed until `purchase` replaces it. */
export function createLocalSubscriptions() {
  let entitlement = buildEntitlement('monthly');
  return {
    getEntitlement: async () => entitlement,
    restore: async () => entitlement,
    async purchase(planId) {
      entitlement = buildEntitlement(planId);
      return entitlement;
    },
  };
}
