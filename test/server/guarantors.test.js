import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { buildGuarantorInput } from '../support/inputs.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;

describe('a guarantor', () => {
  test('stands for several customers, with the total at stake', async () => {
    const { id } = await shop.addGuarantor();
    await shop.addPlan({ guarantorIds: [id] });
    await shop.addPayment(
      await shop.addPlan({ guarantorIds: [id], guarantorRelations: { [id]: 'Neighbour' } }),
      5000,
    );
    const guarantor = await owner.get(`/guarantors/${id}`);
    assert.equal(guarantor.totalAtStake, 115_000);
    assert.deepEqual(
      guarantor.customers.map(({ relation }) => relation),
      ['Brother', 'Neighbour'],
    );
  });

  test('cannot be entered twice', async () => {
    const { cnic } = await shop.addGuarantor();
    assertRefusal(
      await owner.request('post', '/guarantors', buildGuarantorInput({ cnic })),
      409,
      'cnic_exists',
      'cnic',
    );
  });

  test("lowers a customer's risk score while linked", async () => {
    const [customer, guarantor] = [await shop.addCustomer(), await shop.addGuarantor()];
    const path = `/customers/${customer.id}/guarantors`;
    assert.equal((await owner.post(path, { guarantorId: guarantor.id })).riskScore, 50);
    assert.equal((await owner.delete(`${path}/${guarantor.id}`)).riskScore, 60);
  });

  test("cannot be edited to have their buyer's CNIC", async () => {
    const { customer, guarantors } = await shop.addPlan();
    assertRefusal(
      await owner.request('patch', `/guarantors/${guarantors[0].id}`, { cnic: customer.cnic }),
      422,
      'guarantor_is_buyer',
      'cnic',
    );
  });
});
