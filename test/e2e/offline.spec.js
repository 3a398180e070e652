import { expectAccessible, getButton, getField, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/offline.js';
import { fillProfile } from './support/profiles.js';

const getBanner = (page) => page.getByRole('button', { name: /changes? (pending|not accepted)/ });
const getBalance = (page, amount) => page.getByRole('heading', { name: `Balance ${amount}` });

/** Signs in, and cuts the network once the tab holds the book and every screen. */
async function signInAndGoOffline(page, user, path) {
  // This wait spans the page load and the sign-in, so only the test's own timeout limits it.
  const longPoll = page.waitForRequest(/\/sync\/changes\?.*wait=25/, { timeout: 0 });
  await signIn(page, user, path);
  await longPoll;
  await goOffline(page);
  await expect(getBanner(page)).toContainText('Offline');
}

async function recordPayment(page, amount) {
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill(amount);
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Done').click();
}

async function addCustomer(page, textsByLabel) {
  await getButton(page, 'Add customer').first().click();
  await fillProfile(page, textsByLabel);
  await getButton(page, 'Save customer').click();
}

test('Acceptance check 9: Offline payment', async ({ page, secondPage, shop }) => {
  const plan = await shop.addPlan();
  await signIn(secondPage, shop.owner, `/plans/${plan.id}`);
  await signInAndGoOffline(page, await shop.addMember('recovery'), `/plans/${plan.id}`);

  await recordPayment(page, '15000');

  await expect(getBanner(page)).toContainText('Offline – 1 change pending');
  await expect(getBalance(page, 'Rs 45,000')).toBeVisible();
  await expect(getBalance(secondPage, 'Rs 60,000')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getBanner(page)).toBeHidden();
  await expect(getBalance(page, 'Rs 45,000')).toBeVisible();
  await expect(getBalance(secondPage, 'Rs 45,000')).toBeVisible();
  expect((await shop.owner.get('/payments')).items).toHaveLength(1);
});

test('Acceptance check 11: Web sync', async ({ page, secondPage, shop }) => {
  await signIn(page, await shop.addMember('recovery'), '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await secondPage.setViewportSize({ width: 1440, height: 900 });
  await signIn(secondPage, shop.owner, '/customers');

  await addCustomer(secondPage, { 'Full name': 'Zubair Alam' });

  await expect(page.getByRole('button', { name: /Zubair Alam/ })).toBeVisible();
});

test('A payment refused after the cash was taken is held, and the owner resolves it', async ({
  page,
  secondPage,
  shop,
}) => {
  const plan = await shop.addPlan();
  const agent = await shop.addMember('recovery');
  await signInAndGoOffline(page, agent, `/plans/${plan.id}`);
  await recordPayment(page, '10000');
  await shop.addPayment(plan, 54_000);

  await page.context().setOffline(false);
  await getButton(page, '1 change not accepted').click();
  await expect(page.getByText('Rs 10,000 exceeds balance of Rs 6,000.')).toBeVisible();
  await expectAccessible(page);

  await signIn(secondPage, shop.owner);
  await getButton(secondPage, /^1 payment held for review/).click();
  await getButton(secondPage, 'Resolve').click();
  await getButton(secondPage, 'Apply payment').click();

  await expect(secondPage.getByText('Nothing to review')).toBeVisible();
  const [heldPayment] = (await shop.owner.get('/held-payments')).items;
  expect(heldPayment).toMatchObject({
    appliedAmount: 6000,
    returnedAmount: 4000,
    receivedBy: agent.member.id,
  });
});

test('A customer queued offline outlives signing out and a reload, and is corrected', async ({
  page,
  shop,
}) => {
  const { cnic } = await shop.addCustomer();
  await signInAndGoOffline(page, shop.owner, '/customers');
  await addCustomer(page, { 'Full name': 'Zubair Alam', CNIC: '4210100000001' });
  await expect(getBanner(page)).toContainText('Offline – 1 change pending');
  await shop.addCustomer({ cnic: '4210100000001' });

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cnic);

  await page.context().setOffline(false);
  await signIn(page, shop.owner);
  await getButton(page, '1 change not accepted').click();
  await getButton(page, 'Correct').click();
  await getField(page, 'CNIC').fill('4210100000002');
  await getButton(page, 'Save customer').click();

  await expect
    .poll(async () => (await shop.owner.get('/customers?q=Zubair')).items)
    .toMatchObject([{ cnic: '4210100000002' }]);
  await expect(getBanner(page)).toBeHidden();
});

test('A receipt with an Urdu name is saved as a picture offline', async ({ page, shop }) => {
  const customer = await shop.addCustomer({ name: 'عمران یوسف' });
  await shop.addPlan({ customerId: customer.id, firstDueDate: '2027-01-15' });
  await signInAndGoOffline(page, shop.owner, '/settings');
  await openTab(page, 'Home');
  await getButton(page.getByRole('group', { name: customer.name }), /^Record payment/).click();
  await getButton(page, 'Save payment').click();
  await getButton(page, 'View receipt').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Picture').click();

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test.describe("after a screen's download has failed", () => {
  const failingAssetPattern = /\/OutboxScreen-/;
  test.use({ failingAssetPattern });

  test('the screen is downloaded when the connection returns', async ({ page, shop }) => {
    await page.route(failingAssetPattern, (route) => route.abort(), { times: 1 });
    await signInAndGoOffline(page, shop.owner);
    const secondRequest = page.waitForRequest(failingAssetPattern);
    await page.context().setOffline(false);
    await secondRequest;

    await goOffline(page);
    await getBanner(page).click();

    await expect(page.getByText(/^0 accounts$/)).toBeVisible();
  });
});
