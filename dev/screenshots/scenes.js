import { getButton, openTab } from '../../test/e2e/support/actions.js';
import { fillFields } from '../../test/e2e/support/planActions.js';
import { readSampleRegister } from '../../test/support/registers.js';
import { SAMPLE_PASSWORD } from '../sampleShop/team.js';

const pressFirstButton = (page, name) => getButton(page, name).first().click();
const waitForHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

async function captureOverview({ openPage, takeScreenshot }) {
  await openPage('owner', '/', 'desktop');
  await takeScreenshot();
  const page = await openPage('staff', '/recovery');
  await takeScreenshot();
  await pressFirstButton(page, 'Record payment');
  await pressFirstButton(page, 'Save payment');
  await pressFirstButton(page, 'View receipt');
  await takeScreenshot();
}

async function captureFirstDay({ openPage, takeScreenshot }) {
  const page = await openPage(null, '/sign-up');
  await fillFields(page, {
    'Your name': 'Nasir Khan',
    Email: 'nasir@example.com',
    Password: SAMPLE_PASSWORD,
  });
  await pressFirstButton(page, 'Create account');
  await fillFields(page, {
    'Business name': 'Khan Mobiles',
    City: 'Multan',
    'Business phone': '0399-1234567',
  });
  await takeScreenshot();
  await pressFirstButton(page, 'Create business');
  await waitForHeading(page, 'No customers yet');
  await takeScreenshot();
  await openTab(page, 'Settings');
  await takeScreenshot();
}

async function captureSale({ openPage, takeScreenshot }) {
  const page = await openPage('staff', '/plans/new');
  await pressFirstButton(page, /Adnan Sheikh/);
  await page.getByRole('radio', { name: 'Mobile' }).click();
  await fillFields(page, { 'Product name': 'Samsung Galaxy A16' });
  await pressFirstButton(page, 'Next');
  await fillFields(page, { 'Cash price': '60000', Advance: '10000' });
  await page.getByRole('radio', { name: /^6 months/ }).click();
  await takeScreenshot();
  for (const name of ['Next', /Akbar Ali/, 'Next']) await pressFirstButton(page, name);
  await takeScreenshot();
  await pressFirstButton(page, 'Confirm sale');
  await waitForHeading(page, 'Agreement');
  await page.getByText('Sale saved').waitFor({ state: 'hidden' });
  await takeScreenshot();
}

async function capturePayment({ openPage, takeScreenshot }) {
  const page = await openPage('staff', '/');
  await pressFirstButton(page, 'Find a customer');
  await fillFields(page, { 'Search customers': 'Usman' });
  await pressFirstButton(page, /Usman Ghani.*35202/);
  await takeScreenshot();
  await pressFirstButton(page, 'Record payment');
  await takeScreenshot();
  await pressFirstButton(page, 'Save payment');
  await waitForHeading(page, 'Payment saved');
  await takeScreenshot();
}

async function captureRecovery({ openPage, takeScreenshot }) {
  const page = await openPage('owner', '/recovery?tab=overdue');
  await takeScreenshot();
  await pressFirstButton(page, 'Remind all');
  await takeScreenshot();
  await openPage('recovery', '/');
  await takeScreenshot();
}

async function captureOffline({ openPage, takeScreenshot }) {
  const page = await openPage('recovery', '/outbox');
  await page.getByText(/^\d+ accounts$/).waitFor();
  await pressFirstButton(page, 'Back');
  await pressFirstButton(page.getByRole('group'), 'Record payment');
  await getButton(page, 'Save payment').waitFor();
  await page.context().setOffline(true);
  await pressFirstButton(page, 'Save payment');
  await waitForHeading(page, 'Payment saved');
  await takeScreenshot();
  await page.getByText('Offline – 1 change pending').click();
  await takeScreenshot();
}

async function captureCash({ openPage, takeScreenshot }) {
  await openPage('recovery', '/cash');
  await takeScreenshot();
  const page = await openPage('owner', '/cash');
  await takeScreenshot();
  await pressFirstButton(page, 'Day sheet');
  await takeScreenshot();
}

async function captureReports({ openPage, takeScreenshot }) {
  const page = await openPage('owner', '/reports', 'desktop');
  await page.getByRole('radio', { name: '12 months' }).click();
  await takeScreenshot();
}

async function captureTeam({ openPage, takeScreenshot }) {
  const page = await openPage('owner', '/settings/team');
  await pressFirstButton(page, 'Invite a member');
  await takeScreenshot();
  await openPage('owner', '/recovery/areas');
  await takeScreenshot();
  await openPage('owner', '/settings/activity');
  await takeScreenshot();
}

async function captureImport({ openPage, takeScreenshot }) {
  const page = await openPage('owner', '/import');
  await takeScreenshot();
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressFirstButton(page, 'Choose a file');
  const fileChooser = await fileChooserEvent;
  const buffer = Buffer.from(readSampleRegister('as-kept.csv'));
  await fileChooser.setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
  await waitForHeading(page, 'Check the columns');
  await takeScreenshot();
  await pressFirstButton(page, 'Next');
  await takeScreenshot();
}

/** Each scene takes the screenshots of the image that its key names. They share one sample shop. */
export const SCENES = {
  overview: captureOverview,
  'first-day': captureFirstDay,
  sale: captureSale,
  payment: capturePayment,
  recovery: captureRecovery,
  offline: captureOffline,
  cash: captureCash,
  reports: captureReports,
  team: captureTeam,
  import: captureImport,
};
