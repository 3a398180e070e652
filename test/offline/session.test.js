import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { loseRequest, loseResponse, respondWith } from '../support/testNetwork.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { ACCESS_TOKEN_EXPIRY_MS, createScenario } from './support.js';

const server = await startTestServer();
after(server.stop);

test('five 401s at once cause one refresh', async () => {
  const { device } = await createScenario(server);
  server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);

  const lists = await Promise.all(
    [1, 2, 3, 4, 5].map((limit) => device.read('/guarantors', { limit })),
  );

  assert.deepEqual(
    lists.map((list) => list.items.length),
    [1, 1, 1, 1, 1],
  );
  assert.equal(device.network.countRequests('POST /auth/refresh'), 1);
});

const REFRESH_FAULTS = {
  'a lost request': loseRequest,
  'a lost response': loseResponse,
  'a 500': respondWith(500, { error: { code: 'server_error' } }),
  "a proxy's 401 page": respondWith(401, '<html>', 'text/html'),
};

for (const [description, fault] of Object.entries(REFRESH_FAULTS)) {
  test(`a refresh that ends in ${description} does not sign out`, async () => {
    const { device } = await createScenario(server);
    server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);
    device.network.planFault('POST /auth/refresh', fault);
    await assert.rejects(device.pullChanges());

    await device.pullChanges();

    assert.equal(device.getSession().status, 'signedIn');
  });
}

test('a refused refresh signs out and keeps the Outbox for the next sign-in', async () => {
  const { device, user, savePayment, listServerAmounts } = await createScenario(server);
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [user.member.userId]);

  const payment = await savePayment(1000);

  assert.deepEqual([payment.isPending, device.getSession().status], [true, 'signedOut']);
  await device.signIn(user);
  await device.sync();
  assert.deepEqual(await listServerAmounts(), [1000]);
});

test('a 403 reloads the role', async () => {
  const { shop, user, device, saveCustomer } = await createScenario(server);
  await shop.owner.patch(`/members/${user.member.id}`, { role: 'recovery' });

  await assert.rejects(saveCustomer(), { status: 403 });

  await waitUntil(() => device.getSession().member.role !== 'staff');
  assert.equal(device.getSession().member.role, 'recovery');
});

test("a change to the business reaches the device's profile", async () => {
  const { shop, device } = await createScenario(server);
  await shop.owner.patch('/business', { name: 'New Name' });

  await device.sync();

  assert.equal(device.getSession().business.name, 'New Name');
});

test('signing out leaves only the Outbox in storage', async () => {
  const { device, savePayment } = await createScenario(server);
  await savePayment(500);
  device.disconnect();
  const { clientId } = await savePayment(1000);
  const userId = device.getSession().user.id;

  await device.signOut();
  await device.getWorkspace().waitUntilOpen();

  assert.deepEqual(device.storage.listKeys(''), [`outbox/${userId}/${clientId}`]);
});

test("another user neither sees nor sends the first user's Outbox", async () => {
  const { shop, user, plan, device, savePayment, listServerAmounts } = await createScenario(server);
  device.disconnect();
  await savePayment(1000);
  await device.signOut();
  device.network.isConnected = true;

  await device.signIn(shop.owner);
  await device.sync();
  assert.deepEqual([device.getOutboxItems(), await listServerAmounts()], [[], []]);

  await device.signOut();
  await device.signIn(user);
  await device.sync();
  const { payments } = await shop.owner.get(`/plans/${plan.id}`);
  assert.deepEqual(
    payments.map((payment) => payment.receivedBy),
    [user.member.id],
  );
});

test("a removed member's payments go to the review list, and the book is wiped", async () => {
  const scenario = await createScenario(server);
  const { shop, user, device } = scenario;
  device.disconnect();
  await scenario.savePayment(1000);
  await scenario.saveCustomer();
  await scenario.savePayment(2000);
  await shop.owner.delete(`/members/${user.member.id}`);

  await assert.rejects(device.sync());
  await waitUntil(() => device.getSession().member === null);
  await device.sendOutbox();

  assert.deepEqual(await scenario.listHeldAmounts(), [2000, 1000]);
  assert.deepEqual(await scenario.listServerAmounts(), []);
  assert.deepEqual(scenario.listStatuses(), ['held', 'held']);
  assert.deepEqual(device.storage.listKeys('book/'), []);
});

test("a queued customer never lands in the user's next business", async () => {
  const { shop, user, device, saveCustomer } = await createScenario(server);
  device.disconnect();
  await saveCustomer();
  await shop.owner.delete(`/members/${user.member.id}`);
  await user.post('/business', { name: 'Own Shop', city: 'Multan', phone: '03001234567' });

  device.network.isConnected = true;
  await device.sendOutbox();

  assert.deepEqual(await user.get('/customers/count'), { count: 0 });
});

test('the book of an app killed while signing out is removed at the next start', async () => {
  const { device } = await createScenario(server);
  await device.storage.multiRemove(['tokens', 'profile']);

  await device.restart();

  assert.deepEqual(device.storage.listKeys('book/'), []);
});

test("a device whose clock is days ahead keeps the server's time after an offline restart", async () => {
  const deviceOptions = { clockErrorMs: 3 * 24 * 60 * 60 * 1000 };
  const { device } = await createScenario(server, { deviceOptions });

  device.disconnect();
  await device.restart();
  server.clock.setDay('2027-01-16');

  assert.deepEqual(device.getWorkspace().clock.now(), server.clock.now());
});
