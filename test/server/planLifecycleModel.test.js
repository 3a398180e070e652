import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import fc from 'fast-check';
import { buildPaymentInput } from '../support/inputs.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';
import { createPlanModel, getModelFigures, getModelReceivedAmount } from '../support/planModel.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const SALE_DAY = '2027-01-10';
const reason = 'Agreed with the customer';

const server = await startTestServer();
after(server.stop);

// Each operation returns the request to send, whether the model allows it, and its effect on the
// model; or nothing where it needs no request.
const OPERATIONS = {
  advanceClock(model, { size }) {
    model.today += size * 4 + 1;
    server.clock.setDay(addDays(SALE_DAY, model.today));
    return { request: ['post', '/sync/overdue-check'], isAllowed: true, apply() {} };
  },
  pay(model, { size, variant }, planId) {
    const payment = { amount: (size + 1) * 2500, day: model.today - [0, 0, 9, 40][variant] };
    const input = buildPaymentInput({
      planId,
      amount: payment.amount,
      date: addDays(SALE_DAY, payment.day),
    });
    return {
      request: ['post', '/payments', input],
      isAllowed: payment.day >= 0 && payment.amount <= getModelFigures(model).balance,
      apply: ({ id }) => model.payments.push({ ...payment, id }),
    };
  },
  deletePayment(model, { size }) {
    const payments = model.payments.filter((payment) => !payment.isDeleted);
    const payment = payments[size % payments.length];
    return (
      payment && {
        request: ['delete', `/payments/${payment.id}`, { reason }],
        isAllowed: !model.closure,
        apply: () => (payment.isDeleted = true),
      }
    );
  },
  editMonths(model, _options, planId) {
    const months = model.months === 6 ? 4 : 6;
    return {
      request: ['patch', `/plans/${planId}`, { months }],
      isAllowed: !model.closure && model.payments.every((payment) => payment.isDeleted),
      apply: () => (model.months = months),
    };
  },
  setActive: (model, _options, planId) => ({
    request: ['post', `/plans/${planId}/reactivate`],
    isAllowed: !model.closure && getModelFigures(model).status === 'defaulted',
    apply: () => model.setActiveDays.push(model.today),
  }),
  close(model, { size, variant }, planId) {
    const kind = ['settled', 'settled', 'written_off', 'repossessed'][variant];
    const payment = variant === 0 ? buildPaymentInput({ amount: (size + 1) * 5000 }) : undefined;
    return {
      request: ['post', `/plans/${planId}/close`, { kind, reason, payment }],
      isAllowed: getModelFigures(model).balance >= (payment?.amount ?? 1),
      apply({ payments }) {
        if (payment)
          model.payments.push({ id: payments.at(-1).id, amount: payment.amount, day: model.today });
        model.closure = { kind, day: model.today };
      },
    };
  },
  cancel(model, { variant }, planId) {
    const refund = [0, 0, 0, 15_000][variant];
    return {
      request: ['post', `/plans/${planId}/cancel`, { reason, refund }],
      isAllowed: !model.closure && refund <= getModelReceivedAmount(model),
      apply: () => (model.closure = { kind: 'cancelled', day: model.today, refund }),
    };
  },
  reopen: (model, _options, planId) => ({
    request: ['post', `/plans/${planId}/reopen`],
    isAllowed: Boolean(model.closure) && !model.closure.refund,
    apply: () => (model.closure = null),
  }),
};

// Repeated names weight the sequences towards plans that stay open long enough to default.
const WEIGHTED_NAMES = [
  ...Object.keys(OPERATIONS),
  'advanceClock',
  'advanceClock',
  'advanceClock',
  'pay',
  'pay',
  'pay',
  'reopen',
  'reopen',
  'setActive',
];

const SELECT_STORED_FIGURES = `
  SELECT p.status, a.balance, a.risk_score AS "riskScore",
         (SELECT json_agg(ARRAY[paid, outstanding] ORDER BY seq) FROM installments
          WHERE plan_id = p.id) AS installments
  FROM plans p JOIN accounts a USING (business_id, customer_id) WHERE p.id = $1`;

const SELECT_ROW_COUNTS = `
  SELECT (SELECT count(*) FROM payments) AS payments, (SELECT count(*) FROM plan_events) AS events,
         (SELECT count(*) FROM activity) AS activity`;

const selectRow = async (text, values) => (await server.pool.query(text, values)).rows[0];

async function runOperation(owner, { request, isAllowed, apply }) {
  const rowCountsBefore = await selectRow(SELECT_ROW_COUNTS);
  const { status, body } = await owner.request(...request);
  if (isAllowed) {
    assert.ok(status < 300, `${request[1]} returned ${status}: ${body.error?.message}`);
    apply(body);
  } else {
    assert.equal(status, 422);
    assert.deepEqual(await selectRow(SELECT_ROW_COUNTS), rowCountsBefore);
  }
}

test('any sequence of operations leaves the database equal to the model', async () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...WEIGHTED_NAMES),
    size: fc.nat(10),
    variant: fc.nat(3),
  });
  const stepsArbitrary = fc.array(fc.noBias(stepArbitrary), { minLength: 25, maxLength: 30 });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    server.clock.setDay(SALE_DAY);
    const shop = await createShop(server);
    const plan = await shop.addPlan();
    const model = createPlanModel();
    for (const step of steps) {
      const operation = OPERATIONS[step.name](model, step, plan.id);
      if (operation) await runOperation(shop.owner, operation);
      assert.deepEqual(await selectRow(SELECT_STORED_FIGURES, [plan.id]), getModelFigures(model));
    }
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 18, endOnFailure: true });
});
