import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildPaymentInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShopOnStartDay } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);

const buildHandover = (amount, fields) => ({ clientId: randomUUID(), amount, ...fields });

/** A shop whose agent took 5,000 in cash on 15 January. */
async function createCashShop() {
  const shop = await createShopOnStartDay(server);
  const { owner } = shop;
  const agent = await shop.addMember('recovery', 'Waqas Ali');
  const plan = await shop.addPlan();
  const payment = await shop.addPayment(plan, 5000, {}, agent);
  const findMember = (rows, client) => rows.find(({ memberId }) => memberId === client.member.id);
  return {
    ...shop,
    agent,
    plan,
    payment,
    getInHand: async (client = agent) =>
      findMember((await owner.get('/cash')).items, client)?.inHand,
    getAgentDay: async (date) =>
      findMember((await owner.get(`/day-sheet?date=${date}`)).members, agent),
    async handOver(amount) {
      const { id } = await agent.post('/handovers', buildHandover(amount));
      return owner.post(`/handovers/${id}/confirm`);
    },
  };
}

describe('cash in hand', () => {
  test('leaves out owners', async () => {
    const { owner } = await createCashShop();
    assert.deepEqual(
      (await owner.get('/cash')).items.map(({ name, inHand }) => [name, inHand]),
      [['Waqas Ali', 5000]],
    );
  });

  test("shows a member nobody else's", async () => {
    const shop = await createCashShop();
    await shop.handOver(1000);
    const staff = await shop.addMember('staff');
    assert.deepEqual(
      (await staff.get('/cash')).items.map(({ memberId }) => memberId),
      [staff.member.id],
    );
    assert.deepEqual((await staff.get(`/cash/entries?memberId=${shop.agent.member.id}`)).items, []);
    assert.deepEqual((await staff.get('/handovers')).items, []);
  });

  test('keeps a former member listed until the owner receives their cash', async () => {
    const { owner, agent, getInHand } = await createCashShop();
    await owner.delete(`/members/${agent.member.id}`);
    assert.equal(await getInHand(), 5000);
    await owner.post('/handovers', buildHandover(5000, { memberId: agent.member.id }));
    assert.equal(await getInHand(), undefined);
  });

  test('goes negative when a handed-over payment is deleted, until the cash is given back', async () => {
    const { owner, agent, payment, handOver, getInHand } = await createCashShop();
    await handOver(5000);
    await owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
    assert.equal(await getInHand(), -5000);
    await owner.post(
      '/handovers',
      buildHandover(5000, { memberId: agent.member.id, isReturn: true }),
    );
    assert.equal(await getInHand(), 0);
  });

  test('charges a raised advance to the staff member who raised it', async () => {
    const shop = await createCashShop();
    const [seller, editor] = [await shop.addMember('staff'), await shop.addMember('staff')];
    const { id } = await shop.addPlan({}, seller);
    await editor.patch(`/plans/${id}`, { advance: 14_000 });
    assert.deepEqual([await shop.getInHand(seller), await shop.getInHand(editor)], [10_000, 4000]);
  });
});

describe('a hand-over', () => {
  test('cannot exceed the cash left after pending ones, also when sent at once', async () => {
    const { agent } = await createCashShop();
    const responses = await Promise.all(
      [3000, 3000].map((amount) => agent.request('post', '/handovers', buildHandover(amount))),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 422]);
  });

  test('is saved once for a repeated clientId', async () => {
    const { agent } = await createCashShop();
    const input = buildHandover(5000);
    const handover = await agent.post('/handovers', input);
    assert.deepEqual(await agent.post('/handovers', input), handover);
  });

  test('counts once when confirmed twice', async () => {
    const { owner, handOver, getInHand } = await createCashShop();
    await owner.post(`/handovers/${(await handOver(2000)).id}/confirm`);
    assert.equal(await getInHand(), 3000);
  });

  test('cannot be rejected once confirmed', async () => {
    const { owner, handOver } = await createCashShop();
    assertRefusal(
      await owner.request('post', `/handovers/${(await handOver(2000)).id}/reject`),
      422,
      'already_decided',
    );
  });

  test('clears the cash of a member who has since become an owner', async () => {
    const { owner, agent, getInHand } = await createCashShop();
    const { id } = await agent.post('/handovers', buildHandover(5000));
    await owner.patch(`/members/${agent.member.id}`, { role: 'owner' });
    await agent.post(`/handovers/${id}/confirm`);
    assert.equal(await getInHand(), undefined);
  });
});

