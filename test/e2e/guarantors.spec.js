import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { fillProfile, PROFILE } from './support/profiles.js';

async function openNewGuarantorSheet(page, shop) {
  const customer = await shop.addCustomer({ name: 'Adnan Sheikh' });
  await signIn(page, shop.owner, `/customers/${customer.id}`);
  await getButton(page, 'Add guarantor').click();
  await getButton(page, 'New guarantor').click();
  await expect(getField(page, 'Full name')).toBeFocused();
}

test('linking a new guarantor lowers the risk score until they are unlinked', async ({
  page,
  shop,
}) => {
  const riskScore = page.getByRole('progressbar', { name: 'Risk score' });
  await openNewGuarantorSheet(page, shop);
  await fillProfile(page, { Relation: 'Uncle' });
  await getButton(page, 'Save guarantor').click();
  await getButton(page, 'Link guarantor').click();
  await expect(riskScore).toHaveAttribute('aria-valuenow', '50');

  await getButton(page, `Unlink ${PROFILE['Full name']}`).click();
  await getButton(page, 'Unlink').click();
  await expect(riskScore).toHaveAttribute('aria-valuenow', '60');
});

test('a known CNIC offers the existing guarantor, who then stands for both', async ({
  page,
  shop,
}) => {
  const guarantor = await shop.addGuarantor();
  await shop.addPlan({ guarantorIds: [guarantor.id] });
  await openNewGuarantorSheet(page, shop);
  await getField(page, 'CNIC').fill(guarantor.cnic);
  await getButton(page, 'Use this guarantor').click();
  await getField(page, 'Relation to this customer').fill('Employer');
  await getButton(page, 'Link guarantor').click();

  await page.getByRole('button', { name: 'Employer' }).click();
  await expect(getButton(page, 'Imran Yousaf Rs 60,000 · Brother')).toBeVisible();
  await expect(getButton(page, 'Adnan Sheikh Nothing at stake · Employer')).toBeVisible();
  await expectAccessible(page);
  expect((await shop.owner.get('/guarantors')).items).toHaveLength(1);
});

test('a blacklisted CNIC warns but does not block a guarantor', async ({ page, shop }) => {
  const customer = await shop.addCustomer();
  await shop.owner.post('/blacklist', { customerId: customer.id, reason: 'Left the city' });
  await signIn(page, shop.owner, '/guarantors/form');
  await getField(page, 'CNIC').fill(customer.cnic);
  await expect(page.getByText('Reason: Left the city')).toBeVisible();
  await getButton(page, 'Copy their details').click();
  await getField(page, 'Relation').fill('Uncle');
  await getButton(page, 'Save guarantor').click();
  await expect(page.getByRole('heading', { name: customer.name })).toBeVisible();
});
