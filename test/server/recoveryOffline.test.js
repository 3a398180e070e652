import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '../../server/durations.js';
import { buildPaymentInput } from '../support/inputs.js';
import {
  addAccount,
  buildPromiseInput,
  buildReminderInput,
  buildVisitInput,
} from '../support/recoveryInputs.js';
import { signInDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';
import { createShopOnStartDay } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const { clock } = server;

let shop;
let agent;
beforeEach(async () => {
  shop = await createShopOnStartDay(server);
  agent = await shop.addMember('recovery');
});

async function fillShop() {
  const late = await addAccount(shop, '2026-11-10', { area: 'Model Town' });
  const promised = await addAccount(shop, '2027-01-10', { area: 'Model Town' });
  const dueToday = await addAccount(shop, '2027-01-15', { area: 'Ichhra' });
  await shop.addPlan({ customerId: late.customerId, firstDueDate: '2027-01-15' });
  await shop.addPayment(await addAccount(shop, '2027-01-12'), 60_000);
  await shop.addPayment(late, 15_000, {}, agent);
  await shop.owner.post('/areas/assign', { area: 'Model Town', memberId: agent.member.id });
  await agent.post('/visits', buildPromiseInput(promised, '2027-01-16', 5000));
  await agent.post('/visits', buildVisitInput(dueToday, { note: 'Back at five' }));
  await agent.post('/reminders', buildReminderInput(dueToday));
  return promised.customerId;
}

async function createOfflineDevice() {
  const device = await signInDevice(server, agent);
  device.disconnect();
  return device;
}

function queueChange(device, path, body) {
  clock.advance(MINUTE_MS);
  const time = clock.now().toISOString();
  return device.saveChange({ path, body: { ...body, visitedAt: time, sentAt: time } });
}

const queuePayment = (device, plan, amount) =>
  queueChange(
    device,
    '/payments',
    buildPaymentInput({ planId: plan.id, amount, date: clock.getToday() }),
  );

test('the book returns what the server does, also on the days after its last sync', async () => {
  const customerId = await fillShop();
  const device = await createOfflineDevice();
  const requests = [
    {},
    { area: 'modeltown' },
    { memberId: agent.member.id },
    { memberId: 'unassigned' },
  ].flatMap((filter) => [
    ['/calendar', { month: '2027-01', ...filter }],
    ['/installments', { dueDate: '2027-01-15', ...filter }],
    ['/installments', { dueFrom: '2026-12-16', dueTo: '2027-02-28', ...filter }],
    ['/installments', { status: 'overdue', ...filter }],
    ['/installments', { status: 'overdue', oldestOnly: true, ...filter }],
    ['/round', filter],
  ]);
  requests.push(['/round/filters'], [`/customers/${customerId}/follow-up`]);

  for (const day of ['2027-01-15', '2027-01-16', '2027-01-17']) {
    clock.setDay(day);
    for (const [path, params] of requests) {
      const expected = await agent.get(`${path}?${new URLSearchParams(params)}`);
      assert.deepEqual(await device.read(path, params), { ...expected, isFromBook: true });
    }
  }
});

test('a payment and a promise count on the round while they are queued', async () => {
  const paidPlan = await addAccount(shop, '2027-01-10');
  const promisedPlan = await addAccount(shop, '2027-01-11');
  await addAccount(shop, '2027-01-12');
  const device = await createOfflineDevice();

  await queuePayment(device, paidPlan, 4000);
  await queueChange(device, '/visits', buildPromiseInput(promisedPlan, '2027-01-18', 10_000));

  const { doneCount, collectedAmount, remainingAmount } = await device.read('/round');
  assert.deepEqual([doneCount, collectedAmount, remainingAmount], [2, 4000, 10_000]);
});

test('a queued payment does not keep the promise queued after it, before or after the sync', async () => {
  const plan = await addAccount(shop, '2027-01-10');
  const path = `/customers/${plan.customerId}/follow-up`;
  const device = await createOfflineDevice();
  await queuePayment(device, plan, 5000);
  await queueChange(device, '/visits', buildPromiseInput(plan, '2027-01-18', 5000));
  assert.equal((await device.read(path)).promise.status, 'open');

  clock.setDay('2027-01-16');
  await device.sync();
  assert.equal((await agent.get(path)).promise.status, 'open');
});

test("an agent's collected total is all their own payments, whatever the round's filter", async () => {
  const roundPlan = await addAccount(shop, '2027-01-10', { area: 'Ichhra' });
  await shop.addPayment(roundPlan, 3000, {}, agent);
  await shop.addPayment(roundPlan, 4000);
  await shop.addPayment(await addAccount(shop, '2027-01-10'), 500, {}, agent);
  const device = await createOfflineDevice();

  assert.equal((await agent.get('/round?area=Ichhra')).collectedAmount, 3500);
  assert.equal((await device.read('/round', { area: 'Ichhra' })).collectedAmount, 3500);
});

test('a payment at the counter keeps a promise that was still in the Outbox', async () => {
  const plan = await addAccount(shop, '2027-01-10');
  const device = await createOfflineDevice();
  await queueChange(device, '/visits', buildPromiseInput(plan, '2027-01-16', 5000));
  clock.setTime('2027-01-15T14:00:00+05:00');
  await shop.addPayment(plan, 5000);

  clock.setTime('2027-01-15T17:00:00+05:00');
  await device.sync();

  assert.equal((await agent.get(`/customers/${plan.customerId}/follow-up`)).promise.status, 'kept');
});

test('the timeline adds queued entries to its last response', async () => {
  const plan = await addAccount(shop, '2027-01-10');
  const path = `/customers/${plan.customerId}/timeline`;
  await agent.post('/visits', buildPromiseInput(plan, '2027-01-18', 5000));
  const device = await signInDevice(server, agent);
  await device.read(path);
  device.disconnect();

  await queueChange(device, '/reminders', buildReminderInput(plan, { kind: 'overdue' }));
  await queuePayment(device, plan, 5000);

  const { items } = await device.read(path);
  assert.deepEqual(
    items.map(({ type, isPending = false }) => [type, isPending]),
    [
      ['payment', true],
      ['reminder', true],
      ['promise', false],
      ['sale', false],
    ],
  );
  assert.equal(items[2].status, 'kept');
});
