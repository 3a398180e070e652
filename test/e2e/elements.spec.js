// The portal's own View, Text and Touchable, which jest's Android preset does not load.
import { getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const LONG_NAME = 'Abdul Rehman Muhammad Shahzad Ali Khan Yousafzai Chaudhry Jr';

/** Runs inside the page. */
function countShownLines(element) {
  return element.clientHeight / parseFloat(globalThis.getComputedStyle(element).lineHeight);
}

test('a long name is cut after two lines in a list', async ({ page, shop }) => {
  await shop.addCustomer({ name: LONG_NAME });

  await signIn(page, shop.owner, '/customers');

  expect(await page.getByText(LONG_NAME).evaluate(countShownLines)).toBe(2);
});

test('a long name is cut after one line in a header', async ({ page, shop }) => {
  const customer = await shop.addCustomer({ name: LONG_NAME });
  const plan = await shop.addPlan({ customerId: customer.id });

  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);

  expect(await page.getByText(LONG_NAME).evaluate(countShownLines)).toBe(1);
});

test('Space selects the focused option', async ({ page, shop }) => {
  await shop.addCustomer();
  await signIn(page, shop.owner, '/customers');
  const option = page.getByRole('radio', { name: 'Low risk' });

  await option.press('Space');

  await expect(option).toBeChecked();
});

test('a held Enter does not close the sheet that it opened', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/settings/team');
  await getButton(page, 'Invite a member').focus();
  await page.keyboard.down('Enter');
  await expect(getButton(page, 'Close')).toBeFocused();

  await page.keyboard.down('Enter');

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('the sign-in fields are in a form element, for password managers', async ({ page }) => {
  await page.goto('/');

  await expect(getField(page.locator('form'), 'Email')).toBeVisible();
  await expect(getField(page.locator('form'), 'Password')).toBeVisible();
  await expect(getButton(page.locator('form'), 'Sign in')).toBeVisible();
});
