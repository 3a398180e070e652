import { randomUUID } from 'node:crypto';
import { addDays } from '@qistwar/core/days.js';
import { ALL_ROLES, OWNER } from './callers.js';
import { prepareCustomerPath } from './customers.js';
import { filterByPlan } from './plans.js';

const getAgentId = (shop) => shop.callers.recovery.member.id;

async function prepareReminder(shop) {
  const { customerId, installments } = await shop.addPlan();
  return {
    body: {
      clientId: randomUUID(),
      customerId,
      installmentId: installments[0].id,
      text: 'Please pay',
    },
  };
}

export const recoveryRules = {
  'GET /calendar': {
    allow: ALL_ROLES,
    ignoresForeignIds: true,
    prepare: (shop) => ({ path: `/calendar?month=2027-01&memberId=${getAgentId(shop)}` }),
  },
  'GET /installments': { allow: ALL_ROLES, ...filterByPlan('/installments') },
  'GET /installments/:installmentKey': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({
      path: `/installments/${(await shop.addPlan()).installments[0].id}`,
    }),
  },
  'GET /customers/:id/follow-up': { allow: ALL_ROLES, prepare: prepareCustomerPath('/follow-up') },
  'GET /customers/:id/timeline': { allow: ALL_ROLES, prepare: prepareCustomerPath('/timeline') },
  'POST /reminders': { allow: ALL_ROLES, prepare: prepareReminder },
  'GET /reminders': { allow: ALL_ROLES, ...filterByPlan('/reminders') },
  'GET /reminders/:id': {
    allow: ALL_ROLES,
    async prepare(shop) {
      const { id } = await shop.owner.post('/reminders', (await prepareReminder(shop)).body);
      return { path: `/reminders/${id}` };
    },
  },
  'POST /areas/assign': {
    allow: OWNER,
    async prepare(shop) {
      const { area } = await shop.addCustomer({ area: 'Ichhra' });
      return { body: { area, memberId: getAgentId(shop) } };
    },
  },
  'POST /customers/:id/assign': {
    allow: OWNER,
    prepare: async (shop) => ({
      path: `/customers/${(await shop.addCustomer()).id}/assign`,
      body: { memberId: getAgentId(shop) },
    }),
  },
  'GET /areas': { allow: OWNER },
  'GET /round': { allow: ALL_ROLES },
  'GET /round/filters': { allow: ALL_ROLES },
  'POST /visits': {
    allow: ALL_ROLES,
    prepare: async (shop) => ({
      body: {
        clientId: randomUUID(),
        customerId: (await shop.addPlan()).customerId,
        outcome: 'promised',
        promisedDate: addDays(shop.today, 3),
        promisedAmount: 500,
      },
    }),
  },
};
