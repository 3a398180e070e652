import { extractCode } from '../support/sentMail.js';
import {
  expectAccessible,
  getButton,
  getField,
  openTab,
  signIn,
  submitSignIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const AGENT_EMAIL = 'waqas@example.test';

test('Acceptance check 10: Staff invite', async ({ page, secondPage: agentPage, shop, server }) => {
  const plan = await shop.addPlan();

  await test.step('the owner invites a recovery agent by e-mail', async () => {
    await signIn(page, shop.owner, `/plans/${plan.id}`);
    await expect(getButton(page, 'Edit plan')).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /^Team/ }).click();
    await getButton(page, 'Invite a member').click();
    await page.getByRole('radio', { name: 'Recovery agent' }).click();
    await getField(page, 'Email').fill(AGENT_EMAIL);
    await getButton(page, 'Create invite').click();
    await expect(page.getByText('Works once')).toBeVisible();
    await expect.poll(() => server.sentMail.map((mail) => mail.to)).toEqual([AGENT_EMAIL]);
    await expectAccessible(page);
    await getButton(page, 'Close').click();
  });

  await test.step('the agent joins with the mailed code', async () => {
    await agentPage.goto(`/plans/${plan.id}`);
    await agentPage.getByRole('button', { name: /^Create .*account/ }).click();
    await getField(agentPage, 'Your name').fill('Waqas Ali');
    await getField(agentPage, 'Email').fill(AGENT_EMAIL);
    await getField(agentPage, 'Password').fill('a long password');
    await getButton(agentPage, 'Create account').click();
    await agentPage.getByRole('tab', { name: 'Join with code' }).click();
    await getField(agentPage, 'Invite code').fill(extractCode(server.sentMail[0]));
    await getButton(agentPage, 'Join business').click();
    await expect(getButton(page, 'Waqas Ali Recovery agent')).toBeVisible();
  });

  await test.step('the agent can record a payment but not edit the plan', async () => {
    await expect(getButton(agentPage, 'Record payment')).toBeVisible();
    await expect(getButton(agentPage, 'Edit plan')).toHaveCount(0);
    await getButton(agentPage, 'Record payment').click();
    await getButton(agentPage, 'Save payment').click();
    await expect(agentPage.getByRole('heading', { name: 'Payment saved' })).toBeVisible();
    expect((await shop.owner.get(`/plans/${plan.id}`)).balance).toBe(50_000);
  });
});

test('an owner asks for deletion from the public page, and withdraws it', async ({
  page,
  shop,
}) => {
  await page.goto('/account-deletion');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Sign in and delete' }).click();
  await submitSignIn(page, shop.owner);
  await getField(page, 'Your password').fill(shop.owner.password);
  await getButton(page, 'Delete business').click();
  await getButton(page, 'Yes, delete business').click();
  await expect(page.getByRole('alert')).toContainText('will be deleted in 30 days');

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Keep my business').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await shop.owner.get('/business')).deleteAt).toBeNull();
});
