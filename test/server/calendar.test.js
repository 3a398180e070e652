import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import times from 'lodash/times.js';
import { MIN_BATCH_SIZE } from '../../server/recovery/loadRecoveryAccounts.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { addAccount } from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, createShopOnStartDay } from '../support/testShop.js';

process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer();
after(server.stop);

let shop;
beforeEach(async () => {
  shop = await createShopOnStartDay(server);
});

const readDays = async (query) => (await shop.owner.get(`/calendar?${query}`)).days;
const readRows = async (query) => (await shop.owner.get(`/installments?${query}`)).items;

async function readAllPages(query) {
  const rows = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await shop.owner.get(`/installments?${query}&limit=2&cursor=${cursor}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

test('the calendar counts each unpaid installment as due or as overdue', async () => {
  await shop.addPayment(await addAccount(shop, '2027-01-14'), 4000);
  await shop.addPayment(await addAccount(shop, '2027-01-20'), 10_000);
  await addAccount(shop, '2027-01-15');
  await addAccount(shop, '2027-01-15');

  assert.deepEqual(await readDays('month=2027-01'), [
    { date: '2027-01-14', due: 0, overdue: 1, amount: 6000 },
    { date: '2027-01-15', due: 2, overdue: 0, amount: 20_000 },
  ]);
});

test('an installment turns from due to overdue at midnight in Karachi', async () => {
  await addAccount(shop, '2027-01-31');

  server.clock.setTime('2027-01-31T23:59:59+05:00');
  assert.deepEqual(await readRows('status=overdue'), []);
  server.clock.setTime('2027-02-01T00:00:00+05:00');
  assert.equal((await readRows('status=overdue'))[0].daysLate, 1);
  assert.equal((await readDays('month=2027-01'))[0].overdue, 1);
});

test('a closed plan leaves the calendar and the overdue list', async () => {
  const plan = await addAccount(shop, '2027-01-10');
  await shop.owner.post(`/plans/${plan.id}/close`, {
    kind: 'written_off',
    reason: 'Left the city',
  });

  assert.deepEqual(await readDays('month=2027-01'), []);
  assert.deepEqual(await readRows('status=overdue'), []);
  assert.deepEqual(await readRows(`status=overdue&planId=${plan.id}`), []);
});

test("a row has its customer's risk band, the arrears of all their plans and the guarantors", async () => {
  const guarantor = await shop.addGuarantor({ mobile: '03219876543' });
  const plan = await shop.addPlan({ firstDueDate: '2027-01-05', guarantorIds: [guarantor.id] });
  await shop.addPlan({
    firstDueDate: '2027-01-12',
    guarantorIds: [guarantor.id],
    customerId: plan.customerId,
  });
  await shop.addPayment(plan, 4000);

  const [row] = await readRows('dueDate=2027-01-05');
  assert.deepEqual(
    [row.planId, row.outstanding, row.status, row.daysLate],
    [plan.id, 6000, 'overdue', 10],
  );
  assert.deepEqual([row.customer.arrears, row.customer.riskBand], [16_000, 'high']);
  assert.deepEqual(row.guarantors, [
    { id: guarantor.id, name: 'Tariq Mehmood', mobile: '+923219876543', relation: 'Brother' },
  ]);
});

test("dayTotal adds a customer's installments of the same day", async () => {
  const { customerId } = await addAccount(shop, '2027-01-20');
  await shop.addPlan({ customerId, firstDueDate: '2027-01-20' });

  const rows = await readRows('dueDate=2027-01-20');
  assert.deepEqual(
    rows.map((row) => row.dayTotal),
    [20_000, 20_000],
  );
});

test('the overdue list pages from the most days late', async () => {
  for (const dueDate of ['2027-01-14', '2026-12-10', '2027-01-10', '2027-01-10']) {
    await addAccount(shop, dueDate);
  }

  const rows = await readAllPages('status=overdue');
  assert.deepEqual(
    rows.map((row) => row.daysLate),
    [36, 5, 5, 5, 1],
  );
  assert.equal(new Set(rows.map((row) => row.id)).size, 5);
});

for (const query of ['status=overdue', 'status=overdue&oldestOnly=true', 'dueFrom=2027-01-11']) {
  test(`an area pages through ${query} as the whole shop does`, async () => {
    for (const dueDate of ['2026-11-10', ...times(4, () => '2027-01-10'), '2027-01-14']) {
      await addAccount(shop, dueDate, { area: 'Ichhra' });
    }

    const rows = await readAllPages(`${query}&area=Ichhra`);

    assert.equal(new Set(rows.map(({ planId }) => planId)).size, 6);
    assert.deepEqual(rows, await readAllPages(query));
  });
}

test("an area's calendar for a past month holds only what is still unpaid", async () => {
  await addAccount(shop, '2026-12-31', { area: 'Ichhra' });
  await addAccount(shop, '2026-12-31', { area: 'Township' });
  await shop.addPayment(await addAccount(shop, '2026-12-10', { area: 'Ichhra' }), 10_000);

  assert.deepEqual(await readDays('month=2026-12&area=Ichhra'), [
    { date: '2026-12-31', due: 0, overdue: 1, amount: 10_000 },
  ]);
});

test("oldestOnly gives one row with the plan's arrears", async () => {
  await shop.addPayment(await addAccount(shop, '2026-10-10'), 15_000);

  const rows = await readRows('status=overdue&oldestOnly=true');
  assert.deepEqual(
    rows.map(({ seq, plan }) => [seq, plan.overdueCount, plan.arrears]),
    [[2, 3, 25_000]],
  );
});

for (const selector of ['planId', 'customerId']) {
  test(`${selector} lists the whole schedule, paid installments too`, async () => {
    await addAccount(shop, '2027-01-10');
    const plan = await addAccount(shop, '2027-01-20');
    await shop.addPayment(plan, 15_000);

    const rows = await readAllPages(
      `${selector}=${{ planId: plan.id, customerId: plan.customerId }[selector]}`,
    );
    assert.deepEqual(
      rows.map((row) => row.status),
      ['paid', 'partial', 'pending', 'pending', 'pending', 'pending'],
    );
  });
}

test('an installment is found by its id', async () => {
  await addAccount(shop, '2027-01-20');
  const [row] = await readRows('dueDate=2027-02-20');

  assert.deepEqual(await shop.owner.get(`/installments/${row.id}`), row);
});

test("an unknown installment, or another business's, is not found", async () => {
  const plan = await addAccount(shop, '2027-01-20');
  const otherPlan = await addAccount(await createShop(server), '2027-01-20');

  for (const id of [`${plan.id}_7`, plan.id, 'first', `${otherPlan.id}_1`]) {
    assertRefusal(await shop.owner.request('get', `/installments/${id}`), 404, 'not_found');
  }
  assert.deepEqual(await readRows(`planId=${otherPlan.id}`), []);
});

test('the calendar and the lists filter by area and by member', async () => {
  const memberId = shop.owner.member.id;
  const plan = await addAccount(shop, '2027-01-10', { area: 'Model Town' });
  await addAccount(shop, '2027-01-11', { area: 'modeltown' });
  await addAccount(shop, '2027-01-12', { area: 'Ichhra' });
  await shop.owner.post(`/customers/${plan.customerId}/assign`, { memberId });

  for (const [filter, expectedDays] of [
    ['area=MODEL TOWN', ['2027-01-10', '2027-01-11']],
    [`memberId=${memberId}`, ['2027-01-10']],
    ['area=Model Town&memberId=unassigned', ['2027-01-11']],
  ]) {
    const days = await readDays(`month=2027-01&${filter}`);
    const rows = await readRows(`status=overdue&${filter}`);
    assert.deepEqual(
      days.map((day) => day.date),
      expectedDays,
    );
    assert.deepEqual(
      rows.map((row) => row.dueDate),
      expectedDays,
    );
  }
});

test('an invalid month, day or cursor is refused at its parameter', async () => {
  for (const [path, code, fieldName] of [
    ['/calendar?month=2027-13', 'invalid_input', 'month'],
    ['/installments?dueDate=2027-02-30', 'invalid_input', 'dueDate'],
    ['/installments?status=overdue&cursor=abc', 'invalid_cursor', 'cursor'],
  ]) {
    assertRefusal(await shop.owner.request('get', path), 422, code, fieldName);
  }
});

test('a page with more accounts than one batch lists them all', async () => {
  const plans = await Promise.all(times(MIN_BATCH_SIZE + 1, () => addAccount(shop, '2027-01-10')));

  const rows = await readRows('status=overdue');

  assert.deepEqual(
    rows.map(({ planId }) => planId),
    plans.map(({ id }) => id).sort(),
  );
});
