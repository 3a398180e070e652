import { addMonths } from '@qistwar/core/days.js';
import { buildPaymentInput } from '../../support/inputs.js';
import { ALL_ROLES, COUNTER_ROLES, OWNER } from './callers.js';

const WRITE_OFF = { kind: 'written_off', reason: 'Left the city' };

/** Returns the rule's fields for a list that is filtered by plan and customer. */
export const filterByPlan = (path) => ({
  ignoresForeignIds: true,
  async prepare(shop) {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 500);
    return { path: `${path}?planId=${plan.id}&customerId=${plan.customerId}` };
  },
});

const preparePlanRequest = (suffix, body) => async (shop) => ({
  path: `/plans/${(await shop.addPlan()).id}${suffix}`,
  body,
});

async function addPaymentPath(shop) {
  return `/payments/${(await shop.addPayment(await shop.addPlan(), 500)).id}`;
}

export const planRules = {
  'POST /plans': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({ body: await shop.preparePlanInput() }),
  },
  'GET /plans': {
    allow: ALL_ROLES,
    ignoresForeignIds: true,
    prepare: async (shop) => ({ path: `/plans?customerId=${(await shop.addPlan()).customerId}` }),
  },
  'GET /plans/:id': { allow: ALL_ROLES, prepare: preparePlanRequest('') },
  'PATCH /plans/:id': {
    allow: COUNTER_ROLES,
    async prepare(shop) {
      const { id } = await shop.addGuarantor();
      return {
        path: `/plans/${(await shop.addPlan()).id}`,
        body: { guarantorIds: [id], guarantorRelations: { [id]: 'Cousin' } },
      };
    },
  },
  'POST /plans/:id/close': {
    allow: OWNER,
    prepare: async (shop) => ({
      path: `/plans/${(await shop.addPlan()).id}/close`,
      body: { kind: 'settled', reason: 'Paid early', payment: buildPaymentInput({ amount: 500 }) },
    }),
  },
  'POST /plans/:id/cancel': {
    allow: OWNER,
    prepare: preparePlanRequest('/cancel', { reason: 'Returned', refund: 500 }),
  },
  'POST /plans/:id/reopen': {
    allow: OWNER,
    async prepare(shop) {
      const { id } = await shop.addPlan();
      await shop.owner.post(`/plans/${id}/close`, WRITE_OFF);
      return { path: `/plans/${id}/reopen` };
    },
  },
  'POST /plans/:id/reactivate': {
    allow: OWNER,
    async prepare(shop) {
      const { id } = await shop.addPlan({ firstDueDate: addMonths(shop.today, -4) });
      return { path: `/plans/${id}/reactivate` };
    },
  },
  'GET /serial-check': {
    allow: COUNTER_ROLES,
    prepare: async (shop) => ({
      path: `/serial-check?serial=${(await shop.addPlan({ serial: 'SN1' })).serial}`,
    }),
  },
  'POST /payments': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({
      body: buildPaymentInput({ planId: (await shop.addPlan()).id, amount: 500, date: shop.today }),
    }),
  },
  'GET /payments': { allow: ALL_ROLES, ...filterByPlan('/payments') },
  'GET /payments/:id': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({ path: await addPaymentPath(shop) }),
  },
  'DELETE /payments/:id': {
    allow: OWNER,
    prepare: async (shop) => ({
      path: await addPaymentPath(shop),
      body: { reason: 'Entered twice' },
    }),
  },
  'GET /dashboard': { allow: ALL_ROLES },
};