describe('the day sheet', () => {
  test("opens with the previous day's closing cash", async () => {
    const { handOver, getAgentDay } = await createCashShop();
    await handOver(2000);
    const { received, handedOver, closingCash } = await getAgentDay('2027-01-15');
    assert.deepEqual([received.cash, handedOver, closingCash], [5000, 2000, 3000]);
    assert.equal((await getAgentDay('2027-01-16')).openingCash, 3000);
  });

  test('counts and flags a back-dated payment on the day it arrives', async () => {
    const { agent, plan, addPayment, getAgentDay } = await createCashShop();
    server.clock.setTime('2027-01-16T00:30:00+05:00');
    await addPayment(plan, 700, { date: '2027-01-15' }, agent);
    const { received, flaggedEntries } = await getAgentDay('2027-01-16');
    assert.deepEqual(
      [received.cash, flaggedEntries.map(({ date }) => date)],
      [700, ['2027-01-15']],
    );
  });

  test('shows a deletion on its own day and leaves the earlier sheet alone', async () => {
    const { owner, payment, getAgentDay } = await createCashShop();
    const earlierDay = await getAgentDay('2027-01-15');
    server.clock.setDay('2027-01-16');
    await owner.delete(`/payments/${payment.id}`, { reason: 'Entered twice' });
    assert.deepEqual(await getAgentDay('2027-01-15'), earlierDay);
    assert.deepEqual(
      (await getAgentDay('2027-01-16')).flaggedEntries.map(({ kind, amount }) => [kind, amount]),
      [['payment_deleted', -5000]],
    );
  });

  test('flags only the payment that arrived after a hand-over', async () => {
    const { agent, plan, addPayment, getAgentDay } = await createCashShop();
    await agent.post('/handovers', buildHandover(5000));
    await addPayment(plan, 700, {}, agent);
    assert.deepEqual(
      (await getAgentDay('2027-01-15')).flaggedEntries.map(({ amount, isAfterHandover }) => [
        amount,
        isAfterHandover,
      ]),
      [[700, true]],
    );
  });
});

test("another member's wallet payment is listed on later days until the owner verifies it", async () => {
  const { owner, agent, plan, addPayment } = await createCashShop();
  await addPayment(plan, 900, { method: 'mobile_wallet' }, agent);
  await addPayment(plan, 800, { method: 'bank_transfer' }, owner);
  server.clock.setDay('2027-01-20');
  const { items } = await owner.get('/cash/entries?unverified=true');
  assert.deepEqual(
    items.map(({ amount }) => amount),
    [900],
  );
  await owner.post(`/cash/entries/${items[0].id}/verify`);
  assert.deepEqual((await owner.get('/cash/entries?unverified=true')).items, []);
});

describe('the amount to verify', () => {
  async function listUnverifiedAmounts(owner) {
    const { items } = await owner.get('/cash/entries?unverified=true');
    return items.map(({ unverifiedAmount }) => unverifiedAmount);
  }

  test('leaves out the returned part of a held transfer', async () => {
    const { owner, agent, business, plan } = await createCashShop();
    const transfer = { planId: plan.id, amount: 900, date: '2027-01-15', method: 'bank_transfer' };
    const input = buildPaymentInput({ ...transfer, businessId: business.id, reason: 'Refused' });
    const { id } = await agent.post('/held-payments', input);
    await owner.post(`/held-payments/${id}/resolve`, { planId: plan.id, appliedAmount: 600 });
    assert.deepEqual(await listUnverifiedAmounts(owner), [600]);
  });

  test('follows a lowered advance, starting with its latest raise', async () => {
    const { owner, addMember, addPlan } = await createCashShop();
    const staff = await addMember('staff');
    const { id } = await addPlan({ advance: 10_000, advanceMethod: 'bank_transfer' }, staff);
    await staff.patch(`/plans/${id}`, { advance: 12_000 });
    await owner.patch(`/plans/${id}`, { advance: 9000 });
    assert.deepEqual(await listUnverifiedAmounts(owner), [9000]);
  });

  test('is listed once after the method of an advance changes', async () => {
    const { owner, addMember, addPlan } = await createCashShop();
    const staff = await addMember('staff');
    const { id } = await addPlan({ advance: 10_000, advanceMethod: 'bank_transfer' }, staff);
    await owner.patch(`/plans/${id}`, { advance: 8000, advanceMethod: 'mobile_wallet' });
    assert.deepEqual(await listUnverifiedAmounts(owner), [8000]);
  });
});

describe('a held transfer that is applied in part to another plan and then deleted', () => {
  async function createDeletedTransfer() {
    const { owner, agent, business, plan, addPlan } = await createCashShop();
    const { id: planId } = await addPlan();
    const transfer = { planId: plan.id, amount: 900, date: '2027-01-15', method: 'bank_transfer' };
    const input = buildPaymentInput({ ...transfer, businessId: business.id, reason: 'Refused' });
    const { id } = await agent.post('/held-payments', input);
    const resolution = { planId, appliedAmount: 600 };
    const { paymentId } = await owner.post(`/held-payments/${id}/resolve`, resolution);
    await owner.delete(`/payments/${paymentId}`, { reason: 'Never arrived' });
    return { owner, planId };
  }

  test('shows its deletion under that plan', async () => {
    const { owner, planId } = await createDeletedTransfer();
    const [entry] = (await owner.get('/cash/entries')).items;
    assert.deepEqual([entry.amount, entry.planId], [-600, planId]);
  });

  test('leaves nothing to verify', async () => {
    const { owner } = await createDeletedTransfer();
    assert.deepEqual((await owner.get('/cash/entries?unverified=true')).items, []);
  });
});
