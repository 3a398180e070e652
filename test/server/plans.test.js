import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import range from 'lodash/range.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;
const staff = await shop.addMember('staff');

const requestPlan = async (fields, client = owner) =>
  client.request('post', '/plans', await shop.preparePlanInput(fields));

describe('creating a plan', () => {
  test('returns its schedule, balance and agreement', async () => {
    const plan = await shop.addPlan({ cashPrice: 'Rs. 60,000/-', markupPct: '20%' });
    assert.deepEqual(
      [plan.totalPayable, plan.balance, plan.installments.length, plan.status],
      [70_000, 60_000, 6, 'active'],
    );
    assert.match(plan.agreement.number, /^AG-2027-\d{4}$/);
  });

  test('gives twenty plans made at once the numbers 0001 to 0020', async () => {
    const newShop = await createShop(server);
    const inputs = await Promise.all(range(20).map(() => newShop.preparePlanInput()));
    const plans = await Promise.all(inputs.map((input) => newShop.owner.post('/plans', input)));
    const expectedNumbers = range(1, 21).map(
      (number) => `AG-2027-${String(number).padStart(4, '0')}`,
    );
    assert.deepEqual(plans.map((plan) => plan.agreement.number).sort(), expectedNumbers);
  });

  test('returns the first plan for a repeated clientId', async () => {
    const input = await shop.preparePlanInput();
    const plan = await owner.post('/plans', input);
    const retry = await owner.request('post', '/plans', input);
    assert.deepEqual([retry.status, retry.body], [200, plan]);
  });

  test('takes null for an optional field as absent', async () => {
    const plan = await shop.addPlan({ advanceMethod: null, dueDay: null });
    assert.deepEqual([plan.advanceMethod, plan.dueDay], ['cash', 15]);
  });

  const invalidInputs = [
    { months: 0 },
    { months: 61 },
    { markupPct: 200.01 },
    { markupPct: 12.345 },
    { cashPrice: 500_000_001 },
    { advance: -1 },
    { firstDueDate: '2027-02-30' },
    { guarantorIds: [] },
    { category: 'car' },
  ];
  for (const input of invalidInputs) {
    test(`refuses ${JSON.stringify(input)} at its field`, async () => {
      assertRefusal(await requestPlan(input), 422, 'invalid_input', Object.keys(input)[0]);
    });
  }

  test('refuses the buyer as guarantor', async () => {
    const customer = await shop.addCustomer();
    const guarantor = await shop.addGuarantor({ cnic: customer.cnic });
    assertRefusal(
      await requestPlan({ customerId: customer.id, guarantorIds: [guarantor.id] }),
      422,
      'guarantor_is_buyer',
      'guarantorIds',
    );
  });

  test('refuses an opening amount from staff', async () => {
    assertRefusal(await requestPlan({ openingAmount: 5000 }, staff), 403, 'forbidden');
  });
});

describe('editing a plan', () => {
  test('rebuilds the schedule under the same agreement number', async () => {
    const plan = await shop.addPlan();
    const edited = await staff.patch(`/plans/${plan.id}`, { months: 12 });
    assert.deepEqual(
      edited.installments.map(({ amount }) => amount),
      Array(12).fill(5000),
    );
    assert.equal(edited.agreement.number, plan.agreement.number);
  });

  test('reprices by the monthly amount, also when that amount is unchanged', async () => {
    const plan = await shop.addPlan({ markupPct: 0 });
    const edited = await staff.patch(`/plans/${plan.id}`, { installmentAmount: 8334 });
    assert.equal(edited.totalPayable, 60_004);
  });

  test('records what changed in its history', async () => {
    const plan = await shop.addPlan();
    const { events } = await staff.patch(`/plans/${plan.id}`, { productName: 'Galaxy A16' });
    assert.deepEqual(events[0].changes, [
      { field: 'productName', from: 'Galaxy A15', to: 'Galaxy A16' },
    ]);
  });

  test('cannot change the terms after a payment', async () => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 1000);
    assertRefusal(
      await owner.request('patch', `/plans/${plan.id}`, { months: 12 }),
      422,
      'action_not_allowed',
    );
  });

  test('can change the product after a payment, also when unchanged terms are sent', async () => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 1000);
    const edited = await staff.patch(`/plans/${plan.id}`, { serial: 'SN-1', months: 6 });
    assert.deepEqual([edited.serial, edited.balance], ['SN-1', 59_000]);
  });

  for (const change of [
    { advance: 9000 },
    { advanceMethod: 'bank_transfer' },
    { saleDate: '2027-01-01' },
  ]) {
    test(`${JSON.stringify(change)} is for the owner alone`, async () => {
      const plan = await shop.addPlan();
      assertRefusal(await staff.request('patch', `/plans/${plan.id}`, change), 403, 'forbidden');
      assert.equal((await owner.request('patch', `/plans/${plan.id}`, change)).status, 200);
    });
  }
});

