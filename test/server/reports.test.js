import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildRegisterCsv, importRegister } from '../support/registers.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const RANGE = { from: '2026-01-01', to: '2027-01-31' };

const server = await startTestServer();
after(server.stop);

let shop;
beforeEach(async () => {
  shop = await createShop(server);
});

const fetchReport = (user = shop.owner) => user.get(`/reports?${new URLSearchParams(RANGE)}`);

async function importPlan() {
  await importRegister(shop, buildRegisterCsv({}));
  return (await shop.owner.get('/plans')).items[0];
}

test('a shop with no records reports zeros', async () => {
  const report = await fetchReport();
  const totals = ['collections', 'outstanding', 'due', 'arrears', 'upcoming', 'forgiven'].map(
    (name) => report[name].total,
  );
  const { advances, refunds, markup, newPlans, defaultRate } = report;
  const figures = [...totals, advances, refunds, markup.earned, newPlans.count, defaultRate];
  assert.deepEqual(figures, Array(figures.length).fill(0));
});

for (const role of ['staff', 'recovery']) {
  test(`role ${role} gets no figure of the whole business`, async () => {
    const report = await fetchReport(await shop.addMember(role));
    const expected = ['from', 'to', 'today', 'scope', 'collections', 'advances', 'refunds'];
    assert.deepEqual(Object.keys(report), expected);
  });

  test(`role ${role} does not see what others took`, async () => {
    await shop.addPayment(await shop.addPlan(), 5000);
    const { collections, advances } = await fetchReport(await shop.addMember(role));
    assert.deepEqual([collections.total, collections.byUser, advances], [0, [], 0]);
  });
}

test('a day whose only payment was deleted is not listed', async () => {
  const payment = await shop.addPayment(await shop.addPlan(), 5000);
  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
  const { byDay, byUser } = (await fetchReport()).collections;
  assert.deepEqual([byDay, byUser], [[], []]);
});

test('staff see the payments and advances that they took', async () => {
  const staff = await shop.addMember('staff');
  await shop.addPayment(await shop.addPlan({ advance: 12_000 }, staff), 700, {}, staff);
  const report = await fetchReport(staff);
  assert.deepEqual([report.collections.total, report.advances], [700, 12_000]);
});

test("an agent who asks for another member's total gets zero", async () => {
  const agent = await shop.addMember('recovery');
  await shop.addPayment(await shop.addPlan(), 5000);
  const total = await agent.get(`/reports/collections?memberId=${shop.owner.member.id}`);
  assert.deepEqual(total, { count: 0, total: 0 });
});

test('six installments earn the whole 10,000 of markup, not 6 × 1,667', async () => {
  const plan = await shop.addPlan();
  for (const { amount } of plan.installments) await shop.addPayment(plan, amount);
  assert.equal((await fetchReport()).markup.earned, 10_000);
});

test('shares of markup that add up to exactly a half round up', async () => {
  const plan = await shop.addPlan({ saleDate: '2027-01-01' });
  // Each rupee earns 1/6, so these days earn 4 × 1/3 + 1/6.
  for (const [index, amount] of [2, 2, 2, 2, 1].entries()) {
    await shop.addPayment(plan, amount, { date: `2027-01-0${index + 1}` });
  }
  assert.equal((await fetchReport()).markup.earned, 2);
});

test('the largest amounts do not overflow', async () => {
  const plan = await shop.addPlan({ cashPrice: 160_000_000, advance: 0, markupPct: 200 });
  await shop.addPayment(plan, 480_000_000);
  assert.equal((await fetchReport()).markup.earned, 320_000_000);
});

test('an opening amount is not a collection', async () => {
  await importPlan();
  const { collections, due } = await fetchReport();
  assert.deepEqual([collections.total, due.collected, due.total], [0, 0, 30_000]);
});

test('the markup of an imported plan with no cash price stays unknown', async () => {
  await shop.addPayment(await importPlan(), 6000);
  assert.deepEqual((await fetchReport()).markup, { earned: 0, unknownCollections: 6000 });
});

for (const [query, fieldName] of [
  ['from=2027-02-01&to=2027-01-31', 'to'],
  ['from=2027-02-30&to=2027-03-31', 'from'],
  ['from=2027-01-01', 'to'],
]) {
  test(`refuses the range ${query}`, async () => {
    const response = await shop.owner.request('get', `/reports?${query}`);
    assertRefusal(response, 422, 'invalid_input', fieldName);
  });
}
