import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { listOwners } from '../../server/team/memberQueries.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildCustomerInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;

const getMemberPath = (user) => `/members/${user.member.id}`;

test('a change of role holds from the next request', async () => {
  const staff = await shop.addMember('staff');
  await owner.patch(getMemberPath(staff), { role: 'recovery' });
  assertRefusal(await staff.request('post', '/customers', buildCustomerInput()), 403, 'forbidden');
});

describe('a removed member', () => {
  test('is refused from the next request', async () => {
    const agent = await shop.addMember('recovery');
    await owner.delete(getMemberPath(agent));
    assertRefusal(await agent.request('get', '/customers'), 403, 'no_business');
  });

  test('is listed only on request', async () => {
    const agent = await shop.addMember('recovery');
    await owner.delete(getMemberPath(agent));
    const isListed = async (path) =>
      (await owner.get(path)).items.some(({ id }) => id === agent.member.id);
    assert.deepEqual(
      [await isListed('/members'), await isListed('/members?includeRemoved=true')],
      [false, true],
    );
  });

  test('keeps their name on what they recorded', async () => {
    const agent = await shop.addMember('recovery', 'Waqas Ali');
    await shop.addPayment(await shop.addPlan(), 500, {}, agent);
    await owner.delete(getMemberPath(agent));
    await agent.patch('/me', { name: 'Someone Else' });
    const [entry] = (await owner.get(`/activity?memberId=${agent.member.id}`)).items;
    assert.deepEqual([entry.action, entry.memberName], ['payment.create', 'Waqas Ali']);
  });

  test('loses their customers', async () => {
    const [agent, customer] = await Promise.all([shop.addMember('recovery'), shop.addCustomer()]);
    await server.pool.query('UPDATE customers SET assigned_member_id = $1 WHERE id = $2', [
      agent.member.id,
      customer.id,
    ]);
    await owner.delete(getMemberPath(agent));
    assert.equal((await owner.get(`/customers/${customer.id}`)).assignedMemberId, null);
  });

  test('gets their old member id back on rejoining', async () => {
    const agent = await shop.addMember('recovery');
    await owner.delete(getMemberPath(agent));
    const { code } = await owner.post('/invites', { role: 'staff' });
    const { member } = await agent.post('/invites/accept', { code });
    assert.deepEqual(member, { ...agent.member, role: 'staff' });
  });

  test('cannot be given a role', async () => {
    const agent = await shop.addMember('recovery');
    await owner.delete(getMemberPath(agent));
    assertRefusal(
      await owner.request('patch', getMemberPath(agent), { role: 'owner' }),
      422,
      'member_removed',
    );
  });

  test('cannot return with an invite that they made as an owner', async () => {
    const secondOwner = await shop.addMember('owner');
    const { code } = await secondOwner.post('/invites', { role: 'owner' });
    await owner.delete(getMemberPath(secondOwner));
    assertRefusal(
      await secondOwner.request('post', '/invites/accept', { code }),
      422,
      'invalid_code',
    );
  });
});

describe('a business keeps an owner', () => {
  test('when the only owner removes themselves', async () => {
    assertRefusal(await owner.request('delete', getMemberPath(owner)), 422, 'last_owner');
  });

  test('when the only owner changes their own role', async () => {
    assertRefusal(
      await owner.request('patch', getMemberPath(owner), { role: 'staff' }),
      422,
      'last_owner',
    );
  });

  const concurrentChanges = {
    'remove each other': (actor, other) => actor.request('delete', getMemberPath(other)),
    'step down': (actor) => actor.request('patch', getMemberPath(actor), { role: 'staff' }),
  };
  for (const [description, sendChange] of Object.entries(concurrentChanges)) {
    test(`when two owners ${description} at once`, async () => {
      const { business, owner: first, addMember } = await createShop(server);
      const second = await addMember('owner');
      await Promise.all([sendChange(first, second), sendChange(second, first)]);
      assert.equal((await listOwners(server.pool, business.id)).length, 1);
    });
  }
});
