import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { createScenario } from './support.js';

const server = await startTestServer();
after(server.stop);

test('after a cold start with no network, an account that was never opened is found and shown', async () => {
  const { plan, device } = await createScenario(server);
  device.disconnect();

  await device.restart();

  const { items } = await device.read('/customers', { q: plan.customer.cnic });
  const { plans, guarantors } = await device.read(`/customers/${items[0].id}`);
  assert.deepEqual([plans[0].balance, guarantors[0].name], [60_000, 'Tariq Mehmood']);
});

test('offline, an installment due today is overdue after midnight in Pakistan', async () => {
  const { device } = await createScenario(server, { planFields: { firstDueDate: '2027-01-15' } });
  device.disconnect();
  const readFigures = async () => {
    const { dueToday, overdueTotal } = await device.read('/dashboard');
    return [dueToday.amount, overdueTotal];
  };

  server.clock.setTime('2027-01-15T23:59:00+05:00');
  assert.deepEqual(await readFigures(), [10_000, 0]);

  server.clock.setTime('2027-01-16T00:01:00+05:00');
  assert.deepEqual(await readFigures(), [0, 10_000]);
});

test('a plan opened earlier keeps its history offline, with the newer figures of the book', async () => {
  const { shop, plan, device } = await createScenario(server);
  await shop.addPayment(plan, 1000);
  await device.read(`/plans/${plan.id}`);
  await shop.addPayment(plan, 2000);
  await device.sync();
  device.disconnect();

  const { balance, payments } = await device.read(`/plans/${plan.id}`);

  assert.deepEqual([balance, payments.map(({ amount }) => amount)], [57_000, [1000]]);
});

test('a query that the book cannot serve is an offline error', async () => {
  const { device } = await createScenario(server);
  device.disconnect();

  await device.read('/plans', { status: 'completed' });

  assert.equal(device.getResult('/plans', { status: 'completed' }).error.isOffline, true);
});

test('a full book drops the account due latest and says that it is partial', async () => {
  const deviceOptions = { limits: { maxBookAccounts: 1 } };
  const { shop, device } = await createScenario(server, { deviceOptions });
  assert.equal(device.getBook().isPartial, false);
  const { customerId } = await shop.addPlan({ firstDueDate: '2027-01-20' });

  await device.sync();
  await device.restart();

  assert.deepEqual(
    [[...device.getBook().accounts.keys()], device.getBook().isPartial],
    [[customerId], true],
  );
});

test('a partial book is selected again the next day', async () => {
  const deviceOptions = { limits: { maxBookAccounts: 1 } };
  const { shop, plan, device } = await createScenario(server, { deviceOptions });
  const earlierPlan = await shop.addPlan({ firstDueDate: '2027-01-20' });
  await device.sync();
  await shop.addPayment(earlierPlan, 60_000);
  server.clock.setDay('2027-01-16');

  await device.sync();

  assert.deepEqual([...device.getBook().accounts.keys()], [plan.customerId]);
});

test('a damaged stored book is downloaded again', async () => {
  const { device } = await createScenario(server);
  await device.storage.setItem(device.storage.listKeys('book/accounts/')[0], '[{"cus');

  await device.restart();
  assert.equal(device.getBook(), null);

  await device.sync();
  assert.equal(device.getBook().accounts.size, 1);
});
