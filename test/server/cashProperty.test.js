import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { buildPaymentInput } from '../support/inputs.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const FIRST_DAY = '2027-01-15';
const reason = 'Entered by mistake';

const server = await startTestServer();
after(server.stop);

async function selectId(client, listPath, index) {
  const { items } = await client.get(listPath);
  return items[index % items.length]?.id;
}

// Each returns a request, which the server may refuse. Either the member or the owner sends it.
const REQUEST_BUILDERS = {
  sell: async (shop, { amount, method }) => [
    'post',
    '/plans',
    await shop.preparePlanInput({ advance: amount, advanceMethod: method }),
  ],
  pay: (shop, { planId, amount, method }) => [
    'post',
    '/payments',
    buildPaymentInput({ planId, amount, method, date: FIRST_DAY }),
  ],
  hold: (shop, { planId, amount, method }) => [
    'post',
    '/held-payments',
    buildPaymentInput({
      planId,
      amount,
      method,
      date: FIRST_DAY,
      businessId: shop.business.id,
      reason,
    }),
  ],
  handOver: (shop, { amount }) => ['post', '/handovers', { clientId: randomUUID(), amount }],
  editAdvance: (shop, { planId, amount }) => ['patch', `/plans/${planId}`, { advance: amount }],
  editMethod: (shop, { planId, method }) => [
    'patch',
    `/plans/${planId}`,
    { advanceMethod: method },
  ],
  cancel: (shop, { planId }) => ['post', `/plans/${planId}/cancel`, { reason, refund: 100 }],
  deletePayment: async ({ owner }, { index }) => [
    'delete',
    `/payments/${await selectId(owner, '/payments', index)}`,
    { reason },
  ],
  resolveHeld: async ({ owner }, { index, planId }) => [
    'post',
    `/held-payments/${await selectId(owner, '/held-payments?status=held', index)}/resolve`,
    { planId, appliedAmount: index * 20 },
  ],
  confirm: async ({ owner }, { index }) => [
    'post',
    `/handovers/${await selectId(owner, '/handovers', index)}/confirm`,
  ],
  reject: async ({ owner }, { index }) => [
    'post',
    `/handovers/${await selectId(owner, '/handovers', index)}/reject`,
  ],
};

// Sums the source records, not the ledger. The applied part of a held payment is in payments.
const SELECT_CASH_TAKEN = `
  SELECT amount FROM payments WHERE received_by = $1 AND method = 'cash' AND deleted_at IS NULL
  UNION ALL
  SELECT amount FROM held_payments WHERE received_by = $1 AND method = 'cash' AND resolved_at IS NULL
  UNION ALL
  SELECT advance FROM plans WHERE created_by = $1 AND advance_method = 'cash'`;

const SELECT_HANDED_OVER = `SELECT amount FROM handovers WHERE member_id = $1 AND status = 'confirmed'`;

const sumRows = async (text, memberId) =>
  sumBy((await server.pool.query(text, [memberId])).rows, 'amount');

const MEMBER_ONLY_OPERATIONS = ['sell', 'pay', 'hold', 'handOver'];

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(REQUEST_BUILDERS)),
    prefersOwner: fc.constantFrom(true, true, false),
    amount: fc.integer({ min: 100, max: 9000 }),
    method: fc.constantFrom('cash', 'cash', 'mobile_wallet'),
    index: fc.nat(5),
  }),
);

test('cash taken = handed over + in hand, and a member alone never lowers it', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 45 }),
    async (steps) => {
      server.clock.setDay(FIRST_DAY);
      const shop = await createShop(server);
      const staff = await shop.addMember('staff');
      const memberId = staff.member.id;
      let previousInHand = (await shop.addPlan({}, staff)).advance;

      for (const step of steps) {
        if (step.index === 0) server.clock.setDay(addDays(server.clock.getToday(), 1));
        const caller =
          step.prefersOwner && !MEMBER_ONLY_OPERATIONS.includes(step.name) ? shop.owner : staff;
        const planId = await selectId(shop.owner, '/plans', step.index);
        const { status } = await caller.request(
          ...(await REQUEST_BUILDERS[step.name](shop, { ...step, planId })),
        );
        assert.ok(status < 500);

        const [{ inHand }] = (await staff.get('/cash')).items;
        assert.equal(
          await sumRows(SELECT_CASH_TAKEN, memberId),
          (await sumRows(SELECT_HANDED_OVER, memberId)) + inHand,
        );
        assert.equal((await shop.owner.get('/day-sheet')).members[0].closingCash, inHand);
        if (caller === staff) assert.ok(inHand >= previousInHand);
        previousInHand = inHand;
      }
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5, endOnFailure: true });
});
