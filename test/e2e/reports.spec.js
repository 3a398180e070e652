import { readFile } from 'node:fs/promises';
import { extractZip, parseCsv } from '../support/downloads.js';
import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await downloadEvent).path());
}

test(
  'The owner reads a report, opens its payments and downloads it',
  { tag: '@responsive' },
  async ({ page, shop }) => {
    const customer = await shop.addCustomer({ name: 'سعدیہ بی بی' });
    const plan = await shop.addPlan({ customerId: customer.id, firstDueDate: '2026-12-10' });
    await shop.addPayment(plan, 9000, { date: '2026-12-10' });
    await shop.addPayment(plan, 6000);
    const collectedCard = page.getByRole('button', { name: /^Collected Rs/ });

    await test.step('this month is shown first', async () => {
      await signIn(page, shop.owner, '/reports');
      await expect(collectedCard).toContainText('Rs 6,000');
      await expectAccessible(page);
    });

    await test.step('a reversed range is refused at its field', async () => {
      await getButton(page, 'Choose dates').click();
      await getField(page, 'From').fill('20/01/2027');
      await getButton(page, 'Show these dates').click();
      await expect(page.getByText('The end date cannot be before the start date.')).toBeVisible();
    });

    await test.step('a chosen range changes the figures', async () => {
      await getField(page, 'From').fill('01/12/2026');
      await getButton(page, 'Show these dates').click();
      await expect(page.getByRole('button', { name: /^Markup earned/ })).toContainText('Rs 2,500');
      await page.getByRole('tab', { name: 'Weekly' }).click();
      await expect(getButton(page, '07/12/2026 to 13/12/2026: Rs 9,000')).toBeVisible();
    });

    await test.step('a figure opens its payments', async () => {
      await collectedCard.click();
      await expect(page.getByRole('heading', { name: 'Rs 15,000' })).toBeVisible();
      await expectAccessible(page);
      await page.goBack();
    });

    await test.step('a table downloads as CSV', async () => {
      await getButton(page, 'Export CSV').click();
      expect(parseCsv(await downloadFile(page, 'Download collections by day'))).toEqual([
        { Date: '2026-12-10', Payments: '1', Amount: '9000' },
        { Date: '2027-01-15', Payments: '1', Amount: '6000' },
      ]);
    });

    await test.step('everything downloads as one archive', async () => {
      await getButton(page, 'Export lists and photos').click();
      const archive = await extractZip(await downloadFile(page, 'Download everything'));
      expect(parseCsv(archive['customers.csv'])).toMatchObject([
        { Name: 'سعدیہ بی بی', Balance: '45000' },
      ]);
    });
  },
);
