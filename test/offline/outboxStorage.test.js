import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signInDevice } from '../support/testDevice.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { ACCESS_TOKEN_EXPIRY_MS, createLocalPhoto, createScenario } from './support.js';

const server = await startTestServer();
after(server.stop);

test('a payment survives an app killed while it was being sent', async () => {
  const { device, savePayment, listServerAmounts } = await createScenario(server);
  device.network.planFault('POST /payments', () => new Promise(() => {}));
  savePayment(1000);
  await waitUntil(() => device.network.countRequests('POST /payments') === 1);

  await device.restart();
  await device.sync();

  assert.deepEqual(await listServerAmounts(), [1000]);
});

test("a queued customer's photos survive a restart and are uploaded", async () => {
  const { shop, device, saveCustomer } = await createScenario(server);
  const photo = await createLocalPhoto();
  device.disconnect();
  const { id } = await saveCustomer({ cnicFrontUrl: photo, cnicBackUrl: photo });

  await device.restart();
  await device.sync();

  const { cnicFrontUrl, cnicBackUrl } = await shop.owner.get(`/customers/${id}`);
  for (const url of [cnicFrontUrl, cnicBackUrl]) {
    assert.equal((await shop.owner.request('get', url)).headers.get('content-type'), 'image/jpeg');
  }
  assert.deepEqual(device.storage.listKeys('outbox'), []);
});

async function queueInTwoTabs() {
  const scenario = await createScenario(server);
  const { user, device } = scenario;
  const secondTab = await signInDevice(server, user, { storage: device.storage });
  device.disconnect();
  secondTab.disconnect();
  await Promise.all([
    scenario.savePayment(1000),
    secondTab.saveChange(scenario.buildPayment(2000)),
  ]);
  return { ...scenario, secondTab };
}

test('a tab sends what a closed tab had queued', async () => {
  const { device, listServerAmounts } = await queueInTwoTabs();

  await device.sync();

  assert.deepEqual((await listServerAmounts()).sort(), [1000, 2000]);
});

test('two tabs that send together record each payment once', async () => {
  const { device, secondTab, listServerAmounts } = await queueInTwoTabs();

  await Promise.all([device.sync(), secondTab.sync()]);

  assert.deepEqual((await listServerAmounts()).sort(), [1000, 2000]);
  assert.deepEqual(device.storage.listKeys('outbox'), []);
});

test('a tab sends the payment of a tab that was closed while saving it', async () => {
  const { user, device, savePayment, listServerAmounts } = await createScenario(server);
  const secondTab = await signInDevice(server, user, { storage: device.storage });
  device.network.planFault('POST /payments', () => new Promise(() => {}));
  savePayment(1000);
  await waitUntil(() => device.network.countRequests('POST /payments') === 1);

  await secondTab.sync();

  assert.deepEqual(await listServerAmounts(), [1000]);
});

test("another tab's confirmed payment counts once in a tab that goes offline", async () => {
  const { user, plan, device, savePayment } = await createScenario(server);
  const secondTab = await signInDevice(server, user, { storage: device.storage });
  await savePayment(1000);
  await secondTab.pullChanges();

  secondTab.disconnect();
  await secondTab.sendOutbox();

  assert.equal((await secondTab.read(`/plans/${plan.id}`)).balance, 59_000);
});

test('with no storage, an expired token is still refreshed', async () => {
  const { device, savePayment, listServerAmounts } = await createScenario(server);
  device.storage.capacity = 0;

  for (const amount of [1000, 2000]) {
    server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);
    await savePayment(amount);
  }
  await device.restart();

  assert.deepEqual(await listServerAmounts(), [1000, 2000]);
  assert.equal(device.getSession().status, 'signedIn');
});

test('in full storage, a payment takes the place of part of the book', async () => {
  const { shop, plan, device, savePayment } = await createScenario(server);
  await Promise.all(Array.from({ length: 9 }, () => shop.addCustomer()));
  await device.sync();
  device.disconnect();
  device.storage.capacity = device.storage.countCharacters();

  await savePayment(1000);
  await device.restart();

  assert.deepEqual([device.getBook().accounts.size, device.getBook().isPartial], [5, true]);
  assert.equal((await device.read(`/plans/${plan.id}`)).balance, 59_000);
});

test('with no storage and no network, the form is told that nothing was saved', async () => {
  const { device, savePayment, readBalance } = await createScenario(server);
  device.storage.capacity = 0;
  device.disconnect();

  await assert.rejects(savePayment(1000), { code: 'storage_full' });

  assert.equal(await readBalance(), 60_000);
});

test('with no storage, a payment is still saved online', async () => {
  const { device, savePayment, listServerAmounts } = await createScenario(server);
  device.storage.capacity = 0;

  await savePayment(1000);

  assert.deepEqual(await listServerAmounts(), [1000]);
});

test('photos beyond their limit are refused, and payments are still queued', async () => {
  const cnicFrontUrl = await createLocalPhoto();
  const deviceOptions = { limits: { maxOutboxPhotoCharacters: cnicFrontUrl.length } };
  const { device, saveCustomer, savePayment } = await createScenario(server, { deviceOptions });
  device.disconnect();
  await saveCustomer({ cnicFrontUrl });

  await assert.rejects(saveCustomer({ cnicFrontUrl }), { code: 'storage_full' });

  assert.equal((await savePayment(1000)).isPending, true);
});

test('an item stored in format version 1 is sent', async () => {
  const { shop, user, device, buildPayment, listServerAmounts } = await createScenario(server);
  const payload = buildPayment(1000).body;
  const storedItem = {
    version: 1,
    id: payload.clientId,
    op: 'payment',
    payload,
    photoFields: [],
    businessId: shop.business.id,
    label: 'Imran Yousaf',
    sequence: 1,
    createdAt: '2027-01-15T07:00:00.000Z',
    status: 'queued',
    isSubmitting: false,
    attempts: 0,
    lastError: null,
    refusal: null,
  };
  await device.storage.setItem(
    `outbox/${user.member.userId}/${payload.clientId}`,
    JSON.stringify(storedItem),
  );

  await device.restart();
  await device.sync();

  assert.deepEqual(await listServerAmounts(), [1000]);
});

test('an unreadable or newer item is left in storage and holds nothing up', async () => {
  const { user, device, savePayment, listServerAmounts } = await createScenario(server);
  for (const value of ['{"version":2,"op":"payment"}', '{"vers']) {
    await device.storage.setItem(`outbox/${user.member.userId}/${randomUUID()}`, value);
  }
  device.disconnect();
  await savePayment(1000);

  await device.restart();
  await device.sync();

  assert.deepEqual(
    [await listServerAmounts(), device.storage.listKeys('outbox').length],
    [[1000], 2],
  );
});
