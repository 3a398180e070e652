import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildRegisterCsv, importRegister, readSampleRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

const CNIC = '3520200001011';
const importRows = (shop, ...rows) => importRegister(shop, buildRegisterCsv(...rows));
const listItems = async (shop, path) => (await shop.owner.get(path)).items;
const requestUndo = (shop, { id }) => shop.owner.request('delete', `/imports/${id}`);

test('the same accounts in another spelling add nothing', async () => {
  const shop = await createShop(server);
  await importRegister(shop, readSampleRegister('clean.csv'));
  const report = await importRegister(shop, readSampleRegister('as-kept.csv'));
  assert.deepEqual([report.id, report.accounts, report.alreadyImported], [null, 0, 4]);
  assert.equal((await listItems(shop, '/guarantors')).length, 1);
});

test('a sale entered by hand is not imported again', async () => {
  const shop = await createShop(server);
  await shop.addPlan({ customerId: (await shop.addCustomer({ cnic: CNIC })).id });
  const report = await importRows(shop, {
    Khata: '7',
    CNIC,
    Item: 'galaxy a15',
    Date: '15/01/2027',
  });
  assert.deepEqual([report.accounts, report.alreadyImported], [0, 1]);
});

test("an existing customer's totals and search text take in the new account", async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer({ cnic: CNIC });
  const plan = await shop.addPlan({ customerId: customer.id });
  await importRows(shop, { Khata: 'ZX-77', CNIC });
  for (const query of ['ZX-77', plan.agreement.number]) {
    const [found] = await listItems(shop, `/customers?q=${query}`);
    assert.deepEqual(
      [found.mobile, found.balance, found.riskScore],
      [customer.mobile, 90_000, 100],
    );
  }
});

test("a deleted customer's blacklist entry follows the CNIC", async () => {
  const shop = await createShop(server);
  const { id } = await shop.addCustomer({ cnic: CNIC });
  await shop.owner.post('/blacklist', { customerId: id, reason: 'Left the city' });
  await shop.owner.delete(`/customers/${id}`);
  await importRows(shop, { CNIC });
  assert.equal((await listItems(shop, '/customers'))[0].blacklistReason, 'Left the city');
});

test('the area and agent columns assign the customer', async () => {
  const shop = await createShop(server);
  const agent = await shop.addMember('recovery', 'Rashid Khan');
  await importRows(shop, { Area: 'Ichhra', Agent: 'rashid  khan' });
  const [customer] = await listItems(shop, '/customers');
  assert.deepEqual([customer.area, customer.assignedMemberId], ['Ichhra', agent.member.id]);
});

test('a customer without an agent goes to the member who has the area', async () => {
  const shop = await createShop(server);
  const agent = await shop.addMember('recovery');
  await shop.addCustomer({ name: 'Zahid', area: 'Ichhra' });
  await shop.owner.post('/areas/assign', { area: 'Ichhra', memberId: agent.member.id });
  await importRows(shop, { Area: 'ICHHRA' });
  assert.equal((await listItems(shop, '/customers?q=Imran'))[0].assignedMemberId, agent.member.id);
});

test("undo removes the import's customers, plans and guarantors", async () => {
  const shop = await createShop(server);
  await requestUndo(shop, await importRegister(shop, readSampleRegister('clean.csv')));
  for (const path of ['/customers', '/plans', '/guarantors'])
    assert.deepEqual(await listItems(shop, path), []);
  const [record] = await listItems(shop, '/imports');
  assert.deepEqual([record.canUndo, record.undoneAt], [false, server.clock.now().toISOString()]);
});

test('undo restores an existing customer, including the fields that the import filled in', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer({ cnic: CNIC });
  const path = `/customers/${customer.id}`;
  const report = await importRows(shop, { Khata: 'ZX-77', CNIC, Area: 'Ichhra' });
  assert.equal((await shop.owner.get(path)).area, 'Ichhra');
  await requestUndo(shop, report);
  assert.deepEqual(await shop.owner.get(path), customer);
  assert.deepEqual(await listItems(shop, '/customers?q=ZX-77'), []);
});

test('undo keeps an imported guarantor who now stands for another sale', async () => {
  const shop = await createShop(server);
  const report = await importRows(shop, { Zamin: 'Tariq' });
  const [guarantor] = await listItems(shop, '/guarantors');
  await shop.addPlan({ guarantorIds: [guarantor.id] });
  assert.equal((await requestUndo(shop, report)).status, 200);
  assert.equal((await listItems(shop, '/guarantors'))[0].id, guarantor.id);
});

const CHANGES = {
  'a payment': (shop, plan) => shop.addPayment(plan, 1000),
  'a profile edit': (shop, plan) =>
    shop.owner.patch(`/customers/${plan.customerId}`, { cnic: CNIC }),
};

for (const [description, applyChange] of Object.entries(CHANGES)) {
  test(`${description} blocks undo`, async () => {
    const shop = await createShop(server);
    const report = await importRows(shop, {});
    await applyChange(shop, (await listItems(shop, '/plans'))[0]);
    assertRefusal(await requestUndo(shop, report), 422, 'import_changed');
  });
}

test('a later import for the same customer blocks undo until it is undone itself', async () => {
  const shop = await createShop(server);
  const first = await importRows(shop, {});
  server.clock.advance(1000);
  const second = await importRows(shop, { Item: 'Fan', CNIC });
  assertRefusal(await requestUndo(shop, first), 422, 'import_changed');
  await requestUndo(shop, second);
  assert.equal((await requestUndo(shop, first)).status, 200);
});

test('of a payment and an undo at once, exactly one succeeds', async () => {
  const shop = await createShop(server);
  const report = await importRows(shop, {});
  const [plan] = await listItems(shop, '/plans');
  const outcomes = await Promise.allSettled([
    shop.addPayment(plan, 1000),
    shop.owner.delete(`/imports/${report.id}`),
  ]);
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('another shop cannot undo an import', async () => {
  const report = await importRows(await createShop(server), {});
  assertRefusal(await requestUndo(await createShop(server), report), 404, 'not_found');
});

test('an installment falling overdue does not block undo', async (context) => {
  const shop = await createShop(server);
  const report = await importRows(shop, { Date: '16/12/2026', Balance: '60000' });
  const startTime = server.clock.now();
  context.after(() => server.clock.setTime(startTime));
  server.clock.setDay('2027-01-18');
  await shop.owner.post('/sync/overdue-check');
  assert.equal((await requestUndo(shop, report)).status, 200);
});

test('problems of reading and of matching are listed in the order of their rows', async () => {
  const csv = buildRegisterCsv({}, {}, { Name: '' }, {}, { Mobile: '' }, {});
  const { problems } = await importRegister(await createShop(server), csv);
  assert.deepEqual(
    problems.map(({ row }) => row),
    [3, 4, 5, 6, 7],
  );
});
