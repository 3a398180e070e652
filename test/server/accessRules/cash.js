import { randomUUID } from 'node:crypto';
import { ALL_ROLES, OWNER } from './callers.js';

async function collectPayment(shop, collector, fields) {
  return shop.addPayment(await shop.addPlan(), 500, fields, collector);
}

async function prepareHandover(shop, caller) {
  const collector = caller === shop.owner ? shop.callers.recovery : caller;
  await collectPayment(shop, collector);
  return { body: { clientId: randomUUID(), amount: 500, memberId: collector.member.id } };
}

const prepareDecision = (decision) => async (shop) => {
  const { recovery } = shop.callers;
  const { id } = await recovery.post('/handovers', (await prepareHandover(shop, recovery)).body);
  return { path: `/handovers/${id}/${decision}` };
};

export const cashRules = {
  'GET /cash': { allow: ALL_ROLES },
  'GET /cash/entries': {
    allow: ALL_ROLES,
    ignoresForeignIds: true,
    prepare: (shop) => ({ path: `/cash/entries?memberId=${shop.owner.member.id}` }),
  },
  'POST /cash/entries/:id/verify': {
    allow: OWNER,
    async prepare(shop) {
      const { clientId } = await collectPayment(shop, shop.callers.staff, {
        method: 'bank_transfer',
      });
      return { path: `/cash/entries/${clientId}/verify` };
    },
  },
  'GET /day-sheet': { allow: OWNER },
  'GET /handovers': { allow: ALL_ROLES },
  'POST /handovers': { allow: ALL_ROLES, prepare: prepareHandover },
  'POST /handovers/:id/confirm': { allow: OWNER, prepare: prepareDecision('confirm') },
  'POST /handovers/:id/reject': { allow: OWNER, prepare: prepareDecision('reject') },
};
