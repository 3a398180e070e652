import { DEFAULT_PAGE_SIZE } from '@qistwar/core/schemas/list.js';
import times from 'lodash/times.js';
import { addAccount } from '../support/recoveryInputs.js';
import { expectAccessible, getField, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { expectTabOrder } from './support/tabOrder.js';

const RESPONSIVE = { tag: '@responsive' };
const BACKWARD = { isBackward: true };

const buildNames = (prefix, count) => times(count, (index) => `${prefix} ${100 + index}`);
const getSurname = (index) => (index % 2 === 0 ? 'Awan' : 'Butt');
const getRow = (page, name) => page.getByRole('button', { name });

/** Opens a list of `count` customers, focuses its first row, and returns their names in order. */
async function openCustomers({ page, shop }, count) {
  const names = buildNames('Customer', count);
  await Promise.all(
    names.map((name, index) => shop.addCustomer({ name: `${name} ${getSurname(index)}` })),
  );
  await signIn(page, shop.owner, '/customers');
  await getRow(page, names[0]).focus();
  return names;
}

/** Turns the mouse wheel over the focused row until that row is far out of the viewport. */
async function scrollAwayFromFocus(page) {
  await page.locator(':focus').hover();
  await page.mouse.wheel(0, 4000);
  await expect(getRow(page, /Customer 1[23]\d/).nth(3)).toBeInViewport();
}

test('Tab and Shift+Tab visit three pages of customers', RESPONSIVE, async ({ page, shop }) => {
  const names = await openCustomers({ page, shop }, 2 * DEFAULT_PAGE_SIZE + 5);

  await expectTabOrder(page, names.slice(1));
  await expectTabOrder(page, names.toReversed().slice(1), BACKWARD);
});

for (const view of ['Overdue', 'Round']) {
  test(
    `Tab and Shift+Tab visit each control in ${view}`,
    RESPONSIVE,
    async ({ page, shop, server }) => {
      const names = buildNames('Customer', 15);
      // Both views list the oldest arrears first.
      await Promise.all(
        names.map((name, index) => addAccount(shop, `2027-01-${15 + index}`, { name })),
      );
      server.clock.setDay('2027-01-31');
      await page.clock.setSystemTime(server.clock.now());
      await signIn(page, shop.owner, '/recovery');
      await openTab(page, view);
      const controls = page.getByRole('group', { name: names[0] }).getByRole('button');
      await controls.first().focus();
      const controlCount = await controls.count();
      const labels = names.flatMap((name) =>
        times(controlCount, (index) => `${name}, control ${index}`),
      );

      await expectTabOrder(page, labels.slice(1));
      await expectTabOrder(page, labels.toReversed().slice(1), BACKWARD);
    },
  );
}

test('Tab stays on the last row until the next page arrives', async ({ page, shop }) => {
  const heldRoutes = [];
  await page.route(/\/customers\?.*cursor=/, (route) => heldRoutes.push(route));
  const names = await openCustomers({ page, shop }, DEFAULT_PAGE_SIZE + 1);
  await expectTabOrder(page, names.slice(1, -1));

  await page.keyboard.press('Tab');

  await expect(getRow(page, names.at(-2))).toBeFocused();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expectTabOrder(page, names.slice(-1));
});

test('Tab leaves a list that has no more pages', async ({ page, shop }) => {
  const names = await openCustomers({ page, shop }, 15);
  await expectTabOrder(page, names.slice(1));

  await page.keyboard.press('Tab');

  await expect(page.locator(':focus')).toHaveRole('tab');
});

test(
  'Tab continues from a focused row that was scrolled away',
  RESPONSIVE,
  async ({ page, shop }) => {
    const names = await openCustomers({ page, shop }, DEFAULT_PAGE_SIZE);
    await expectTabOrder(page, names.slice(1, 3));

    await scrollAwayFromFocus(page);

    await expectTabOrder(page, names.slice(3, 15));
  },
);

test(
  'Enter opens the focused customer after scrolling away',
  RESPONSIVE,
  async ({ page, shop }) => {
    const names = await openCustomers({ page, shop }, DEFAULT_PAGE_SIZE);
    await expectTabOrder(page, names.slice(1, 3));
    await scrollAwayFromFocus(page);

    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: /Customer \d/ })).toContainText(names[2]);
  },
);

test('Tab enters a scrolled list at its first row', { tag: '@desktop' }, async ({ page, shop }) => {
  const names = await openCustomers({ page, shop }, DEFAULT_PAGE_SIZE);
  await expectTabOrder(page, names.slice(1, 30));

  await page.getByRole('radio', { name: 'Blacklisted' }).focus();

  await expectTabOrder(page, names.slice(0, 3));
});

test('Tab visits the results of a search in order', RESPONSIVE, async ({ page, shop }) => {
  const names = await openCustomers({ page, shop }, DEFAULT_PAGE_SIZE);
  const matchingNames = names.filter((_, index) => getSurname(index) === 'Butt');
  await expectTabOrder(page, names.slice(1, 20));

  await getField(page, 'Search customers').fill('Butt');
  await expect(getRow(page, 'Awan')).toHaveCount(0);

  await getRow(page, matchingNames[0]).focus();
  await expectTabOrder(page, matchingNames.slice(1));
});

test('Tab stops at rows that have no controls', async ({ page, shop }) => {
  const names = buildNames('Guarantor', 30);
  for (const name of names.toReversed()) await shop.addGuarantor({ name });
  await shop.addCustomer({ name: 'Customer 100' });
  await signIn(page, shop.owner, '/settings/activity');
  await getRow(page, 'Customer 100').focus();

  await expectTabOrder(page, names);
  await expectAccessible(page);
});
