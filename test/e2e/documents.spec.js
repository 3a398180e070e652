import { readFile } from 'node:fs/promises';
import { formatReceiptReference } from '@qistwar/core/receipt.js';
import { inspectPdf } from '../support/pdf.js';
import { createImage, uploadPhoto } from '../support/uploads.js';
import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getPreview = (page, title) => page.getByTitle(title, { exact: true }).contentFrame();

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Presses a print button, and resolves with the text that was printed. */
async function capturePrint(page, buttonName) {
  // The browser's dialog cannot be driven, so print() is replaced in the next frame that loads.
  await page.evaluate(() => {
    const replacePrint = ({ target }) => {
      if (!target.contentWindow) return;
      target.contentWindow.print = () => {
        window.printedText = target.contentDocument.body.textContent;
      };
    };
    document.addEventListener('load', replacePrint, true);
  });
  await getButton(page, buttonName).click();
  return (await page.waitForFunction(() => window.printedText)).jsonValue();
}

test('An agreement is previewed, printed, downloaded and marked as signed', async ({
  page,
  shop,
}) => {
  await shop.owner.patch('/business', { logoUrl: await uploadPhoto(shop.owner) });
  const customer = await shop.addCustomer({ name: 'محمد عمران یوسف' });
  const plan = await shop.addPlan({ customerId: customer.id, cashPrice: 12_500_000 });
  await signIn(page, shop.owner, `/plans/${plan.id}/agreement`);

  const preview = getPreview(page, 'Agreement AG-2027-0001');
  await expect(preview.getByText(customer.name).first()).toBeVisible();
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 40);
  await expect(preview.locator('html')).toHaveJSProperty('scrollWidth', 360);
  await expectAccessible(page);

  expect(await capturePrint(page, 'Print')).toContain('Installment Sale Agreement');
  const { fileName, content } = await downloadFile(page, 'Download');
  expect(fileName).toBe('AG-2027-0001.pdf');
  expect(inspectPdf(content).title).toBe('Agreement AG-2027-0001');

  await getButton(page, 'Mark as signed').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Gallery: Signed copy').click(),
  ]);
  await fileChooser.setFiles({
    name: 'signed.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().jpeg().toBuffer(),
  });
  await expect(getButton(page, 'Remove Signed copy')).toBeVisible();
  await getButton(page, 'Save signed copy').click();
  await expect(page.getByText('Signed 15/01/2027')).toBeVisible();
});

test('A receipt given offline has the reference of the payment saved later', async ({
  page,
  context,
  shop,
}) => {
  const plan = await shop.addPlan();
  const bookResponse = page.waitForResponse(/\/sync\/changes/);
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);
  await getField(page, 'Amount').fill('15000');
  await (await bookResponse).finished();
  await context.route('**/api/**', (route) => route.abort());
  await getButton(page, 'Save payment').click();
  await getButton(page, 'View receipt').click();
  await expect(page.getByText('Its receipt number will stay the same')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Print').click();
  const printedText = await capturePrint(page, '58 mm');
  await context.unroute('**/api/**');

  const listPayments = async () => (await shop.owner.get(`/payments?planId=${plan.id}`)).items;
  await expect.poll(listPayments).toHaveLength(1);
  const reference = formatReceiptReference((await listPayments())[0].clientId);
  expect(printedText).toContain(reference);
  expect(printedText).toContain('Rs 45,000');
  expect((await downloadFile(page, 'Picture')).fileName).toBe(`${reference}.png`);
});

test(
  'A paid-off plan gives a clearance letter and a statement',
  { tag: '@desktop' },
  async ({ page, shop }) => {
    const plan = await shop.addPlan();
    await shop.addPayment(plan, 60_000);
    await signIn(page, shop.owner, `/plans/${plan.id}`);

    await page.getByRole('button', { name: /Clearance letter/ }).click();
    await expect(
      getPreview(page, 'Clearance letter').getByText('has cleared all dues'),
    ).toBeVisible();
    await page.goBack();

    await page.getByRole('button', { name: /statement/i }).click();
    await expect(
      getPreview(page, 'Statement').getByRole('row').last().getByRole('cell'),
    ).toHaveText(['Total', '', '70,000', '70,000', '0']);
    expect((await downloadFile(page, 'Download')).fileName).toBe('Statement-Imran-Yousaf.pdf');
  },
);
