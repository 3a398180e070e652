import { buildPaymentInput } from '../../support/inputs.js';
import { ALL_ROLES, OWNER, SIGNED_IN } from './callers.js';

async function prepareHeldPayment(shop) {
  const payment = buildPaymentInput({
    planId: (await shop.addPlan()).id,
    amount: 500,
    date: shop.today,
  });
  return { body: { ...payment, businessId: shop.business.id, reason: 'Exceeds balance' } };
}

async function addHeldPaymentPath(shop, caller) {
  const { id } = await caller.post('/held-payments', (await prepareHeldPayment(shop)).body);
  return `/held-payments/${id}`;
}

export const syncRules = {
  'POST /sync/overdue-check': { allow: ALL_ROLES },
  'GET /sync/changes': { allow: ALL_ROLES },
  // A removed member may still hand in cash, and cash for an unknown plan is held without one.
  'POST /held-payments': { allow: SIGNED_IN, ignoresForeignIds: true, prepare: prepareHeldPayment },
  'GET /held-payments': { allow: ALL_ROLES },
  'GET /held-payments/:id': {
    allow: ALL_ROLES,
    prepare: async (shop, caller) => ({ path: await addHeldPaymentPath(shop, caller) }),
  },
  'POST /held-payments/:id/resolve': {
    allow: OWNER,
    prepare: async (shop) => ({
      path: `${await addHeldPaymentPath(shop, shop.callers.recovery)}/resolve`,
      body: { appliedAmount: 500, planId: (await shop.addPlan()).id },
    }),
  },
};
