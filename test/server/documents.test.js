import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertRefusal } from '../support/assertRefusal.js';
import { inspectPdf } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { uploadPhoto } from '../support/uploads.js';

let server;
let shop;

before(async () => {
  server = await startTestServer({ config: { chromiumPath: process.env.CHROMIUM_PATH } });
  shop = await createShop(server);
  await shop.owner.patch('/business', { logoUrl: await uploadPhoto(shop.owner) });
});
after(() => server.stop());

const downloadPdf = async ({ pdfUrl }) => inspectPdf(await shop.owner.get(pdfUrl));
const readStatement = (plan) => shop.owner.get(`/customers/${plan.customerId}/statement`);

describe('agreement PDF', () => {
  test('fits 24 months, two guarantors and the logo on one A4 page', async () => {
    const guarantorIds = [(await shop.addGuarantor()).id, (await shop.addGuarantor()).id];
    const { agreement } = await shop.addPlan({ months: 24, guarantorIds });
    const { pageCount, pageSizePoints, hasImage } = await downloadPdf(agreement);
    assert.deepEqual([pageCount, pageSizePoints, hasImage], [1, [595, 842], true]);
  });

  test('takes two pages for 60 months', async () => {
    const { agreement } = await shop.addPlan({ months: 60 });
    assert.equal((await downloadPdf(agreement)).pageCount, 2);
  });

  test('sets an Urdu name in Nastaliq and uses only the bundled fonts', async () => {
    const customer = await shop.addCustomer({ name: 'محمد عمران یوسف' });
    const { agreement } = await shop.addPlan({ customerId: customer.id });
    assert.deepEqual((await downloadPdf(agreement)).fontNames, [
      'Inter-Bold',
      'Inter-Regular',
      'Inter-SemiBold',
      'NotoNastaliqUrdu-Regular',
    ]);
  });
});

describe('statement', () => {
  test("ends at the customer's balance after a deleted payment, a write-off and a cancellation", async () => {
    const plan = await shop.addPlan();
    const { customerId } = plan;
    await shop.addPayment(plan, 15_000);
    const incorrectPayment = await shop.addPayment(plan, 9_000);
    await shop.owner.delete(`/payments/${incorrectPayment.id}`, { reason: 'Entered twice' });
    const writtenOffPlan = await shop.addPlan({ customerId });
    await shop.owner.post(`/plans/${writtenOffPlan.id}/close`, {
      kind: 'written_off',
      reason: 'Moved',
    });
    const cancelledPlan = await shop.addPlan({ customerId });
    await shop.owner.post(`/plans/${cancelledPlan.id}/cancel`, {
      reason: 'Returned',
      refund: 4_000,
    });

    const { entries, purchased, paid, waived } = await readStatement(plan);

    assert.equal(entries.at(-1).balance, 45_000);
    assert.deepEqual([purchased, paid, waived], [210_000, 41_000, 124_000]);
  });

  test('downloads as a PDF', async () => {
    const statement = await readStatement(await shop.addPlan());
    assert.equal((await downloadPdf(statement)).title, 'Statement of Imran Yousaf');
  });
});

describe('clearance letter', () => {
  test('downloads as a PDF once the plan is paid off', async () => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 60_000);
    const letter = await shop.owner.get(`/plans/${plan.id}/clearance-letter`);
    assert.equal((await downloadPdf(letter)).title, 'Clearance Letter');
  });

  test('is refused while a rupee is owed', async () => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 59_999);
    const response = await shop.owner.request('get', `/plans/${plan.id}/clearance-letter/pdf`);
    assertRefusal(response, 422, 'plan_not_completed');
  });
});
