import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildPaymentInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;
const agent = await shop.addMember('recovery');

const buildInput = (plan, amount, fields) =>
  buildPaymentInput({ planId: plan.id, amount, date: '2027-01-15', ...fields });
const sendPayment = (input, client = owner) => client.request('post', '/payments', input);

test('a payment returns its allocation and the balance', async () => {
  const payment = await shop.addPayment(await shop.addPlan(), '15,000');
  assert.deepEqual(
    payment.allocations.map(({ seq, amount }) => [seq, amount]),
    [
      [1, 10_000],
      [2, 5000],
    ],
  );
  assert.equal(payment.balanceAfter, 45_000);
});

test('an overpayment is refused with "exceeds balance"', async () => {
  const response = await sendPayment(buildInput(await shop.addPlan(), 60_001));
  assertRefusal(response, 422, 'exceeds_balance', 'amount');
  assert.match(response.body.error.message, /exceeds balance/);
});

for (const date of ['2027-01-14', '2027-01-16']) {
  test(`a payment dated ${date} is outside sale date to today`, async () => {
    assertRefusal(
      await sendPayment(buildInput(await shop.addPlan(), 100, { date })),
      422,
      'invalid_date',
      'date',
    );
  });
}

test('of two members paying the last 10,000 at once, one is refused', async () => {
  const plan = await shop.addPlan();
  await shop.addPayment(plan, 50_000);
  const responses = await Promise.all(
    [owner, agent].map((client) => sendPayment(buildInput(plan, 10_000), client)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 422]);
});

describe('a repeated clientId', () => {
  test('returns the original of a last payment', async () => {
    const input = buildInput(await shop.addPlan(), 60_000);
    const original = await sendPayment(input);
    const retry = await sendPayment(input);
    assert.deepEqual([retry.status, retry.body], [200, original.body]);
  });

  test('does not bring back a deleted payment', async () => {
    const plan = await shop.addPlan();
    const input = buildInput(plan, 5000);
    const { body } = await sendPayment(input);
    await owner.delete(`/payments/${body.id}`, { reason: 'Wrong customer' });
    assert.equal((await sendPayment(input)).status, 200);
    assert.equal((await owner.get(`/plans/${plan.id}`)).balance, 60_000);
  });

  test('with another amount is a conflict', async () => {
    const input = buildInput(await shop.addPlan(), 5000);
    await sendPayment(input);
    assertRefusal(await sendPayment({ ...input, amount: 5001 }), 409, 'client_id_conflict');
  });

  test('with another plan is a conflict', async () => {
    const input = buildInput(await shop.addPlan(), 5000);
    await sendPayment(input);
    assertRefusal(
      await sendPayment({ ...input, planId: (await shop.addPlan()).id }),
      409,
      'client_id_conflict',
    );
  });
});

test('a deleted payment stays in the history with who deleted it and why', async () => {
  const plan = await shop.addPlan();
  const { id } = await shop.addPayment(plan, 5000, {}, agent);
  await owner.delete(`/payments/${id}`, { reason: 'Wrong customer' });
  const [payment] = (await owner.get(`/payments?planId=${plan.id}`)).items;
  assert.deepEqual(
    [payment.deletedByName, payment.deleteReason, payment.deletedAt],
    ['Haji Rafiq', 'Wrong customer', '2027-01-15T07:00:00.000Z'],
  );
});

describe('collections', () => {
  async function createShopWithCollections() {
    const newShop = await createShop(server);
    const collector = await newShop.addMember('recovery');
    const plan = await newShop.addPlan();
    await newShop.addPayment(plan, 3000);
    await newShop.addPayment(plan, 500, {}, collector);
    return { ...newShop, collector };
  }

  test("the dashboard gives the owner everyone's and an agent their own", async () => {
    const newShop = await createShopWithCollections();
    assert.equal((await newShop.owner.get('/dashboard')).collectedToday, 3500);
    assert.equal((await newShop.collector.get('/dashboard')).collectedToday, 500);
  });

  test('the list across accounts gives an agent their own', async () => {
    const { collector } = await createShopWithCollections();
    assert.deepEqual(
      (await collector.get('/payments')).items.map(({ amount }) => amount),
      [500],
    );
  });
});