describe('closing a plan', () => {
  const buildSettlement = () => ({
    kind: 'settled',
    reason: 'Paid early',
    payment: { clientId: randomUUID(), amount: 55_000, method: 'cash' },
  });

  test('a settlement takes a last payment and forgives the rest', async () => {
    const { id } = await shop.addPlan();
    const plan = await owner.post(`/plans/${id}/close`, buildSettlement());
    assert.deepEqual(
      [plan.status, plan.balance, plan.paidAmount, plan.forgivenAmount],
      ['completed', 0, 55_000, 5000],
    );
  });

  test('a retried settlement is saved once', async () => {
    const { id } = await shop.addPlan();
    const settlement = buildSettlement();
    const plan = await owner.post(`/plans/${id}/close`, settlement);
    assert.deepEqual(await owner.post(`/plans/${id}/close`, settlement), plan);
  });

  test("a repossession records the item's value", async () => {
    const { id } = await shop.addPlan();
    const plan = await owner.post(`/plans/${id}/close`, {
      kind: 'repossessed',
      reason: 'Stopped paying',
      itemValue: 30_000,
    });
    assert.equal(plan.closure.itemValue, 30_000);
  });

  test('a refund cannot exceed what was received', async () => {
    const { id } = await shop.addPlan();
    assertRefusal(
      await owner.request('post', `/plans/${id}/cancel`, { reason: 'Returned', refund: 10_001 }),
      422,
      'refund_exceeds_received',
      'refund',
    );
  });
});

describe('a preview that another write has outdated', () => {
  for (const action of ['close', 'cancel']) {
    test(`makes ${action} fail`, async () => {
      const plan = await shop.addPlan();
      await shop.addPayment(plan, 3000, {}, staff);
      const body = { kind: 'settled', reason: 'Agreed', expectedBalance: plan.balance };
      const response = await owner.request('post', `/plans/${plan.id}/${action}`, body);
      assertRefusal(response, 422, 'plan_changed');
    });
  }

  test('makes an edit of the terms fail', async () => {
    const plan = await shop.addPlan();
    const path = `/plans/${plan.id}`;
    await staff.patch(path, { months: 12, expectedTerms: { ...plan, months: 12 } });
    const body = { markupPct: 30, expectedTerms: { ...plan, totalPayable: 75_000 } };
    assertRefusal(await owner.request('patch', path, body), 422, 'plan_changed');
  });
});

test('the serial check finds an IMEI that was typed with slashes', async () => {
  const plan = await shop.addPlan({ serial: '356938/03/564380/9' });
  const { openPlans } = await staff.get('/serial-check?serial=356938035643809');
  assert.equal(openPlans[0].id, plan.id);
});

test('the serial check finds an IMEI only while its plan is open', async () => {
  const plan = await shop.addPlan({ serial: '490154203237518' });
  const findPlanIds = async () =>
    (await staff.get('/serial-check?serial=49-015420-323751-8')).openPlans.map(({ id }) => id);
  assert.deepEqual(await findPlanIds(), [plan.id]);
  await shop.addPayment(plan, 60_000);
  assert.deepEqual(await findPlanIds(), []);
});
