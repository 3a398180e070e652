import { gzipSync } from 'node:zlib';
import sumBy from 'lodash/sumBy.js';
import { expectAccessible, getButton, getField, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const MAX_FIRST_SCREEN_SCRIPT_BYTES = 500_000;

test('the first screen needs under 500 kB of gzipped JavaScript', async ({ page }) => {
  // This journey alone accepts compressed responses, as a user's browser does.
  await page.context().setExtraHTTPHeaders({});
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();

  const byteCount = sumBy(await Promise.all(scripts), (script) => gzipSync(script).length);
  expect(byteCount).toBeLessThan(MAX_FIRST_SCREEN_SCRIPT_BYTES);
});

test('signing in returns to the requested URL, with Home beneath it', async ({ page, shop }) => {
  const plan = await shop.addPlan();
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);
  await expect(page).toHaveURL(`/payments/new?planId=${plan.id}`);
  await expect(getField(page, 'Amount')).toHaveValue('10,000');

  await getButton(page, 'Back').click();
  await expect(page).toHaveTitle('Home · Qistwar');
});

test(
  "the rail and the browser's Back work from a pushed screen",
  { tag: '@desktop' },
  async ({ page, shop }) => {
    await signIn(page, shop.owner);
    await getButton(page, /^Active plans/).click();
    await expect(page).toHaveURL('/plans?status=active');
    await page.goBack();
    await expect(page).toHaveTitle('Home · Qistwar');

    await getButton(page, /^Active plans/).click();
    await openTab(page, 'Customers');
    await expect(page).toHaveURL('/customers');
    await page.goBack();
    await expect(page).toHaveTitle('Home · Qistwar');
  },
);

test('a URL that the role may not open shows "Page not found"', async ({ page, shop }) => {
  await signIn(page, await shop.addMember('recovery'), '/settings/team');
  await expect(page).toHaveTitle('Page not found · Qistwar');
  await getButton(page, 'Go to Home').click();
  await expect(page).toHaveURL('/');
});

test('a due installment is taken in three taps from Home', async ({ page, server, shop }) => {
  await shop.addPlan({ firstDueDate: server.clock.getToday() });
  await signIn(page, shop.owner);
  const dueCard = page.getByRole('group', { name: 'Imran Yousaf' });
  await expect(dueCard).toBeVisible();
  await expectAccessible(page);

  await getButton(dueCard, 'Record payment').click();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Collected today Rs 10,000/)).toBeVisible();
  await expect(dueCard).toBeHidden();
});

test('the Tab key passes over the controls of a hidden tab', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getButton(page, /^Active plans/)).toBeVisible();

  // Settings lies between Home and the tab bar in the document.
  await page.keyboard.press('Shift+Tab');

  await expect(getButton(page, /^Active plans/)).toBeFocused();
});

test("each entry of the browser's history has its own screen's title", async ({ page, shop }) => {
  const session = await page.context().newCDPSession(page);
  async function listLastTitles() {
    const { entries } = await session.send('Page.getNavigationHistory');
    return entries.slice(-2).map(({ title }) => title);
  }
  await signIn(page, shop.owner);
  await expect(page).toHaveTitle('Home · Qistwar');

  await openTab(page, 'Settings');

  await expect.poll(listLastTitles).toEqual(['Home · Qistwar', 'Settings · Qistwar']);
});

test('a tab keeps its scroll offset while another is shown', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/settings');
  const button = getButton(page, 'Sign out');
  await button.scrollIntoViewIfNeeded();
  const buttonBounds = await button.boundingBox();

  await openTab(page, 'Home');
  await expect(button).toBeHidden();
  await openTab(page, 'Settings');

  await expect.poll(() => button.boundingBox()).toEqual(buttonBounds);
});

test('the Tab key reaches every member on the day sheet, in order', async ({ page, shop }) => {
  const plan = await shop.addPlan();
  const names = [...'ABCDEFGHIJ'].map((letter) => `Salesman ${letter}`);
  for (const name of names) {
    await shop.addPayment(plan, 100, {}, await shop.addMember('staff', name));
  }
  await signIn(page, shop.owner, '/day-sheet');
  await expect(getButton(page, /Salesman B/)).toBeAttached();
  await getButton(page, 'Previous day').focus();

  for (const name of names) {
    await page.keyboard.press('Tab');
    await expect(getButton(page, new RegExp(name))).toBeFocused();
  }
});
