import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import {
  addAccount,
  buildPromiseInput,
  buildReminderInput,
  buildVisitInput,
} from '../support/recoveryInputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, createShopOnStartDay } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const { clock } = server;

let shop;
let plan;
beforeEach(async () => {
  shop = await createShopOnStartDay(server);
  plan = await addAccount(shop, '2027-01-10', { name: 'Zahid', area: 'Township' });
});

const savePromise = (day, amount) =>
  shop.owner.post('/visits', buildPromiseInput(plan, day, amount));
const readTimeline = (query = '') =>
  shop.owner.get(`/customers/${plan.customerId}/timeline?${query}`);

async function readReasons(query = '') {
  const { items } = await shop.owner.get(`/round?${query}`);
  return items.map(({ customer, reason }) => [customer.name, reason]);
}

async function readPromiseStatus() {
  return (await shop.owner.get(`/customers/${plan.customerId}/follow-up`)).promise.status;
}

test("a member's round holds only their own accounts that are due", async () => {
  const memberId = shop.owner.member.id;
  await addAccount(shop, '2027-01-15', { name: 'Due', area: 'Ichhra' });
  await addAccount(shop, '2027-01-16', { name: 'Not yet', area: 'Ichhra' });
  await shop.owner.post('/areas/assign', { area: 'Ichhra', memberId });

  assert.deepEqual(await readReasons(`memberId=${memberId}`), [['Due', 'due']]);
});

test('an account that was paid off today stays on the round as done', async () => {
  await addAccount(shop, '2027-01-15');
  await shop.addPayment(plan, 60_000);

  const { items, doneCount, collectedAmount, remainingAmount } = await shop.owner.get('/round');
  assert.deepEqual(
    [items.length, doneCount, collectedAmount, remainingAmount],
    [2, 1, 60_000, 10_000],
  );
});

test('a promise leaves the round, returns on its day and heads the round once broken', async () => {
  await addAccount(shop, '2027-01-01', { name: 'Asif', area: 'Ichhra' });
  await savePromise('2027-01-17', 6000);

  clock.setDay('2027-01-16');
  assert.deepEqual(await readReasons(), [['Asif', 'due']]);
  clock.setTime('2027-01-17T23:59:59+05:00');
  assert.deepEqual(await readReasons(), [
    ['Asif', 'due'],
    ['Zahid', 'promised_today'],
  ]);
  clock.setTime('2027-01-18T00:00:00+05:00');
  assert.deepEqual(await readReasons(), [
    ['Zahid', 'broken_promise'],
    ['Asif', 'due'],
  ]);
});

test('deleting the payment that kept a promise breaks it', async () => {
  await savePromise('2027-01-17', 6000);
  clock.advance(MINUTE_MS);
  const payment = await shop.addPayment(plan, 6000);
  clock.setDay('2027-01-20');
  assert.equal(await readPromiseStatus(), 'kept');

  await shop.owner.delete(`/payments/${payment.id}`, { reason: 'Wrong customer' });
  assert.equal(await readPromiseStatus(), 'broken');
});

test('a broken promise does not change the risk score', async () => {
  await addAccount(shop, '2027-01-10');
  await savePromise('2027-01-16', 6000);
  clock.setDay('2027-01-18');
  await shop.owner.post('/sync/overdue-check');

  const { items } = await shop.owner.get('/customers');
  assert.deepEqual(
    items.map((customer) => customer.riskScore),
    [74, 74],
  );
});

test('a promise of more than the balance is refused', async () => {
  const response = await shop.owner.request(
    'post',
    '/visits',
    buildPromiseInput(plan, '2027-01-17', 60_001),
  );
  assertRefusal(response, 422, 'invalid_promise', 'promisedAmount');
});

test('a queued promise is judged by the day and the balance of its visit', async () => {
  const input = { ...buildPromiseInput(plan, '2027-01-16', 60_000), visitedAt: clock.now() };
  clock.setDay('2027-01-18');
  await shop.addPayment(plan, 10_000);

  assert.equal((await shop.owner.request('post', '/visits', input)).status, 201);
});

test('a repeated clientId returns the first visit', async () => {
  const input = buildVisitInput(plan, { note: 'Back after Maghrib' });
  const first = await shop.owner.request('post', '/visits', input);
  const repeat = await shop.owner.request('post', '/visits', input);

  assert.deepEqual([first.status, repeat.status, repeat.body], [201, 200, first.body]);
});

test('the timeline pages through every kind of entry, latest first', async () => {
  for (const record of [
    () => shop.owner.post('/reminders', buildReminderInput(plan)),
    () => shop.owner.post('/visits', buildVisitInput(plan)),
    () => savePromise('2027-01-17', 6000),
    () => shop.addPayment(plan, 6000),
    () =>
      shop.owner.post(`/plans/${plan.id}/close`, { kind: 'written_off', reason: 'Left the city' }),
  ]) {
    clock.advance(MINUTE_MS);
    await record();
  }

  const firstPage = await readTimeline('limit=4');
  const entries = [
    ...firstPage.items,
    ...(await readTimeline(`cursor=${firstPage.nextCursor}`)).items,
  ];
  assert.deepEqual(
    entries.map((entry) => entry.type),
    ['plan_event', 'payment', 'promise', 'visit', 'reminder', 'sale'],
  );
  assert.deepEqual([entries[2].status, entries[2].memberName], ['kept', 'Haji Rafiq']);
});

test("another business's customer has no timeline, follow-up or visits", async () => {
  const { owner: outsider } = await createShop(server);

  for (const resource of ['timeline', 'follow-up']) {
    assertRefusal(
      await outsider.request('get', `/customers/${plan.customerId}/${resource}`),
      404,
      'not_found',
    );
  }
  assertRefusal(await outsider.request('post', '/visits', buildVisitInput(plan)), 404, 'not_found');
});
