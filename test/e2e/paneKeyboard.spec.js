import times from 'lodash/times.js';
import { addAccount } from '../support/recoveryInputs.js';
import { expectAccessible, getButton, getField, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const DESKTOP = { tag: '@desktop' };
const DUE_DATE = '2027-01-20';

const getRow = (page, index) => page.getByRole('listitem').nth(index).getByRole('button').first();
const getSelectedRow = (page) => page.getByRole('list').locator('[aria-current="true"]');

test.beforeEach(({ shop }) =>
  Promise.all(
    times(12, (index) => addAccount(shop, DUE_DATE, { name: `Customer ${100 + index}` })),
  ),
);

for (const { path, firstControl } of [
  { path: '/customers', firstControl: 'Edit profile' },
  { path: '/plans', firstControl: 'Edit plan' },
]) {
  test(
    `${path}: Enter on a row focuses its pane, and Escape returns`,
    DESKTOP,
    async ({ page, shop }) => {
      await signIn(page, shop.owner, path);

      await getRow(page, 2).press('Enter');
      await expect(getButton(page, firstControl)).toBeVisible();
      await page.keyboard.press('Tab');
      await expect(getButton(page, firstControl)).toBeFocused();
      await expectAccessible(page);

      await page.keyboard.press('Escape');
      await expect(getRow(page, 2)).toBeFocused();
    },
  );

  test(`${path}: a clicked row keeps the focus`, DESKTOP, async ({ page, shop }) => {
    await signIn(page, shop.owner, path);

    await getRow(page, 2).click();

    await expect(getButton(page, firstControl)).toBeVisible();
    await expect(getSelectedRow(page)).toBeFocused();
  });
}

test('Escape returns to the search field that opened the pane', DESKTOP, async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers');
  await getField(page, 'Search customers').press('Enter');
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(getField(page, 'Search customers')).not.toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getField(page, 'Search customers')).toBeFocused();
});

test("Escape in a pane's dialog leaves the focus in the pane", DESKTOP, async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers');
  await getRow(page, 2).press('Enter');
  await getButton(page, 'WhatsApp').press('Enter');

  await getButton(page, 'Done').press('Escape');

  await expect(getButton(page, 'WhatsApp')).toBeFocused();
});

test('Enter on a day focuses its list, and Escape returns', DESKTOP, async ({ page, shop }) => {
  const day = page.getByRole('button', { name: '20/01/2027, 12 due' });
  await signIn(page, shop.owner, '/recovery');

  await day.press('Enter');
  await expect(getRow(page, 0)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Remind all' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(day).toBeFocused();
});

test(
  "Escape and Tab skip from an agent's round to its pane",
  DESKTOP,
  async ({ page, shop, server }) => {
    const agent = await shop.addMember('recovery');
    server.clock.setDay(DUE_DATE);
    await page.clock.setSystemTime(server.clock.now());
    await signIn(page, agent);

    await getRow(page, 0).press('Escape');
    await page.keyboard.press('Tab');

    await expect(page.getByRole('button', { name: 'Cash in hand' })).toBeFocused();
  },
);

test('Escape and Tab skip from a list to the tab bar', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/customers');

  await getRow(page, 0).press('Escape');
  await page.keyboard.press('Tab');

  await expect(page.locator(':focus')).toHaveRole('tab');
  await expect(getRow(page, 0)).toBeInViewport();
});

// The form is prefilled, so from that button two stray presses of Enter would save another payment.
test(
  'Record payment does not regain the focus after a payment',
  DESKTOP,
  async ({ page, shop }) => {
    const plan = await shop.addPlan();
    await signIn(page, shop.owner, `/plans/${plan.id}`);
    await getButton(page, 'Record payment').press('Enter');
    await getField(page, 'Amount').press('Enter');

    await getButton(page, 'Done').press('Enter');

    await expect(page).toHaveTitle('Plan · Qistwar');
    await expect(getButton(page, 'Record payment')).not.toBeFocused();
  },
);

test(
  'a search after a visit to another tab opens its top match',
  DESKTOP,
  async ({ page, shop }) => {
    const heading = page.getByRole('heading', { name: /Customer \d/ });
    await signIn(page, shop.owner, '/customers');
    await getRow(page, 2).click();
    await expect(heading).toHaveText('Customer 102');
    await openTab(page, 'Home');
    await expect(heading).toBeHidden();
    await openTab(page, 'Customers');

    await getField(page, 'Search customers').fill('Customer 10');
    await page.keyboard.press('Enter');

    await expect(heading).toHaveText('Customer 100');
  },
);
