import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { UNASSIGNED } from '@qistwar/core/rounds/areas.js';
import { MAX_CUSTOMERS_FOR_LOOKUPS } from '../../server/recovery/recoveryFilter.js';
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
  await server.pool.query(
    `INSERT INTO customers (business_id, id, name, mobile, search_text, created_by, created_at, updated_at)
     SELECT business_id, gen_random_uuid(), name, mobile, '', created_by, created_at, updated_at
     FROM customers, generate_series(1, $2) WHERE id = $1`,
    [unassignedPlan.customerId, MAX_CUSTOMERS_FOR_LOOKUPS],
  );
});

test('the day list of thousands of customers leaves out the others', async () => {
  const { items } = await shop.owner.get(`/installments?dueDate=${TODAY}&memberId=${UNASSIGNED}`);

  assert.deepEqual(
    items.map(({ planId }) => planId),
    [unassignedPlan.id],
  );
});

test('the calendar of thousands of customers leaves out the others', async () => {
  const { days } = await shop.owner.get(`/calendar?month=2027-01&memberId=${UNASSIGNED}`);

  assert.deepEqual(days, [{ date: TODAY, due: 1, overdue: 0, amount: 9000 }]);
});

test('the round of thousands of customers leaves out the others and their payments', async () => {
  const { items, collectedAmount } = await shop.owner.get(`/round?memberId=${UNASSIGNED}`);

  assert.deepEqual(
    [items.map(({ id }) => id), collectedAmount],
    [[unassignedPlan.customerId], 1000],
  );
});
