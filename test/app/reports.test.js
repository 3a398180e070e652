import { addDays, formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { resolveRange } from '@qistwar/core/reports/ranges.js';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import times from 'lodash/times.js';
import { pressButton, pressControl } from './support/actions.js';
import { mockDownloads } from './support/mockDownloads.js';
import { createFakeShop, getCurrentRoute, renderApp } from './support/renderApp.js';

const today = getBusinessDay(Date.now());
const createDownloadTask = mockDownloads();

let api;
let shop;

beforeEach(async () => {
  jest.clearAllMocks();
  ({ api, shop } = await createFakeShop());
});

const openScreen = (route, params, user = shop.owner) => renderApp({ api, user, route, params });

const openTodaysReport = () => openScreen('Reports', { preset: 'today' });

async function waitForSharedDownload() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [url] = createDownloadTask.mock.lastCall;
  const [, { mimeType }] = shareAsync.mock.lastCall;
  return { path: url.split('/api')[1], mimeType };
}

async function openReportOfTeam(memberCount) {
  const report = await shop.owner.get(`/reports?from=${today}&to=${today}`);
  const byUser = times(memberCount, (index) => ({
    memberId: `member-${index}`,
    name: `Member ${index + 1}`,
    count: 1,
    amount: 1000,
  }));
  const collections = { ...report.collections, byUser };
  api.addHandler('get', '/reports', () => ({ ...report, collections }));
  await openTodaysReport();
}

describe('Reports', () => {
  test('shows zeros for a shop with no records', async () => {
    await openScreen('Reports');
    expect(await screen.findByRole('button', { name: /^Collected/ })).toHaveTextContent(/Rs 0/);
    expect(screen.getByRole('button', { name: /^Default rate/ })).toHaveTextContent(/0%/);
  });

  test('a preset requests its range', async () => {
    await openScreen('Reports');
    await pressControl('radio', 'Last month');
    const { from, to } = resolveRange({ preset: 'last-month' }, today);
    await waitFor(() =>
      expect(api.listRequests('get', '/reports').at(-1).query).toEqual({ from, to }),
    );
  });

  test("a bar opens its day's payments", async () => {
    await shop.addPayment(await shop.addPlan(), 15_000);
    await openTodaysReport();
    await pressButton(`${formatDay(today)}: Rs 15,000`);
    await screen.findByRole('heading', { name: 'Rs 15,000' });
    expect(getCurrentRoute()).toMatchObject({
      name: 'Payments',
      params: { from: today, to: today },
    });
  });

  test("a staff member's Advances opens only their own, with each amount", async () => {
    const staff = await shop.addMember('staff');
    await shop.addPlan();
    await staff.post('/plans', await shop.preparePlanInput({ advance: 7000 }));
    await openScreen('Reports', { preset: 'today' }, staff);
    await pressButton(/^Advances/);
    await screen.findByText('Rs 7,000 advance');
    expect(screen.queryByText('Rs 10,000 advance')).toBeNull();
  });

  test('says Unknown, not Rs 0, when no collection has a known markup', async () => {
    await shop.addPayment(await shop.addPlan(), 6000);
    const report = await shop.owner.get(`/reports?from=${today}&to=${today}`);
    const markup = { earned: 0, unknownCollections: 6000 };
    api.addHandler('get', '/reports', () => ({ ...report, markup }));
    await openTodaysReport();
    expect(await screen.findByRole('button', { name: /^Markup earned/ })).toHaveTextContent(
      /Unknown/,
    );
    expect(screen.getByText(/The markup on Rs 6,000 is unknown/)).toBeOnTheScreen();
  });

  test('shows an agent their own collections, with no balances and no export', async () => {
    await openScreen('Reports', {}, await shop.addMember('recovery'));
    expect(await screen.findByText('You collected')).toBeOnTheScreen();
    expect(screen.queryByText('Outstanding')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });

  test('lists only the first eight members', async () => {
    await openReportOfTeam(9);
    expect(await screen.findAllByText(/^Member \d$/)).toHaveLength(8);
    expect(screen.queryByText('Member 9')).toBeNull();
  });

  test('"Show all" lists every member who collected', async () => {
    await openReportOfTeam(9);
    await pressButton('Show all 9 members');
    expect(screen.getAllByText(/^Member \d$/)).toHaveLength(9);
  });

  test('shares one table as CSV', async () => {
    await openTodaysReport();
    await pressButton('Export CSV');
    await pressButton('Download overdue by age');
    expect(await waitForSharedDownload()).toEqual({
      path: `/exports/report?from=${today}&to=${today}&section=arrears-by-age`,
      mimeType: 'text/csv',
    });
  });
});

test('Payments narrows its list and its total to one method', async () => {
  const plan = await shop.addPlan();
  await shop.addPayment(plan, 4000);
  await shop.addPayment(plan, 2500, { method: 'mobile_wallet' });
  await openScreen('Payments', { from: today, to: today });
  await screen.findByRole('heading', { name: 'Rs 6,500' });
  await pressControl('radio', 'Mobile wallet');
  await screen.findByRole('heading', { name: 'Rs 2,500' });
  expect(await screen.findByRole('button', { name: /Imran Yousaf/ })).toHaveTextContent(/Rs 2,500/);
});

test('Installments opens the payment form for a row', async () => {
  const plan = await shop.addPlan({ firstDueDate: addDays(today, -5) });
  await openScreen('Installments', { dueFrom: addDays(today, -30), dueTo: addDays(today, -1) });
  await screen.findByText(/Installment 1 of 6/);
  await pressButton('Record payment');
  await screen.findByLabelText('Amount');
  expect(getCurrentRoute()).toMatchObject({ name: 'RecordPayment', params: { planId: plan.id } });
});

describe('Export', () => {
  test('shares the archive', async () => {
    await openScreen('Export');
    await pressButton('Download everything');
    expect(await waitForSharedDownload()).toEqual({
      path: '/exports/archive',
      mimeType: 'application/zip',
    });
  });

  test('shows a failed download', async () => {
    createDownloadTask.mockReturnValueOnce({
      downloadAsync: jest.fn().mockRejectedValue(new Error('Connection reset')),
    });
    await openScreen('Export');
    await pressButton('Download customers');
    expect(await screen.findByText(/could not be downloaded/)).toBeOnTheScreen();
  });
});
