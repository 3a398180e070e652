import {
  expectAccessible,
  getButton,
  getField,
  openTab,
  signIn,
  submitSignIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance check 1: New business', { tag: '@responsive' }, async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill('Haji Rafiq');
  await getField(page, 'Email').fill('rafiq@example.test');
  await getField(page, 'Password').fill('a long password');
  await expectAccessible(page);
  await getButton(page, 'Create account').click();

  await getField(page, 'Business name').fill('Rafiq Mobiles');
  await getField(page, 'City').fill('Multan');
  await getField(page, 'Business phone').fill('0300 1234567');
  await expectAccessible(page);
  await getButton(page, 'Create business').click();

  await expect(page.getByRole('heading', { name: 'Rafiq Mobiles' })).toBeVisible();
  await expect(getButton(page, /^Due today Rs 0 0 installments/)).toBeVisible();
  await expect(getButton(page, /^Overdue Rs 0 /)).toBeVisible();
  await expect(getButton(page, /^Collected today Rs 0 /)).toBeVisible();
  await expect(getButton(page, /^Active plans 0 /)).toBeVisible();
  await expect(getButton(page, 'Add your first customer')).toBeInViewport();
  await expectAccessible(page);
});

test('signing in after the session has ended returns to the open URL', async ({ page, shop }) => {
  await signIn(page, shop.owner);
  await openTab(page, 'Recovery');
  await openTab(page, 'Overdue');
  await expect(page).toHaveURL('/recovery?tab=overdue');

  await shop.owner.delete('/me/devices');
  // The change ends the page's long poll, and its next request is refused.
  await shop.addCustomer();
  await submitSignIn(page, shop.owner);

  await expect(page.getByRole('heading', { name: 'Nothing is overdue' })).toBeVisible();
  await expect(page).toHaveURL('/recovery?tab=overdue');
});

test('a forgotten password is reset with the e-mailed code', async ({ page, server, shop }) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getField(page, 'Email').fill(shop.owner.email);
  await getButton(page, 'Send code').click();

  await expect.poll(() => server.sentMail).toHaveLength(1);
  const [, code] = /reset code: (\w{8})/.exec(server.sentMail[0].text);
  await getField(page, 'Reset code').fill(code.toLowerCase());
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Set new password').click();
  await expect(page).toHaveTitle('Home · Qistwar');

  await signIn(page, { email: shop.owner.email, password: 'a new password' });
  await expect(page).toHaveTitle('Home · Qistwar');
});
