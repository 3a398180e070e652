import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSheetRows, listSheetTotals, summarizeMemberDay } from '@qistwar/core/cash/daySheet.js';
import { renderDaySheet } from '@qistwar/core/cash/daySheetPage.js';
import { describeCashEntry } from '@qistwar/core/cash/entries.js';
import { getHandoverLimit, validateHandover } from '@qistwar/core/cash/handovers.js';
import { createHandoverSchema } from '@qistwar/core/schemas/cash.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';

const CLIENT_ID = '7b0c5a52-3f0e-4d57-9d53-0a6f6f1f8a11';

const buildTotal = (kind, amount, method = 'cash') => ({ kind, amount, method, isOwed: true });
const mapAmountsByLabel = (rows) => Object.fromEntries(rows.map((row) => [row.label, row.amount]));

const agentDay = {
  name: 'Waqas <b>',
  role: 'recovery',
  flaggedEntries: [],
  ...summarizeMemberDay(1000, [
    buildTotal('payment', 7000),
    buildTotal('held', 500),
    buildTotal('payment', 900, 'mobile_wallet'),
    buildTotal('payment_deleted', -2000),
    buildTotal('handover', -4000),
  ]),
};
const ownerDay = {
  role: 'owner',
  ...summarizeMemberDay(0, [{ ...buildTotal('advance', 10_000), isOwed: false }]),
};

for (const [inHand, pendingAmount, isReturn, expectedLimit] of [
  [8000, 3000, false, 5000],
  [2000, 3000, false, 0],
  [-700, 0, false, 0],
  [-700, 0, true, 700],
  [8000, 0, true, 0],
]) {
  const kind = isReturn ? 'return' : 'hand-over';
  test(`with ${inHand} in hand and ${pendingAmount} pending, the ${kind} limit is ${expectedLimit}`, () => {
    assert.equal(getHandoverLimit({ inHand, pendingAmount }, isReturn), expectedLimit);
  });
}

test('a hand-over is refused at its amount from one rupee above the limit', () => {
  const balance = { inHand: 8000, pendingAmount: 3000 };
  assert.doesNotThrow(() => validateHandover(balance, { amount: 5000 }));
  assert.throws(() => validateHandover(balance, { amount: 5001 }), {
    fields: { amount: 'Rs 5,001 is more than the Rs 5,000 left to hand over.' },
  });
});

test('a hand-over takes an amount as people type it', () => {
  for (const amount of ['Rs. 15,000/-', '۱۵۰۰۰']) {
    assert.equal(parseInput(createHandoverSchema, { clientId: CLIENT_ID, amount }).amount, 15_000);
  }
});

for (const amount of ['', 0, -1, '150.50']) {
  test(`a hand-over of "${amount}" is refused at its amount`, () => {
    assert.throws(
      () => parseInput(createHandoverSchema, { clientId: CLIENT_ID, amount }),
      ({ fields }) => 'amount' in fields,
    );
  });
}

test("a member's rows lead from the opening cash to what is still in hand", () => {
  assert.deepEqual(mapAmountsByLabel(listSheetRows(agentDay)), {
    'Opening cash': 1000,
    'Cash received': 7500,
    'Cash corrections': -2000,
    'Handed over': 4000,
    'Still in hand': 2500,
    'Bank transfer received': 0,
    'Mobile wallet received': 900,
  });
});

test("an owner's cash counts as cash in, and not as still in hand", () => {
  assert.deepEqual(mapAmountsByLabel(listSheetTotals([agentDay, ownerDay])), {
    'Cash in': 15_500,
    'Bank and wallet': 900,
    'Handed over': 4000,
    'Still in hand': 2500,
  });
});

test('an entry says that it was back-dated and came after a hand-over', () => {
  const entry = { ...buildTotal('payment', 700), date: '2027-01-14', enteredOn: '2027-01-15' };
  assert.deepEqual(describeCashEntry({ ...entry, isAfterHandover: true }), [
    'Payment',
    'Cash',
    'Dated 14/01/2027',
    'After a hand-over',
  ]);
});

test("the printed sheet escapes a member's name", () => {
  const business = { name: 'Madina', city: 'Lahore', phone: '+923001234567' };
  const page = renderDaySheet({ business, sheet: { date: '2027-01-15', members: [agentDay] } });
  assert.match(page, /Waqas &lt;b&gt;/);
});
