import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { MAX_CUSTOMERS_FOR_LOOKUPS } from '../../server/recovery/recoveryFilter.js';
import { copyCustomer } from '../support/copyCustomer.js';
import { addAccount } from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const TODAY = '2027-01-15';

const server = await startTestServer();
after(server.stop);

let shop;
let unassignedPlan;
before(async () => {
  shop = await createShop(server);
  const { member } = await shop.addMember('recovery');
  unassignedPlan = await addAccount(shop, TODAY);
  const assignedPlan = await addAccount(shop, TODAY);
  await shop.owner.post(`/customers/${assignedPlan.customerId}/assign`, { memberId: member.id });
  await shop.addPayment(unassignedPlan, 1000);
  await shop.addPayment(assignedPlan, 300);
  const deletedPayment = await shop.addPayment(unassignedPlan, 50);
  await shop.owner.delete(`/payments/${deletedPayment.id}`, { reason: 'Entered twice' });
  await copyCustomer(server.pool, unassignedPlan.customerId, MAX_CUSTOMERS_FOR_LOOKUPS);
});

test('the day list of thousands of customers leaves out the others', async () => {
  const { items } = await shop.owner.get(`/installments?dueDate=${TODAY}&memberId=${UNASSIGNED}`);

  assert.deepEqual(
    items.map(({ planId }) => planId),
    [unassignedPlan.id],
  );
});

test('the round of thousands of customers leaves out the others and their payments', async () => {
  const { items, collectedAmount } = await shop.owner.get(`/round?memberId=${UNASSIGNED}`);

  assert.deepEqual(
    [items.map(({ id }) => id), collectedAmount],
    [[unassignedPlan.customerId], 1000],
  );
});
