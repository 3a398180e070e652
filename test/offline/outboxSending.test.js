import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { loseRequest, loseResponse, respondWith } from '../support/testNetwork.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { ACCESS_TOKEN_EXPIRY_MS, createLocalPhoto, createScenario } from './support.js';

const server = await startTestServer();
after(server.stop);

test('three payments queued, the first reply lost, the token expired: exactly three payments', async () => {
  const { device, savePayment, listServerAmounts } = await createScenario(server);
  device.disconnect();
  for (const amount of [1000, 2000, 3000]) await savePayment(amount);
  await device.sendOutbox();
  device.network.isConnected = true;
  device.network.planFault('POST /payments', loseResponse);
  await device.sendOutbox();
  assert.deepEqual(await listServerAmounts(), [1000]);
  server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);

  await device.sync();

  assert.deepEqual(await listServerAmounts(), [1000, 2000, 3000]);
  assert.deepEqual(device.storage.listKeys('outbox'), []);
});

test('a queued customer with a known CNIC does not hold up the payment behind it', async () => {
  const { plan, device, saveCustomer, savePayment, listServerAmounts } =
    await createScenario(server);
  device.disconnect();
  await saveCustomer({ cnic: plan.customer.cnic });
  await savePayment(1000);

  await device.sync();

  const outcomes = device.getOutboxItems().map((item) => [item.status, item.lastError]);
  assert.deepEqual(outcomes, [['refused', 'A customer with this CNIC already exists.']]);
  assert.deepEqual(await listServerAmounts(), [1000]);
});

const RETRIED_FAULTS = {
  408: respondWith(408, { error: { code: 'timeout' } }),
  429: respondWith(429, { error: { code: 'too_often' } }),
  500: respondWith(500, { error: { code: 'server_error' } }),
  "gateway's 404 page": respondWith(404, '<html>', 'text/html'),
  'Wi-Fi login page': respondWith(200, '<html>', 'text/html'),
};

for (const [description, fault] of Object.entries(RETRIED_FAULTS)) {
  test(`a payment that gets a ${description} stays pending and is retried`, async () => {
    const { device, savePayment, listServerAmounts } = await createScenario(server);
    device.network.planFault('POST /payments', fault);

    const payment = await savePayment(1000);
    await device.runTimers();

    assert.deepEqual([payment.isPending, await listServerAmounts()], [true, [1000]]);
  });
}

test('each failure is counted and lengthens the wait', async () => {
  const { device, savePayment } = await createScenario(server);
  device.network.isConnected = false;
  await savePayment(1000);
  const [firstDelayMs] = device.listTimerDelays();

  await device.runTimers();

  const [{ attempts, lastError }] = device.getOutboxItems();
  assert.deepEqual([attempts, lastError], [2, 'No connection. Check your internet and try again.']);
  assert.ok(device.listTimerDelays()[0] > firstDelayMs);
});

test('a payment is sent as soon as another request finds the server', async () => {
  const { device, savePayment, listServerAmounts } = await createScenario(server);
  device.network.planFault('POST /payments', loseRequest);
  await savePayment(1000);

  await device.pullChanges();

  await waitUntil(async () => (await listServerAmounts()).length > 0);
  assert.deepEqual(await listServerAmounts(), [1000]);
});

test('a payment that keeps failing while other requests succeed waits for its backoff', async () => {
  const { device, savePayment } = await createScenario(server);
  device.network.chooseFault = (request) => request === 'POST /payments' && loseRequest;
  await savePayment(1000);

  for (let count = 0; count < 5; count += 1) await device.pullChanges();

  assert.equal(device.network.countRequests('POST /payments'), 2);
});

test('a form does not wait for an unresponsive server', async () => {
  const { device, savePayment, readBalance } = await createScenario(server);
  device.network.planFault('POST /payments', () => new Promise(() => {}));
  const saving = savePayment(1000);
  await waitUntil(() => device.network.countRequests('POST /payments') === 1);

  await device.runTimers();

  assert.deepEqual([(await saving).isPending, await readBalance()], [true, 59_000]);
});

test('a payment refused while its form is open is only an error', async () => {
  const { device, savePayment, listHeldAmounts } = await createScenario(server);

  await assert.rejects(savePayment(60_001), { code: 'exceeds_balance' });
  await device.sync();

  assert.deepEqual([device.storage.listKeys('outbox'), await listHeldAmounts()], [[], []]);
});

test('a payment refused later cannot be discarded until the owner has it', async () => {
  const { shop, plan, device, savePayment, listStatuses } = await createScenario(server);
  device.disconnect();
  const { clientId } = await savePayment(10_000);
  await shop.addPayment(plan, 55_000);
  device.network.isConnected = true;
  device.network.planFault('POST /held-payments', loseResponse);
  await device.sendOutbox();

  await device.getWorkspace().outbox.discardItem(clientId);
  assert.deepEqual(listStatuses(), ['holding']);

  await device.sync();
  const { items } = await shop.owner.get('/held-payments');
  assert.deepEqual(listStatuses(), ['held']);
  assert.deepEqual(
    items.map((held) => [held.clientId, held.reason]),
    [[clientId, 'Rs 10,000 exceeds balance of Rs 5,000.']],
  );
});

test('a refused customer stays through a refused correction, and leaves with a good one', async () => {
  const { shop, plan, device, saveCustomer, listStatuses } = await createScenario(server);
  const { cnic } = plan.customer;
  device.disconnect();
  const { clientId } = await saveCustomer({ cnic });
  await device.sync();

  await assert.rejects(saveCustomer({ clientId, cnic }), { code: 'cnic_exists' });
  assert.deepEqual(listStatuses(), ['refused']);

  await saveCustomer({ clientId, cnic: '3520299999991' });
  await device.sync();
  assert.equal((await shop.owner.get(`/customers/${clientId}`)).cnic, '3520299999991');
  assert.deepEqual(listStatuses(), []);
});

test('a discarded customer leaves nothing in storage', async () => {
  const { plan, device, saveCustomer } = await createScenario(server);
  device.disconnect();
  const { clientId } = await saveCustomer({
    cnic: plan.customer.cnic,
    cnicFrontUrl: await createLocalPhoto(),
  });
  await device.sync();

  await device.getWorkspace().outbox.discardItem(clientId);

  assert.deepEqual(device.storage.listKeys('outbox'), []);
});

test('saving twice offline queues once, and other details under that clientId are a conflict', async () => {
  const { device, savePayment, listStatuses } = await createScenario(server);
  const clientId = randomUUID();
  device.disconnect();

  await Promise.all([savePayment(1000, { clientId }), savePayment(1000, { clientId })]);

  await assert.rejects(savePayment(2000, { clientId }), { code: 'client_id_conflict' });
  assert.deepEqual(listStatuses(), ['queued']);
});

test('a reminder logged offline reaches the server', async () => {
  const { shop, plan, device } = await createScenario(server);
  const body = { clientId: randomUUID(), customerId: plan.customerId, text: 'Please pay.' };
  device.disconnect();
  await device.saveChange({ path: '/reminders', body });

  await device.sync();

  const { items } = await shop.owner.get('/reminders');
  assert.deepEqual(
    items.map((reminder) => reminder.text),
    ['Please pay.'],
  );
});

test('a new plan is never queued', async () => {
  const { shop, device, listStatuses } = await createScenario(server);
  const body = await shop.preparePlanInput();
  device.disconnect();

  await assert.rejects(device.saveChange({ path: '/plans', body }), { isOffline: true });

  assert.deepEqual(listStatuses(), []);
});
