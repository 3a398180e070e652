import { readFile } from 'node:fs/promises';
import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/offline.js';
import {
  doubleTap,
  enterStandardSale,
  expectPlanBalance,
  fillFields,
  getInstallmentRows,
} from './support/planActions.js';

async function enterGuarantor(page, shop) {
  await shop.addCustomer();
  await shop.addGuarantor();
  await signIn(page, shop.owner, '/plans/new');
  await getButton(page, /Imran Yousaf/).click();
  await enterStandardSale(page);
  await getButton(page, /Tariq Mehmood/).click();
}

async function openReview(page, shop) {
  await enterGuarantor(page, shop);
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Confirm sale')).toBeVisible();
}

test('Acceptance check 2: Plan schedule', { tag: '@responsive' }, async ({ page, shop }) => {
  await openReview(page, shop);
  await expect(page.getByText('Total Rs 70,000')).toBeVisible();
  await expect(getInstallmentRows(page)).toHaveText(Array(6).fill(/Rs 10,000/));
  await expectAccessible(page);
  await getButton(page, 'Confirm sale').click();

  const agreement = page.frameLocator('iframe[title="Agreement AG-2027-0001"]');
  await expect(agreement.locator('body')).toContainText('Rs 70,000');
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download').click();
  const pdfPath = await (await downloadEvent).path();
  expect(await readFile(pdfPath, 'latin1')).toMatch(/^%PDF-/);
});

test('Acceptance check 6: Blacklist block', async ({ page, shop }) => {
  const customer = await shop.addCustomer();
  await shop.owner.post('/blacklist', { customerId: customer.id, reason: 'Sold the phone on' });
  await signIn(page, shop.owner);
  await getButton(page, 'New sale').click();
  await getButton(page, /Imran Yousaf/).click();

  await expect(page.getByRole('alert')).toContainText('Reason: Sold the phone on');
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('Acceptance check 7: Guarantor reuse', { tag: '@responsive' }, async ({ page, shop }) => {
  const firstPlan = await shop.addPlan();
  const secondCustomer = await shop.addCustomer({ name: 'Sana Butt' });
  await signIn(page, shop.owner, '/plans/new');
  await getButton(page, /Sana Butt/).click();
  await enterStandardSale(page);
  await getButton(page, /Tariq Mehmood/).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Confirm sale').click();
  await expect(page).toHaveTitle(/^Agreement/);

  for (const customerId of [firstPlan.customerId, secondCustomer.id]) {
    await signIn(page, shop.owner, `/customers/${customerId}`);
    await expect(getButton(page, /^Tariq Mehmood/)).toBeVisible();
  }
  expect((await shop.owner.get('/guarantors')).items).toHaveLength(1);
});

test('a double tap on the last Next does not confirm the sale', async ({ page, shop }) => {
  await enterGuarantor(page, shop);
  await doubleTap(page, getButton(page, 'Next'), getButton(page, 'Confirm sale'));
  await getButton(page, 'Change customer').click();

  await expect(getButton(page, 'Choose another customer')).toBeVisible();
  expect((await shop.owner.get('/plans')).items).toEqual([]);
});

test('a sale waits for the connection and is then confirmed', async ({ page, context, shop }) => {
  await openReview(page, shop);
  await goOffline(page);
  await expect(page.getByText(/^A sale needs a connection/)).toBeVisible();
  await expect(getButton(page, 'Confirm sale')).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, 'Confirm sale').click();
  await expect(page).toHaveTitle(/^Agreement/);
});

test.describe('after a lost reply', () => {
  test.beforeEach(async ({ page, shop }) => {
    await openReview(page, shop);
    const loseReply = (route) => route.fetch().then(() => route.abort('internetdisconnected'));
    await page.route('**/api/plans', loseReply, { times: 1 });
    await getButton(page, 'Confirm sale').click();
    await expect(page.getByText(/^A sale needs a connection/)).toBeVisible();
    await getButton(page, 'Change customer').click();
    await getButton(page, 'Choose another customer').click();
  });

  async function confirmFromProductStep(page) {
    for (const stepNumber of [3, 4, 5]) {
      await getButton(page, 'Next').click();
      await expect(page.getByText(`Step ${stepNumber} of 5`)).toBeVisible();
    }
    await getButton(page, 'Confirm sale').click();
  }

  test('a change is applied to the one saved sale', async ({ page, shop }) => {
    await getButton(page, /Imran Yousaf/).click();
    await getField(page, 'Product name').fill('Galaxy A16');
    await confirmFromProductStep(page);
    await getButton(page, 'Apply my changes').click();

    await expect(page).toHaveTitle(/^Agreement/);
    expect((await shop.owner.get('/plans')).items).toMatchObject([{ productName: 'Galaxy A16' }]);
  });

  test('choosing another customer tells of the first sale', async ({ page, shop }) => {
    await shop.addCustomer({ name: 'Sana Butt' });
    await getButton(page, /Sana Butt/).click();
    await confirmFromProductStep(page);

    await expect(page.getByText(/^Your first try went through/)).toBeVisible();
    expect((await shop.owner.get('/plans')).items).toHaveLength(1);
  });
});

test('a new shop signs up, makes its first sale and takes a payment', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await fillFields(page, {
    'Your name': 'Haji Rafiq',
    Email: 'rafiq@example.test',
    Password: 'a long password',
  });
  await getButton(page, 'Create account').click();
  await fillFields(page, {
    'Business name': 'Rafiq Mobiles',
    City: 'Multan',
    'Business phone': '03001234567',
  });
  await getButton(page, 'Create business').click();

  await getButton(page, 'Add your first customer').click();
  await fillFields(page, {
    'Full name': 'Imran Yousaf',
    "Father's name": 'Yousaf Ali',
    CNIC: '3520212345671',
    Mobile: '03007654321',
    Address: 'Gulgasht Colony',
  });
  await getButton(page, 'Save customer').click();

  await getButton(page, 'New sale').click();
  await getButton(page, 'Next').click();
  await enterStandardSale(page);
  await getButton(page, 'New guarantor').click();
  await fillFields(dialog, {
    'Full name': 'Tariq Mehmood',
    "Father's name": 'Mehmood Ahmed',
    CNIC: '3520276543211',
    Relation: 'Brother',
    Mobile: '03211234567',
    Address: 'Shah Rukn-e-Alam',
  });
  await getButton(dialog, 'Save guarantor').click();
  await expect(getField(page, 'Relation to the customer')).toHaveValue('Brother');
  await getButton(page, 'Next').click();
  await getButton(page, 'Confirm sale').click();
  await expect(page).toHaveTitle(/^Agreement/);

  await page.goBack();
  await getButton(page, /^Galaxy A15/).click();
  await expectPlanBalance(page, 'Rs 60,000');
  await getButton(page, 'Record payment').click();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Done').click();
  await expectPlanBalance(page, 'Rs 50,000');
});
