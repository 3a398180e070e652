import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildPaymentInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const agent = await shop.addMember('recovery');

function buildHoldInput(plan, overrides) {
  return buildPaymentInput({
    businessId: shop.business.id,
    planId: plan.id,
    amount: 10_000,
    date: '2027-01-15',
    reason: 'Rs 10,000 exceeds balance of Rs 0.',
    ...overrides,
  });
}

const holdPayment = (plan, overrides) =>
  agent.post('/held-payments', buildHoldInput(plan, overrides));
const resolvePayment = ({ id }, body) =>
  shop.owner.request('post', `/held-payments/${id}/resolve`, body);
const getPlan = ({ id }) => shop.owner.get(`/plans/${id}`);

test('a held payment is listed for the owner and changes no balance', async () => {
  const plan = await shop.addPlan();
  const { id } = await holdPayment(plan);

  const [listed] = (await shop.owner.get('/held-payments?status=held')).items;

  assert.deepEqual(
    [listed.id, listed.amount, listed.receivedBy, listed.customerName],
    [id, 10_000, agent.member.id, 'Imran Yousaf'],
  );
  assert.equal((await getPlan(plan)).balance, 60_000);
});

test('another member sees neither it nor its total', async () => {
  const staff = await shop.addMember('staff');
  const { id } = await holdPayment(await shop.addPlan());

  const { items, unresolved } = await staff.get('/held-payments');

  assert.deepEqual([items, unresolved], [[], { count: 0, amount: 0 }]);
  assertRefusal(await staff.request('get', `/held-payments/${id}`), 404, 'not_found');
});

test('a repeated clientId is held once', async () => {
  const input = buildHoldInput(await shop.addPlan());

  const responses = await Promise.all(
    [1, 2].map(() => agent.request('post', '/held-payments', input)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.equal(responses[0].body.id, responses[1].body.id);
});

test('a clientId recorded as a payment is not held', async () => {
  const plan = await shop.addPlan();
  const { clientId } = await shop.addPayment(plan, 10_000, {}, agent);

  assert.deepEqual(await holdPayment(plan, { clientId }), {
    id: null,
    clientId,
    status: 'recorded',
  });
});

test('a known clientId with another amount is a conflict', async () => {
  const plan = await shop.addPlan();
  const { clientId } = await shop.addPayment(plan, 5000, {}, agent);

  const response = await agent.request(
    'post',
    '/held-payments',
    buildHoldInput(plan, { clientId }),
  );

  assertRefusal(response, 409, 'client_id_conflict');
});

test('a held clientId is not recorded as a payment', async () => {
  const input = buildHoldInput(await shop.addPlan());
  await agent.post('/held-payments', input);

  assertRefusal(await agent.request('post', '/payments', input), 409, 'client_id_conflict');
});

test('someone who never was a member cannot hold a payment', async () => {
  const { owner: stranger } = await createShop(server);

  const response = await stranger.request(
    'post',
    '/held-payments',
    buildHoldInput(await shop.addPlan()),
  );

  assertRefusal(response, 404, 'not_found');
});

test("an unknown plan or another business's is held without a plan", async () => {
  const foreignPlan = await (await createShop(server)).addPlan();

  for (const plan of [{ id: randomUUID() }, foreignPlan]) {
    const { planId, customerName } = await agent.get(
      `/held-payments/${(await holdPayment(plan)).id}`,
    );
    assert.deepEqual([planId, customerName], [null, null]);
  }
});

test('the applied part keeps the clientId and the member, and the rest is returned', async () => {
  const held = await holdPayment(await shop.addPlan());
  const otherPlan = await shop.addPlan();

  const { body } = await resolvePayment(held, { planId: otherPlan.id, appliedAmount: 6000 });

  const [payment] = (await getPlan(otherPlan)).payments;
  assert.deepEqual(
    [body.status, body.returnedAmount, body.paymentId],
    ['resolved', 4000, payment.id],
  );
  assert.deepEqual(
    [payment.amount, payment.clientId, payment.receivedBy],
    [6000, held.clientId, agent.member.id],
  );
});

test('returning all of it makes no payment', async () => {
  const plan = await shop.addPlan();

  const { body } = await resolvePayment(await holdPayment(plan), {
    planId: plan.id,
    appliedAmount: 0,
  });

  assert.deepEqual([body.returnedAmount, (await getPlan(plan)).payments], [10_000, []]);
});

test('a date that the plan cannot take moves to the nearest one it can', async () => {
  const plan = await shop.addPlan({ saleDate: '2027-01-10' });

  for (const date of ['2026-12-01', '2027-01-12', '2027-03-01']) {
    await resolvePayment(await holdPayment(plan, { date }), {
      planId: plan.id,
      appliedAmount: 1000,
    });
  }

  const dates = (await getPlan(plan)).payments.map((payment) => payment.date);
  assert.deepEqual(dates, ['2027-01-10', '2027-01-12', '2027-01-15']);
});

test('of two different resolutions at once, one is refused', async () => {
  const plans = [await shop.addPlan(), await shop.addPlan()];
  const held = await holdPayment(plans[0]);

  const responses = await Promise.all(
    plans.map(({ id }) => resolvePayment(held, { planId: id, appliedAmount: 10_000 })),
  );

  const balances = (await Promise.all(plans.map(getPlan))).map((plan) => plan.balance);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  assert.deepEqual(balances.sort(), [50_000, 60_000]);
});

test('repeating a resolution applies it once', async () => {
  const plan = await shop.addPlan();
  const held = await holdPayment(plan);
  await resolvePayment(held, { planId: plan.id, appliedAmount: 10_000 });

  const { status } = await resolvePayment(held, { planId: plan.id, appliedAmount: 10_000 });

  assert.deepEqual([status, (await getPlan(plan)).balance], [200, 50_000]);
});

test('more than was taken cannot be applied', async () => {
  const plan = await shop.addPlan();

  const response = await resolvePayment(await holdPayment(plan), {
    planId: plan.id,
    appliedAmount: 10_001,
  });

  assertRefusal(response, 422, 'exceeds_held_amount', 'appliedAmount');
});

test("more than the plan's balance cannot be applied, and the payment stays held", async () => {
  const plan = await shop.addPlan();
  await shop.addPayment(plan, 55_000);
  const held = await holdPayment(plan);

  const response = await resolvePayment(held, { planId: plan.id, appliedAmount: 10_000 });

  assertRefusal(response, 422, 'exceeds_balance');
  assert.equal((await shop.owner.get(`/held-payments/${held.id}`)).status, 'held');
});
