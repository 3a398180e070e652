import { randomUUID } from 'node:crypto';
import round from 'lodash/round.js';

const SETTLED_SHARE = 0.92;

async function settlePlan(shop, plan) {
  const { balance } = await shop.request('owner', 'GET', `/plans/${plan.id}`);
  const amount = round(balance * SETTLED_SHARE, -2);
  await shop.request('owner', 'POST', `/plans/${plan.id}/close`, {
    kind: 'settled',
    reason: 'Paid early with committee savings',
    payment: { clientId: randomUUID(), amount, method: 'bank_transfer' },
  });
}

function repossessItem(shop, plan) {
  return shop.request('owner', 'POST', `/plans/${plan.id}/close`, {
    kind: 'repossessed',
    reason: 'Four installments unpaid; the item came back in fair condition',
    itemValue: plan.cashPrice / 2,
  });
}

function cancelSale(shop, plan) {
  return shop.request('owner', 'POST', `/plans/${plan.id}/cancel`, {
    reason: 'Returned unopened',
    refund: plan.advance,
  });
}

function blacklistCustomer(shop, plan) {
  return shop.request('owner', 'POST', '/blacklist', {
    customerId: plan.customerId,
    reason: 'Moved house without notice and does not answer calls',
  });
}

/** What the owner does about a plan, a few days after its latest due date. */
export const ENDINGS = { settlePlan, repossessItem, cancelSale, blacklistCustomer };
