import { DEFAULT_PAGE_SIZE } from '@qistwar/core/schemas/list.js';
import times from 'lodash/times.js';
import { addAccount } from '../support/recoveryInputs.js';
import { getButton, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const NEXT_PAGE_URL = /\/guarantors\?.*cursor=/;

const getRow = (page, name) => page.getByRole('button', { name });

/** Opens a list of `count` guarantors, focuses its first row, and returns their names in order. */
async function openGuarantors({ page, shop }, count) {
  const names = times(count, (index) => `Guarantor ${100 + index}`);
  await Promise.all(names.map((name) => shop.addGuarantor({ name })));
  await signIn(page, shop.owner, '/guarantors');
  await getRow(page, names[0]).focus();
  return names;
}

async function tabThroughRows(page, names) {
  for (const name of names) {
    await page.keyboard.press('Tab');
    await expect(getRow(page, name)).toBeInViewport();
  }
}

test('Retry loads a next page that failed', async ({ page, shop }) => {
  await page.route(NEXT_PAGE_URL, (route) => route.abort());
  const names = await openGuarantors({ page, shop }, DEFAULT_PAGE_SIZE + 1);
  await tabThroughRows(page, names.slice(1, -1));
  await expect(page.getByText('Could not load the rest of this list')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Retry')).toBeFocused();
  await page.unroute(NEXT_PAGE_URL);

  await page.keyboard.press('Enter');

  await expect(getRow(page, names.at(-1))).toBeInViewport();
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('Back shows the row that was opened', async ({ page, shop }) => {
  const names = await openGuarantors({ page, shop }, 30);
  await tabThroughRows(page, names.slice(1, 21));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: names[20] })).toBeVisible();

  await page.goBack();

  await expect(getRow(page, names[20])).toBeInViewport();
});

test(
  "a day's list opens at its top when it is chosen again",
  { tag: '@desktop' },
  async ({ page, shop }) => {
    await Promise.all(times(17, (index) => addAccount(shop, `2027-01-${20 + (index % 2)}`)));
    await signIn(page, shop.owner, '/recovery');
    const rows = page.getByRole('listitem');
    await getButton(page, '20/01/2027, 9 due').click();
    await expect(rows.first()).toHaveAttribute('aria-setsize', '9');
    await getButton(page, '21/01/2027, 8 due').click();
    await expect(rows.first()).toHaveAttribute('aria-setsize', '8');
    await rows.last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('heading', { name: '21/01/2027' })).not.toBeInViewport();

    await getButton(page, '20/01/2027, 9 due').click();

    await expect(page.getByRole('heading', { name: '20/01/2027' })).toBeInViewport();
  },
);

test('Overdue keeps its scroll position during a visit to another tab', async ({
  page,
  shop,
  server,
}) => {
  await Promise.all(times(10, () => addAccount(shop, '2027-01-15')));
  server.clock.setDay('2027-01-16');
  await page.clock.setSystemTime(server.clock.now());
  await signIn(page, shop.owner, '/recovery');
  await openTab(page, 'Overdue');
  const lastRow = page.getByRole('list').locator('[aria-posinset="10"]');
  await expect(async () => {
    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    expect(await lastRow.count()).toBe(1);
  }).toPass();
  await lastRow.scrollIntoViewIfNeeded();
  await openTab(page, 'Home');
  await expect(lastRow).toBeHidden();

  await openTab(page, 'Recovery');

  await expect(lastRow).toBeInViewport();
});
