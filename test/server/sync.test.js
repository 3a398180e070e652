import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { unpackAccount } from '@qistwar/core/book/accountFormat.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildLargeRegisterCsv } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { buildUploadForm, uploadPhoto } from '../support/uploads.js';

const server = await startTestServer();
after(server.stop);

const getChanges = (client, query) => client.get(`/sync/changes?${new URLSearchParams(query)}`);
const listNames = (page) => page.accounts.map((account) => account.customer.name).sort();

function importAccounts(shop, accountCount) {
  return shop.owner.post(
    '/imports',
    buildUploadForm(buildLargeRegisterCsv(accountCount), 'register.csv'),
  );
}

test('without a cursor it gives every account of the business and no other', async () => {
  const [shop, otherShop] = [await createShop(server), await createShop(server)];
  await shop.addCustomer({ name: 'Asif' });
  await otherShop.addCustomer({ name: 'Bilal' });

  const page = await getChanges(shop.owner);

  assert.deepEqual([listNames(page), page.rebuild, page.more], [['Asif'], true, false]);
});

test('one payment costs one account and under 5 kB', async () => {
  const shop = await createShop(server);
  const plan = await shop.addPlan();
  await shop.addPlan();
  const { cursor } = await getChanges(shop.owner);
  await shop.addPayment(plan, 15_000);

  const page = await getChanges(shop.owner, { since: cursor });

  const paidAmounts = page.accounts.map((account) => unpackAccount(account).plans[0].paidAmount);
  assert.deepEqual([paidAmounts, page.rebuild], [[15_000], false]);
  assert.ok(JSON.stringify(page).length < 5000);
});

test('a deleted customer is listed as removed', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  const { cursor } = await getChanges(shop.owner);
  await shop.owner.delete(`/customers/${customer.id}`);

  const page = await getChanges(shop.owner, { since: cursor });

  assert.deepEqual([page.accounts, page.removed], [[], [customer.id]]);
});

test('a recovery agent gets no income or photo, and only their own collections', async () => {
  const shop = await createShop(server);
  const agent = await shop.addMember('recovery');
  const cnicFrontUrl = await uploadPhoto(shop.owner);
  const customer = await shop.addCustomer({ monthlyIncome: 87_654_321, cnicFrontUrl });
  const plan = await shop.addPlan({ customerId: customer.id });
  await shop.addPayment(plan, 4000);
  await shop.addPayment(plan, 1000, {}, agent);

  const page = await getChanges(agent);

  const fileId = cnicFrontUrl.split('/').at(-1);
  assert.doesNotMatch(JSON.stringify(page), new RegExp(`87654321|${fileId}`));
  assert.equal(page.collected.amount, 1000);
});

test('it says which of the given clientIds are recorded', async () => {
  const shop = await createShop(server);
  const { clientId } = await shop.addPayment(await shop.addPlan(), 1000);

  const page = await getChanges(shop.owner, { clientIds: [randomUUID(), clientId] });

  assert.deepEqual(page.recordedClientIds, [clientId]);
});

test('an unreadable cursor or that of another business rebuilds the book', async () => {
  const [shop, otherShop] = [await createShop(server), await createShop(server)];
  await shop.addCustomer({ name: 'Asif' });
  const { cursor } = await getChanges(otherShop.owner);

  for (const since of ['12', 'not.a.cursor', cursor]) {
    const page = await getChanges(shop.owner, { since });
    assert.deepEqual([listNames(page), page.rebuild], [['Asif'], true]);
  }
});

test('a change of role rebuilds the book', async () => {
  const shop = await createShop(server);
  const staff = await shop.addMember('staff');
  const { cursor } = await getChanges(staff);
  await shop.owner.patch(`/members/${staff.member.id}`, { role: 'recovery' });

  const page = await getChanges(staff, { since: cursor });

  assert.deepEqual([page.rebuild, page.profileChanged], [true, true]);
});

test('a cursor from before a restored dump rebuilds the book, also once its position is reused', async () => {
  const shop = await createShop(server);
  const lostCustomer = await shop.addCustomer({ name: 'Added after the dump' });
  const { cursor } = await getChanges(shop.owner);
  await server.pool.query('DELETE FROM customers WHERE id = $1', [lostCustomer.id]);
  await server.pool.query('DELETE FROM activity WHERE record_id = $1', [lostCustomer.id]);
  await server.pool.query("SELECT setval('activity_positions', max(position)) FROM activity");

  for (let writeCount = 0; writeCount < 3; writeCount += 1) {
    assert.equal((await getChanges(shop.owner, { since: cursor })).rebuild, true);
    await shop.addCustomer();
  }
});

test("a restored dump that has a cursor's entry but lacks an earlier one rebuilds the book", async () => {
  const shop = await createShop(server);
  const lostCustomer = await shop.addCustomer({ name: 'Committed after the dump' });
  await shop.addCustomer({ name: 'Committed before the dump' });
  const { cursor } = await getChanges(shop.owner);
  await server.pool.query('DELETE FROM activity WHERE record_id = $1', [lostCustomer.id]);

  assert.equal((await getChanges(shop.owner, { since: cursor })).rebuild, true);
});

test('a large import arrives in pages, followed by what changed between them', async () => {
  const shop = await createShop(server);
  const { cursor } = await getChanges(shop.owner);
  await importAccounts(shop, 1100);

  const firstPage = await getChanges(shop.owner, { since: cursor });
  await shop.owner.patch(`/customers/${firstPage.accounts[0].customer.id}`, { name: 'Renamed' });
  const secondPage = await getChanges(shop.owner, { since: firstPage.cursor });
  const lastPage = await getChanges(shop.owner, { since: secondPage.cursor });

  assert.equal(new Set([...listNames(firstPage), ...listNames(secondPage)]).size, 1100);
  assert.deepEqual([firstPage.more, secondPage.more, lastPage.more], [true, true, false]);
  assert.deepEqual(listNames(lastPage), ['Renamed']);
});

test("maxAccounts keeps the member's own accounts and then the soonest due", async () => {
  const shop = await createShop(server);
  const agent = await shop.addMember('recovery');
  const firstDueDatesByName = { Own: '2027-06-01', Later: '2027-04-01', Soonest: '2027-02-01' };
  for (const [name, firstDueDate] of Object.entries(firstDueDatesByName)) {
    const { id } = await shop.addCustomer({ name });
    await shop.addPlan({ customerId: id, firstDueDate });
    if (name === 'Own')
      await shop.owner.post(`/customers/${id}/assign`, { memberId: agent.member.id });
  }

  const page = await getChanges(agent, { maxAccounts: 2 });

  assert.deepEqual([listNames(page), page.truncated, page.more], [['Own', 'Soonest'], true, false]);
});

test('a wait over 25 seconds is refused', async () => {
  const shop = await createShop(server);

  assertRefusal(
    await shop.owner.request('get', '/sync/changes?wait=26'),
    422,
    'invalid_input',
    'wait',
  );
});
