import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;

describe('the blacklist', () => {
  async function addBlacklistedCustomer() {
    const { id } = await shop.addCustomer();
    return owner.post('/blacklist', { customerId: id, reason: 'Sold the phone on' });
  }

  test('blocks a new plan and gives the reason', async () => {
    const { id } = await addBlacklistedCustomer();
    const response = await owner.request(
      'post',
      '/plans',
      await shop.preparePlanInput({ customerId: id }),
    );
    assertRefusal(response, 422, 'customer_blacklisted');
    assert.match(response.body.error.message, /Sold the phone on/);
  });

  test('does not block payments on a running plan', async () => {
    const plan = await shop.addPlan();
    await owner.post('/blacklist', { customerId: plan.customerId, reason: 'Moved away' });
    assert.equal((await shop.addPayment(plan, 1000)).balanceAfter, 59_000);
  });

  test("lists a customer's current name", async () => {
    const { id } = await addBlacklistedCustomer();
    await owner.patch(`/customers/${id}`, { name: 'Aabid Renamed' });
    const { items } = await owner.get('/blacklist');
    assert.equal(items.find(({ customerId }) => customerId === id).name, 'Aabid Renamed');
  });

  test('outlives the customer', async () => {
    const { id, cnic } = await addBlacklistedCustomer();
    await owner.delete(`/customers/${id}`);
    assert.equal(
      (await owner.get(`/cnic-check?cnic=${cnic}`)).blacklistReason,
      'Sold the phone on',
    );
    assert.equal((await shop.addCustomer({ cnic })).blacklisted, true);
  });

  test("lets the owner remove a deleted customer's entry", async () => {
    const { id, cnic } = await addBlacklistedCustomer();
    await owner.delete(`/customers/${id}`);
    await owner.delete(`/blacklist/${id}`);
    assert.equal((await shop.addCustomer({ cnic })).blacklisted, false);
  });

  test('locks the CNIC', async () => {
    const { id } = await addBlacklistedCustomer();
    assertRefusal(
      await owner.request('patch', `/customers/${id}`, { cnic: '1111111111111' }),
      422,
      'cnic_locked',
      'cnic',
    );
  });

  test('marks a guarantor with that CNIC and still accepts them', async () => {
    const { cnic } = await addBlacklistedCustomer();
    const guarantor = await shop.addGuarantor({ cnic });
    const plan = await shop.addPlan({ guarantorIds: [guarantor.id] });
    assert.equal(plan.guarantors[0].blacklisted, true);
  });

  test('belongs to one business', async () => {
    const { cnic } = await addBlacklistedCustomer();
    const otherShop = await createShop(server);
    assert.equal((await otherShop.addCustomer({ cnic })).blacklisted, false);
  });
});
