import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import { reviewAllBusinesses } from '../../server/overdue/reviewAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

// Thirteen hours behind Karachi, so that a day taken from the server's zone would be wrong.
process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer();
after(server.stop);
const { clock } = server;

async function createShopWithPlan(saleDay, planFields) {
  clock.setDay(saleDay);
  const shop = await createShop(server);
  return { ...shop, plan: await shop.addPlan(planFields) };
}

// The lists give the stored figures, which only the review brings up to date.
async function readStoredFigures(owner) {
  const [plan] = (await owner.get('/plans')).items;
  const [customer] = (await owner.get('/customers')).items;
  return { status: plan.status, arrears: customer.arrears, riskScore: customer.riskScore };
}

for (const dueDate of ['2027-01-31', '2027-12-31', '2028-02-29']) {
  test(`an installment due ${dueDate} is overdue from midnight in Karachi`, async () => {
    const { owner } = await createShopWithPlan(addDays(dueDate, -5), { firstDueDate: dueDate });

    clock.setTime(`${dueDate}T23:59:59+05:00`);
    await owner.post('/sync/overdue-check');
    assert.deepEqual(await readStoredFigures(owner), {
      status: 'active',
      arrears: 0,
      riskScore: 50,
    });
    assert.deepEqual((await owner.get('/dashboard')).dueToday, { count: 1, amount: 10_000 });

    clock.advance(1000);
    await owner.post('/sync/overdue-check');
    assert.deepEqual(await readStoredFigures(owner), {
      status: 'active',
      arrears: 10_000,
      riskScore: 53,
    });
    assert.equal((await owner.get('/dashboard')).overdueTotal, 10_000);
  });
}

test('agreement numbers restart at New Year in Karachi', async () => {
  const shop = await createShopWithPlan('2027-12-31');
  clock.setTime('2028-01-01T00:30:00+05:00');
  assert.equal((await shop.addPlan()).agreement.number, 'AG-2028-0001');
});

test('the daily job catches up on missed days', async () => {
  const { owner } = await createShopWithPlan('2027-01-10');
  clock.setDay('2027-04-11');
  await reviewAllBusinesses(server.dependencies);
  assert.deepEqual(await readStoredFigures(owner), {
    status: 'defaulted',
    arrears: 30_000,
    riskScore: 100,
  });
});

test('concurrent and repeated runs review an account once', async () => {
  const { business, owner } = await createShopWithPlan('2027-01-10');
  clock.setDay('2027-02-11');
  await Promise.all([
    reviewAllBusinesses(server.dependencies),
    reviewAllBusinesses(server.dependencies),
  ]);
  await owner.post('/sync/overdue-check');
  const { rowCount } = await server.pool.query(
    "SELECT FROM activity WHERE business_id = $1 AND action = 'overdue.review'",
    [business.id],
  );
  assert.equal(rowCount, 1);
});

test('a plan lived day by day changes status only on the expected days', async () => {
  const { owner, plan, addPayment } = await createShopWithPlan('2027-01-10');
  let incorrectPayment;
  const actionsByDay = {
    '2027-04-15': () => owner.post(`/plans/${plan.id}/reactivate`),
    '2027-05-01': async () => (incorrectPayment = await addPayment(plan, 20_000)),
    '2027-05-14': () =>
      owner.delete(`/payments/${incorrectPayment.id}`, { reason: 'Wrong customer' }),
    '2027-05-16': () => addPayment(plan, 40_000),
    '2027-05-20': () => addPayment(plan, 20_000),
  };

  const transitions = [];
  for (let day = '2027-02-09'; day <= '2027-05-22'; day = addDays(day, 1)) {
    clock.setDay(day);
    await owner.post('/sync/overdue-check');
    await actionsByDay[day]?.();
    const { status } = await readStoredFigures(owner);
    if (status !== transitions.at(-1)?.[1]) transitions.push([day, status]);
  }

  assert.deepEqual(transitions, [
    ['2027-02-09', 'active'],
    ['2027-04-11', 'defaulted'],
    ['2027-04-15', 'active'],
    ['2027-05-14', 'defaulted'],
    ['2027-05-20', 'completed'],
  ]);
});
