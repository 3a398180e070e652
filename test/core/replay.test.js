import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import { replayPlan } from '@qistwar/core/replay.js';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const replayOn = (today, fields) => replayPlan(buildPlan(fields), today);

describe('allocation', () => {
  test('15,000 pays the first installment and half of the second', () => {
    const plan = replayOn('2027-01-10', { payments: [{ amount: 15_000, date: '2027-01-10' }] });
    assert.equal(plan.balance, 45_000);
    assert.deepEqual(
      plan.installments.slice(0, 3).map(({ status, paid }) => [status, paid]),
      [
        ['paid', 10_000],
        ['partial', 5000],
        ['pending', 0],
      ],
    );
  });

  test('a part-paid late installment stays overdue for the rest', () => {
    const plan = replayOn('2027-02-12', { payments: [{ amount: 4000, date: '2027-02-12' }] });
    assert.equal(plan.installments[0].status, 'overdue');
    assert.equal(plan.arrears, 6000);
  });

  const backDatedPayments = [
    { amount: 10_000, date: '2027-03-10' },
    { amount: 10_000, date: '2027-02-10' },
  ];

  test('a back-dated payment takes the older installment', () => {
    const { payments } = replayOn('2027-03-10', { payments: backDatedPayments });
    assert.deepEqual(
      payments.map(({ allocations }) => allocations[0].seq),
      [2, 1],
    );
  });

  test("a back-dated payment's balanceAfter is what is still owed", () => {
    assert.equal(
      replayOn('2027-03-10', { payments: backDatedPayments }).payments[1].balanceAfter,
      40_000,
    );
  });

  test('deleting the payment that completed a plan opens it again', () => {
    const plan = replayOn('2027-01-11', {
      payments: [{ amount: 60_000, date: '2027-01-10', deletedAt: '2027-01-11T07:00:00Z' }],
    });
    assert.deepEqual([plan.status, plan.balance], ['active', 60_000]);
  });
});

describe('default', () => {
  const getStatus = (today, fields) => replayOn(today, fields).status;
  const events = [{ kind: 'set_active', date: '2027-04-20' }];

  test('starts on the day the third installment is overdue', () => {
    assert.equal(getStatus('2027-04-10'), 'active');
    assert.equal(getStatus('2027-04-11'), 'defaulted');
  });
  test('stays after the arrears are paid', () =>
    assert.equal(
      getStatus('2027-04-12', { payments: [{ amount: 30_000, date: '2027-04-11' }] }),
      'defaulted',
    ));
  test('is lifted by a late-entered payment dated before it', () =>
    assert.equal(
      getStatus('2027-04-12', { payments: [{ amount: 10_000, date: '2027-04-10' }] }),
      'active',
    ));
  test('ends when the plan is paid off', () =>
    assert.equal(
      getStatus('2027-05-01', { payments: [{ amount: 60_000, date: '2027-05-01' }] }),
      'completed',
    ));
  test('is set aside until a further installment falls overdue', () => {
    assert.equal(getStatus('2027-05-10', { events }), 'active');
    assert.equal(getStatus('2027-05-11', { events }), 'defaulted');
  });
  test('does not return with fewer than three overdue', () =>
    assert.equal(
      getStatus('2027-05-11', { events, payments: [{ amount: 20_000, date: '2027-05-01' }] }),
      'active',
    ));
  test('ignores installments that the opening amount covers', () =>
    assert.equal(getStatus('2027-05-11', { openingAmount: 20_000 }), 'active'));
});

describe('closure', () => {
  const expectedStatusByKind = {
    settled: 'completed',
    written_off: 'defaulted',
    repossessed: 'defaulted',
    cancelled: 'cancelled',
  };
  for (const [kind, expectedStatus] of Object.entries(expectedStatusByKind)) {
    test(`${kind} gives up the balance and makes the plan ${expectedStatus}`, () => {
      const plan = replayOn('2027-06-01', { events: [{ kind, date: '2027-02-01' }] });
      assert.deepEqual(
        [plan.status, plan.balance, plan.forgivenAmount],
        [expectedStatus, 0, 60_000],
      );
    });
  }

  test('a reopened plan is as if it had never closed', () => {
    const events = [
      { kind: 'settled', date: '2027-02-01' },
      { kind: 'reopened', date: '2027-03-01' },
    ];
    assert.deepEqual(
      omit(replayOn('2027-06-01', { events }), 'events'),
      omit(replayOn('2027-06-01'), 'events'),
    );
  });
});

describe('for any payments', () => {
  const dayArbitrary = fc.nat(200).map((dayCount) => addDays('2027-01-10', dayCount));
  const paymentsArbitrary = fc.array(
    fc.record({ amount: fc.integer({ min: 1, max: 7500 }), date: dayArbitrary, sortKey: fc.nat() }),
    { maxLength: 8 },
  );

  test('the order of entry never changes the result', () => {
    const property = fc.property(paymentsArbitrary, (payments) => {
      const original = replayOn('2027-08-01', { payments });
      const reordered = replayOn('2027-08-01', { payments: sortBy(payments, 'sortKey') });
      assert.deepEqual(omit(reordered, 'payments'), omit(original, 'payments'));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('each is allocated in full', () => {
    const property = fc.property(paymentsArbitrary, (payments) => {
      for (const payment of replayOn('2027-08-01', { payments }).payments) {
        assert.equal(sumBy(payment.allocations, 'amount'), payment.amount);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
