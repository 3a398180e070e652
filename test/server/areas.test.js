import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

let shop;
let agentId;
beforeEach(async () => {
  shop = await createShop(server);
  agentId = (await shop.addMember('recovery')).member.id;
});

const assignArea = (area, memberId) => shop.owner.post('/areas/assign', { area, memberId });
const readAssignee = async ({ id }) => (await shop.owner.get(`/customers/${id}`)).assignedMemberId;
const listAreaNames = async () => (await shop.owner.get('/areas')).items.map(({ name }) => name);

test('areas that differ only in case or spacing are one', async () => {
  for (const area of ['Model Town', ' model  town', 'MODELTOWN', 'Ichhra', null]) {
    await shop.addCustomer({ area });
  }

  const { items, withoutAreaCount } = await shop.owner.get('/areas');
  assert.deepEqual([items.map((area) => area.customerCount), withoutAreaCount], [[1, 3], 1]);
  assert.equal((await shop.owner.get('/round/filters')).areas.length, 2);
});

test("an area's counts follow its customers' members", async () => {
  const { id } = await shop.addCustomer({ area: 'Ichhra' });
  await shop.addCustomer({ area: 'ichhra' });
  await shop.addCustomer({ area: 'Ichhra' });
  await assignArea('Ichhra', agentId);

  await shop.owner.post(`/customers/${id}/assign`, { memberId: null });

  assert.deepEqual((await shop.owner.get('/areas')).items[0].assignments, [
    { memberId: agentId, customerCount: 2 },
    { memberId: null, customerCount: 1 },
  ]);
});

test('an area leaves the list when its last customer moves', async () => {
  const { id } = await shop.addCustomer({ area: 'Ichhra' });

  await shop.owner.patch(`/customers/${id}`, { area: 'Mozang' });

  assert.deepEqual(await listAreaNames(), ['Mozang']);
});

test("a deleted customer's spelling no longer names the area", async () => {
  const { id } = await shop.addCustomer({ area: 'ICHHRA' });
  await shop.addCustomer({ area: 'Ichhra' });

  await shop.owner.delete(`/customers/${id}`);

  assert.deepEqual(await listAreaNames(), ['Ichhra']);
});

test('assigning an area moves its customers and no others', async () => {
  const customers = [];
  for (const area of ['Model Town', 'modeltown', 'Ichhra'])
    customers.push(await shop.addCustomer({ area }));

  assert.equal((await assignArea('MODEL TOWN', agentId)).changedCount, 2);
  assert.deepEqual(await Promise.all(customers.map(readAssignee)), [agentId, agentId, null]);
});

test("a customer who is added to an assigned area goes to the area's member", async () => {
  await shop.addCustomer({ area: 'Ichhra' });
  const movedCustomer = await shop.addCustomer();
  await assignArea('Ichhra', agentId);

  const newCustomer = await shop.addCustomer({ area: 'ichhra' });
  await shop.owner.patch(`/customers/${movedCustomer.id}`, { area: 'Ichhra' });
  assert.deepEqual(await Promise.all([newCustomer, movedCustomer].map(readAssignee)), [
    agentId,
    agentId,
  ]);
});

test('assigning an area to nobody frees its present and future customers', async () => {
  const customer = await shop.addCustomer({ area: 'Ichhra' });
  await assignArea('Ichhra', agentId);
  await assignArea('Ichhra', null);

  assert.equal(await readAssignee(customer), null);
  assert.equal(await readAssignee(await shop.addCustomer({ area: 'Ichhra' })), null);
});

test('assigning one customer leaves an absent field as it is', async () => {
  const { id } = await shop.addCustomer({ area: 'Ichhra' });
  await shop.owner.post(`/customers/${id}/assign`, { memberId: agentId });

  const { area, assignedMemberId } = await shop.owner.get(`/customers/${id}`);
  assert.deepEqual([area, assignedMemberId], ['Ichhra', agentId]);
});

test('a removed member leaves the filters and gets no new customers of their area', async () => {
  await shop.addCustomer({ area: 'Ichhra' });
  await assignArea('Ichhra', agentId);
  await shop.owner.delete(`/members/${agentId}`);

  const { members } = await shop.owner.get('/round/filters');
  assert.deepEqual(
    members.map(({ id }) => id),
    [shop.owner.member.id],
  );
  assert.equal(await readAssignee(await shop.addCustomer({ area: 'Ichhra' })), null);
});

test("another business's member is refused", async () => {
  const { id } = await shop.addCustomer({ area: 'Ichhra' });
  const body = { area: 'Ichhra', memberId: (await createShop(server)).owner.member.id };

  for (const path of ['/areas/assign', `/customers/${id}/assign`]) {
    assertRefusal(await shop.owner.request('post', path, body), 422, 'unknown_member', 'memberId');
  }
});

test('an area without customers is not found', async () => {
  const response = await shop.owner.request('post', '/areas/assign', {
    area: 'Gulberg',
    memberId: agentId,
  });
  assertRefusal(response, 404, 'not_found');
});

test('a customer who is assigned while the member is being removed ends up unassigned', async () => {
  const customers = [await shop.addCustomer({ area: 'Ichhra' }), await shop.addCustomer()];

  await Promise.all([
    shop.owner.delete(`/members/${agentId}`),
    shop.owner.request('post', '/areas/assign', { area: 'Ichhra', memberId: agentId }),
    shop.owner.request('post', `/customers/${customers[1].id}/assign`, { memberId: agentId }),
  ]);

  assert.deepEqual(await Promise.all(customers.map(readAssignee)), [null, null]);
});
