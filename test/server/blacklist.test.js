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

describe("the customer list's blacklist filter", () => {
  async function createShopWithBlacklist(names) {
    const ownShop = await createShop(server);
    const ids = [];
    for (const name of names) {
      const { id } = await ownShop.addCustomer({ name });
      await ownShop.owner.post('/blacklist', { customerId: id, reason: 'Left town' });
      ids.push(id);
    }
    return { ...ownShop, ids };
  }

  async function listNames(client, query = '') {
    const { items } = await client.get(`/customers?blacklisted=true&${query}`);
    return items.map(({ name }) => name);
  }

  test('pages by name, whatever its case', async () => {
    const { owner } = await createShopWithBlacklist(['Zahid', 'asif', 'Bilal']);
    const { nextCursor } = await owner.get('/customers?blacklisted=true&limit=1');
    assert.deepEqual(await listNames(owner, `cursor=${nextCursor}`), ['Bilal', 'Zahid']);
  });

  test('orders a renamed customer by the new name', async () => {
    const { owner, ids } = await createShopWithBlacklist(['Asif', 'Bilal']);
    await owner.patch(`/customers/${ids[0]}`, { name: 'Zahid' });
    assert.deepEqual(await listNames(owner), ['Bilal', 'Zahid']);
  });

  test('fills a page past the entry of a deleted customer', async () => {
    const { owner, ids } = await createShopWithBlacklist(['Asif', 'Bilal']);
    await owner.delete(`/customers/${ids[0]}`);
    assert.deepEqual(await listNames(owner, 'limit=1'), ['Bilal']);
  });

  test('applies to a search', async () => {
    const { owner, addCustomer } = await createShopWithBlacklist([
      'Asif Rana',
      'Bilal',
      'Zia Rana',
    ]);
    await addCustomer({ name: 'Kashif Rana' });
    assert.deepEqual(await listNames(owner, 'q=rana'), ['Asif Rana', 'Zia Rana']);
  });
});
