import { addAccount } from '../support/recoveryInputs.js';
import { expectAccessible, getButton, getField, openTab, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/offline.js';

const getCard = (page, name) => page.getByRole('group', { name, exact: true });

/** Collects the links that the page opens, since Chromium here has no WhatsApp to hand them to. */
async function captureOpenedUrls(page) {
  const urls = [];
  await page.exposeFunction('reportOpenedUrl', (url) => urls.push(url));
  await page.addInitScript(() => {
    globalThis.open = (url) => globalThis.reportOpenedUrl(url);
  });
  return urls;
}

test('Acceptance check 5: Overdue', async ({ page, shop, server }) => {
  const plan = await addAccount(shop, '2027-01-15');
  expect((await shop.owner.get(`/customers/${plan.customerId}`)).riskScore).toBe(50);
  server.clock.setDay('2027-01-16');
  await page.clock.setSystemTime(server.clock.now());

  await signIn(page, shop.owner);
  await openTab(page, 'Recovery');
  await openTab(page, 'Overdue');

  const card = getCard(page, 'Imran Yousaf');
  await expect(card).toContainText('1 day late');
  await expect(card).toContainText('Rs 10,000 overdue of');
  await expect(getButton(card, 'Call Tariq Mehmood')).toBeVisible();
  await expectAccessible(page);
  await card.getByText('Imran Yousaf').click();
  await expect(page.getByText('53 of 100')).toBeVisible();
  await expect.poll(async () => (await shop.owner.get('/customers')).items[0].riskScore).toBe(53);
});

test('Acceptance check 8: WhatsApp reminder', { tag: '@responsive' }, async ({ page, shop }) => {
  await shop.owner.patch('/business', { name: 'Ali & Sons #2' });
  const plan = await addAccount(shop, '2027-01-20', { mobile: '03001234567' });
  const openedUrls = await captureOpenedUrls(page);
  const expectedText = [
    'Assalam o Alaikum Imran Yousaf,',
    'Your installment of Rs 10,000 is due on 20/01/2027. Your remaining balance is Rs 60,000.',
    'Thank you,',
    'Ali & Sons #2',
  ].join('\n');

  await signIn(page, shop.owner, '/recovery');
  await getButton(page, '20/01/2027, 1 due').click();
  await getButton(page, 'WhatsApp Imran Yousaf').click();

  await expect
    .poll(() => openedUrls)
    .toEqual([`whatsapp://send?phone=923001234567&text=${encodeURIComponent(expectedText)}`]);
  await expect(getButton(page, 'SMS')).toBeVisible();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getCard(page, 'Imran Yousaf')).toContainText('Reminded today');
  expect((await shop.owner.get('/reminders')).items).toMatchObject([
    { customerId: plan.customerId, installmentId: plan.installments[0].id, text: expectedText },
  ]);
  await expectAccessible(page);
});

test.describe('with the browser in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the open calendar turns to the new year at midnight in Karachi', async ({
    page,
    shop,
    server,
  }) => {
    server.clock.setTime('2027-12-31T23:55:00+05:00');
    await page.clock.setSystemTime(server.clock.now());
    await addAccount(shop, '2027-12-31');
    await signIn(page, shop.owner, '/recovery');
    await expect(getButton(page, '31/12/2027, today, 1 due, selected')).toBeVisible();

    server.clock.setTime('2028-01-01T00:00:00+05:00');
    await page.clock.fastForward('05:00');

    await expect(getButton(page, '01/01/2028, today, selected')).toBeVisible();
    await getButton(page, 'Previous month').click();
    await expect(getButton(page, '31/12/2027, 1 overdue')).toBeVisible();
  });
});

test('a round is worked offline and its cash balances', async ({
  page,
  secondPage: ownerPage,
  shop,
}) => {
  const agent = await shop.addMember('recovery', 'Waqas Ali');
  for (const name of ['Asif', 'Bilal', 'Kashif']) {
    await addAccount(shop, '2027-01-10', { name, area: 'Ichhra' });
  }
  await addAccount(shop, '2027-01-10', { name: 'Zahid', area: 'Township' });

  await signIn(ownerPage, shop.owner, '/recovery?tab=round');
  await getButton(ownerPage, 'Filter').click();
  await getButton(ownerPage, 'Assign areas').click();
  await getButton(ownerPage, 'Assign Ichhra').click();
  await ownerPage.getByRole('radio', { name: 'Waqas Ali' }).click();
  await getButton(ownerPage, 'Assign 3 customers').click();
  await expect(ownerPage.getByText('Assignment saved')).toBeVisible();

  // The first long poll starts once the book is complete.
  const bookDownloaded = page.waitForRequest(/sync\/changes.*since=/, { timeout: 0 });
  await signIn(page, agent);
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await expect(getButton(page.getByRole('group').first(), 'Record payment')).toBeInViewport({
    ratio: 1,
  });
  await bookDownloaded;
  await goOffline(page);

  for (const name of ['Asif', 'Bilal']) {
    await getButton(page.getByRole('group', { name }), 'Record payment').click();
    await getButton(page, 'Save payment').click();
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Log visit to Kashif').click();
  await getField(page, 'Note').fill('After salary');
  await getButton(page, 'Promised').click();
  await getButton(page, 'Save promise').click();
  await expect(page.getByText('3 of 3 done')).toBeVisible();
  await expect(page.getByText('Offline – 3 changes pending')).toBeVisible();
  await expect(getButton(page, 'Cash in hand Rs 20,000 not sent yet Rs 20,000')).toBeVisible();

  await page.context().setOffline(false);
  await getButton(ownerPage, 'Back').click();
  await expect(ownerPage.getByText('3 of 4 done')).toBeVisible();
  await getButton(ownerPage, 'Run sheet').click();
  const runSheet = ownerPage.frameLocator('iframe[title="Run sheet"]');
  await expect(runSheet.getByRole('row', { name: 'Kashif' })).toContainText(
    'Promised: Rs 10,000 by 16/01/2027',
  );

  await page.getByRole('button', { name: 'Cash in hand Rs 20,000' }).click();
  await getButton(page, 'Hand over cash').click();
  await getField(page, 'Amount').fill('15000');
  await getButton(page, 'Hand over').click();

  await getButton(ownerPage, 'Back').click();
  await ownerPage.getByRole('tab', { name: 'Home' }).click();
  await ownerPage.getByRole('button', { name: 'Rs 15,000 to confirm' }).click();
  await getButton(ownerPage, 'Confirm').click();
  await getButton(ownerPage, 'Yes, received').click();
  await expect(page.getByText('Rs 5,000', { exact: true }).last()).toBeVisible();

  await getButton(ownerPage, 'Day sheet').click();
  await expect(ownerPage.getByText('Opening cash')).toBeVisible();
  await expectAccessible(ownerPage);
  await getButton(ownerPage, 'Print').click();
  const agentTable = ownerPage.frameLocator('iframe[title="Day sheet"]').getByRole('table').first();
  await expect(agentTable.getByRole('row')).toContainText([
    /Opening cash\s*Rs 0/,
    /Cash received\s*Rs 20,000/,
    /Handed over\s*Rs 15,000/,
    /Still in hand\s*Rs 5,000/,
  ]);
});
