import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { loseRequest, loseResponse, respondWith } from '../support/testNetwork.js';
import { startTestServer } from '../support/testServer.js';
import { createScenario } from './support.js';

const server = await startTestServer();
after(server.stop);

const SERVER_ERROR = respondWith(500, { error: { code: 'server_error' } });

/** Leaves a payment of 1,000 saved on the server, while the device cannot get that confirmed. */
async function savePaymentWithLostReply({ device, savePayment }) {
  device.network.planFault('POST /payments', loseResponse);
  await savePayment(1000);
  device.network.chooseFault = (request) => request === 'POST /payments' && SERVER_ERROR;
}

test('a pending payment shows with its allocation, marked as pending', async () => {
  const { plan, device, savePayment } = await createScenario(server);
  device.disconnect();
  await savePayment(15_000);

  const { balance, pendingAmount, installments, payments } = await device.read(`/plans/${plan.id}`);

  assert.deepEqual([balance, pendingAmount], [45_000, 15_000]);
  assert.deepEqual(
    installments.slice(0, 3).map(({ status }) => status),
    ['paid', 'partial', 'pending'],
  );
  assert.deepEqual([payments[0].isPending, payments[0].balanceAfter], [true, 45_000]);
  assert.deepEqual(
    payments[0].allocations.map(({ amount }) => amount),
    [10_000, 5000],
  );
});

test('a pending customer is found by search, and keeps their id once sent', async () => {
  const { device, saveCustomer } = await createScenario(server);
  device.disconnect();
  const { id } = await saveCustomer({ name: 'Zubair Alam' });
  const searchCustomers = async () =>
    (await device.read('/customers', { q: 'zub' })).items.map((row) => [row.id, row.isPending]);
  assert.deepEqual(await searchCustomers(), [[id, true]]);

  await device.sync();

  assert.deepEqual(await searchCustomers(), [[id, undefined]]);
});

test('a payment whose reply was lost counts once when a fresh response includes it', async () => {
  const scenario = await createScenario(server);

  await savePaymentWithLostReply(scenario);

  assert.deepEqual([await scenario.readBalance(), scenario.listStatuses()], [59_000, ['queued']]);
});

test('a payment whose reply was lost counts once when the book includes it, also after a restart', async () => {
  const scenario = await createScenario(server);
  const { device } = scenario;
  await savePaymentWithLostReply(scenario);

  await device.pullChanges();
  device.disconnect();
  await device.restart();

  assert.deepEqual([await scenario.readBalance(), scenario.listStatuses()], [59_000, ['queued']]);
  assert.equal((await device.read('/dashboard')).collectedToday, 1000);
});

test('a payment sent while a poll is open counts once', async () => {
  const scenario = await createScenario(server);
  scenario.device.network.planFault('GET /sync/changes', async (send) => {
    await savePaymentWithLostReply(scenario);
    return send();
  });

  await scenario.device.pullChanges();

  assert.equal(await scenario.readBalance(), 59_000);
});

test('a confirmed payment counts until the book includes it, also after a restart', async () => {
  const { device, savePayment, readBalance } = await createScenario(server);
  await readBalance();
  await savePayment(1000);

  device.disconnect();
  assert.equal(await readBalance(), 59_000);

  await device.restart();
  assert.equal(await readBalance(), 59_000);
});

test('a response from before a pending payment is not shown once that payment is sent', async () => {
  const { device, savePayment, readBalance } = await createScenario(server);
  await readBalance();
  device.disconnect();
  await savePayment(1000);

  await device.sync();

  assert.equal(device.getResult('/customers').data.items[0].balance, 59_000);
});

test('a refused payment no longer counts', async () => {
  const { shop, plan, device, savePayment, readBalance } = await createScenario(server);
  device.disconnect();
  await savePayment(10_000);
  await shop.addPayment(plan, 55_000);

  await device.sync();
  device.disconnect();

  assert.equal(await readBalance(), 5000);
});

for (const [description, fault] of Object.entries({ request: loseRequest, reply: loseResponse })) {
  test(`on an opened plan outside the book, a payment with a lost ${description} counts once`, async () => {
    const deviceOptions = { limits: { maxBookAccounts: 1 } };
    const { shop, plan, device, savePayment } = await createScenario(server, { deviceOptions });
    await shop.addPlan({ firstDueDate: '2027-01-20' });
    await device.sync();
    device.network.chooseFault = (request) => request === 'POST /payments' && fault;

    await savePayment(1000);

    assert.equal(device.getBook().accounts.has(plan.customerId), false);
    assert.equal((await device.read(`/plans/${plan.id}`)).balance, 59_000);
    assert.equal((await device.read(`/customers/${plan.customerId}`)).balance, 59_000);
  });
}

test("a pending payment lowers the amount at stake on a guarantor's page that was open before", async () => {
  const { plan, device, savePayment } = await createScenario(server);
  const path = `/guarantors/${plan.guarantors[0].id}`;
  const { cnic } = await device.read(path);
  device.disconnect();

  await savePayment(1000);

  const guarantor = await device.read(path);
  assert.deepEqual([guarantor.totalAtStake, guarantor.cnic], [59_000, cnic]);
});

test('cash in hand is known after a cold start with no network', async () => {
  const { device, savePayment } = await createScenario(server);
  await savePayment(1000);
  await device.sync();
  await savePayment(200);
  await savePayment(30, { method: 'mobile_wallet' });

  device.disconnect();
  await device.restart();

  assert.equal((await device.read('/cash')).items[0].inHand, 1200);
});

test('cash in hand names the queued payment that it already includes', async () => {
  const scenario = await createScenario(server);
  const { device } = scenario;
  await savePaymentWithLostReply(scenario);

  await device.pullChanges();

  const { items, recordedClientIds } = await device.read('/cash');
  assert.deepEqual([items[0].inHand, recordedClientIds], [1000, [device.getOutboxItems()[0].id]]);
});

/** Returns the data that a screen shows once its request for `path` is slow. */
async function readDuringSlowRequest(device, path) {
  await new Promise((resolve) => {
    device.network.planFault(`GET ${path}`, () => new Promise(resolve));
    device.read(path);
  });
  await device.runTimers();
  return device.getResult(path).data;
}

test('the book serves a query while the first response is slow', async () => {
  const { plan, device } = await createScenario(server);

  assert.equal((await readDuringSlowRequest(device, `/plans/${plan.id}`)).balance, 60_000);
});

test('a response from before a saved payment is not shown while the next one is slow', async () => {
  const { plan, device, savePayment } = await createScenario(server);
  await device.read(`/plans/${plan.id}`);

  await savePayment(1000);

  assert.equal((await readDuringSlowRequest(device, `/plans/${plan.id}`)).balance, 59_000);
});
