import {
  buildLargeRegisterCsv,
  buildRegisterCsv,
  buildRegisterForm,
} from '../support/registers.js';
import { createImage } from '../support/uploads.js';
import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { fillProfile, PROFILE } from './support/profiles.js';

const MAX_MOUNTED_ROW_COUNT = 60;

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function createPhotoFile(width, height) {
  const buffer = await createImage(width, height).jpeg().toBuffer();
  return { name: 'cnic.jpg', mimeType: 'image/jpeg', buffer };
}

test('a new customer is saved with a shrunk CNIC photo', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers');
  await getButton(page, 'Add your first customer').click();
  await fillProfile(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Gallery: Front of the card').click();
  await (await fileChooser).setFiles(await createPhotoFile(2000, 1250));
  await expect(getButton(page, 'View Front of the card')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save customer').click();

  await expect(getHeading(page, PROFILE['Full name'])).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'View CNIC front').click();
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('each refusal shows at its field and nothing typed is lost', async ({ page, shop }) => {
  const existing = await shop.addCustomer();
  await signIn(page, shop.owner, '/customers/form');
  await fillProfile(page, { CNIC: '35202', Mobile: '04235761234', 'Monthly income': '150.50' });
  await getButton(page, 'Save customer').click();
  await expect(getField(page, 'CNIC')).toBeFocused();
  await expect(getField(page, 'CNIC')).toHaveAccessibleDescription(/13 digits/);
  await expect(getField(page, 'Mobile')).toHaveAccessibleDescription(/mobile number/);
  await expect(getField(page, 'Monthly income')).toHaveAccessibleDescription(/whole rupees/);

  await fillProfile(page, { CNIC: existing.cnic, 'Monthly income': 'Rs. 15,000/-' });
  await getButton(page, 'Save customer').click();
  await expect(getField(page, 'CNIC')).toHaveAccessibleDescription(/already exists/);
  await expect(page.getByText(`This number belongs to ${existing.name}.`)).toBeVisible();
  await expect(getField(page, 'Address')).toHaveValue(PROFILE.Address);
  await expect(getField(page, 'Monthly income')).toHaveValue('15,000');
  expect((await shop.owner.get('/customers')).items).toHaveLength(1);
});

test('the caret stays in position while an amount is regrouped', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers/form');
  await getField(page, 'Monthly income').fill('1000');
  await page.keyboard.press('Home');
  await page.keyboard.type('987');
  await expect(getField(page, 'Monthly income')).toHaveValue('9,871,000');
});

test("the browser's Back button asks before it discards a form", async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Full name').fill('Bilal');
  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Full name')).toHaveValue('Bilal');

  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'No customers yet')).toBeVisible();
});

test(
  'the keyboard alone finds a customer, starts a payment and sends a reminder',
  { tag: '@desktop' },
  async ({ page, shop }) => {
    await shop.addCustomer({ name: 'Adnan Sheikh' });
    const customer = await shop.addCustomer({ name: 'Zeeshan Haider' });
    await shop.addPlan({ customerId: customer.id, khataNumber: 'K-77' });
    await signIn(page, shop.owner, '/customers');
    await expect(page.getByRole('button', { name: /Adnan Sheikh/ })).toBeVisible();
    await page.keyboard.press('ArrowDown');
    await expect(getHeading(page, 'Adnan Sheikh')).toBeVisible();

    await page.keyboard.type('k77\n');
    await expect(getHeading(page, 'Zeeshan Haider')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Amount')).toHaveValue('10,000');

    await test.step('Ctrl+K returns to the search, from which Tab reaches a reminder', async () => {
      await page.keyboard.press('Control+k');
      await expect(getField(page, 'Search customers')).toBeFocused();
      for (const key of ['Enter', 'Tab', 'Tab', 'Tab', 'Tab', 'Tab', 'Enter']) {
        await page.keyboard.press(key);
      }
      await expect(page.getByRole('dialog')).toContainText('Assalam o Alaikum Zeeshan Haider');
    });

    await test.step("Ctrl+K also leaves the customer's pane", async () => {
      await getButton(page, 'Done').press('Enter');
      await expect(getButton(page, 'WhatsApp')).toBeFocused();
      await page.keyboard.press('Control+k');
      await expect(getField(page, 'Search customers')).toBeFocused();
    });
  },
);

test('a long list mounts only the rows near the viewport', async ({ page, shop }) => {
  await shop.owner.post('/imports', buildRegisterForm(buildLargeRegisterCsv(300)));
  await shop.addCustomer({ name: 'Zeeshan Haider', cnic: PROFILE.CNIC });
  await signIn(page, shop.owner, '/customers');
  await expect(page.getByText('301 total')).toBeVisible();
  const rows = page.getByRole('button', { name: /risk/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Zeeshan Haider')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a list shows its spinner only while the next page loads', async ({ page, shop }) => {
  await shop.owner.post('/imports', buildRegisterForm(buildLargeRegisterCsv(60)));
  // The request for the second page gets no response.
  await page.route(/\/api\/customers\?.*cursor=/, () => {});
  await signIn(page, shop.owner, '/customers');
  const spinner = page.getByRole('progressbar', { name: 'Loading more' });
  await page.getByRole('button', { name: /risk/ }).first().hover();
  await expect(spinner).toBeHidden();

  await page.mouse.wheel(0, 20_000);

  await expect(spinner).toBeVisible();
});

test('the list is hidden beneath a customer and keeps its scroll offset', async ({
  page,
  shop,
}) => {
  await shop.owner.post('/imports', buildRegisterForm(buildLargeRegisterCsv(20)));
  await signIn(page, shop.owner, '/customers');
  const row = page.getByRole('button', { name: /risk/ }).nth(3);
  await row.scrollIntoViewIfNeeded();
  const rowBounds = await row.boundingBox();

  await row.click();
  await expect(page.getByText('20 total')).toBeHidden();
  await getButton(page, 'Back').click();

  await expect.poll(() => row.boundingBox()).toEqual(rowBounds);
});

test('an imported profile can be completed one field at a time', async ({ page, shop }) => {
  await shop.owner.post('/imports', buildRegisterForm(buildRegisterCsv({})));
  await signIn(page, shop.owner, '/customers');
  await page.getByRole('button', { name: /Incomplete profile/ }).click();
  await getButton(page, 'Complete profile').click();
  await getField(page, 'CNIC').fill(PROFILE.CNIC);
  await getButton(page, 'Save customer').click();
  await expect(page.getByText("Missing: father's name, address.")).toBeVisible();
});
