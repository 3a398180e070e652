import { MINUTE_MS } from '../../server/durations.js';
import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { expectPlanBalance, getInstallmentRows } from './support/planActions.js';

test('Acceptance check 3: Partial payment', { tag: '@responsive' }, async ({ page, shop }) => {
  const plan = await shop.addPlan();
  await signIn(page, shop.owner, `/plans/${plan.id}`);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('15000');
  await expect(page.getByRole('group', { name: 'Allocation' })).toContainText('Rs 45,000');
  await expectAccessible(page);
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Done').click();

  await expectPlanBalance(page, 'Rs 45,000');
  await expect(getInstallmentRows(page).nth(0)).toHaveText(/Paid$/);
  await expect(getInstallmentRows(page).nth(1)).toHaveText(/Rs\s5,000 paidPartial$/);
  await expectAccessible(page);
});

test('Acceptance check 4: Overpayment', { tag: '@responsive' }, async ({ page, shop }) => {
  const plan = await shop.addPlan();
  await shop.addPayment(plan, 15_000);
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);
  const amountField = getField(page, 'Amount');
  await amountField.fill('50000');
  await getButton(page, 'Save payment').click();

  await expect(amountField).toBeFocused();
  await expect(amountField).toHaveAccessibleDescription('Rs 50,000 exceeds balance of Rs 45,000.');
  expect((await shop.owner.get(`/plans/${plan.id}`)).balance).toBe(45_000);
});

test('a payment is taken from the keyboard alone', { tag: '@desktop' }, async ({ page, shop }) => {
  await shop.addCustomer({ name: 'Adnan Sheikh' });
  const plan = await shop.addPlan({ khataNumber: 'K-42' });
  await shop.addPlan({ customerId: plan.customerId, firstDueDate: '2027-03-15' });
  await signIn(page, shop.owner, '/payments/new');

  await expect(getField(page, 'Search customers')).toBeFocused();
  await page.keyboard.type('k42');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Which plan is it for?')).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Amount')).toBeFocused();
  await expect(getField(page, 'Amount')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('7500');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Payment saved' })).toBeVisible();
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Send receipt on WhatsApp')).toBeFocused();
  expect((await shop.owner.get(`/plans/${plan.id}`)).balance).toBe(52_500);
});

test('digits typed straight after the focus replace the amount', async ({ page, shop }) => {
  const plan = await shop.addPlan();
  await page.clock.install();
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);
  await expect(getField(page, 'Amount')).toHaveValue('10,000');
  // A busy browser handles keys before timers.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);

  await getField(page, 'Amount').focus();
  await page.keyboard.type('7');
  await page.clock.runFor(10);
  await page.keyboard.type('500');

  await expect(getField(page, 'Amount')).toHaveValue('7,500');
});

test('digits typed after a click replace the amount', async ({ page, shop }) => {
  const plan = await shop.addPlan();
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);

  await getField(page, 'Amount').click();
  await page.keyboard.type('7500');

  await expect(getField(page, 'Amount')).toHaveValue('7,500');
});

test('a form left open past midnight saves the typed amount on the new day', async ({
  page,
  shop,
  server,
}) => {
  server.clock.setTime('2027-01-15T23:58:00+05:00');
  await page.clock.setSystemTime(server.clock.now());
  const plan = await shop.addPlan();
  await signIn(page, shop.owner, `/payments/new?planId=${plan.id}`);
  await getField(page, 'Amount').fill('4000');
  await expect(getField(page, 'Date')).toHaveValue('15/01/2027');

  server.clock.setTime('2027-01-16T00:01:00+05:00');
  await page.clock.fastForward('03:00');
  await expect(getField(page, 'Date')).toHaveValue('16/01/2027');
  await getButton(page, 'Save payment').click();

  await expect
    .poll(async () => (await shop.owner.get(`/plans/${plan.id}`)).payments)
    .toMatchObject([{ amount: 4_000, date: '2027-01-16' }]);
});
