import { addDays, getBusinessDay } from '@qistwar/core/days.js';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { httpClient } from '../../src/services/api.js';
import { createApiClient } from '../../src/services/createApiClient.js';
import { createDevice } from '../../src/stores/createDevice.js';
import { device, DEVICE_DEPENDENCIES } from '../../src/stores/device.js';
import { addSyncHandler } from '../fake/addSyncHandler.js';
import { fillFields, pressButton } from './support/actions.js';
import { createFakeShop, openRoute, renderApp } from './support/renderApp.js';

const today = getBusinessDay(Date.now());
let api, shop, plan;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  addSyncHandler(api);
  plan = await shop.addPlan({ firstDueDate: addDays(today, -3) });
});

function setConnected(isConnected) {
  api.setOffline(!isConnected);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected }));
}

async function openWhileOffline(route, params) {
  await renderApp({ api, user: shop.owner });
  await waitFor(() => expect(device.getWorkspace().offlineBook.getBook()).not.toBeNull());
  await setConnected(false);
  await openRoute(route, params);
}

async function recordPayment(amount) {
  await fillFields({ Amount: amount });
  await pressButton('Save payment');
  await pressButton('Done');
}

const waitForBannerToClear = () =>
  waitFor(() => expect(screen.queryAllByText(/changes? (pending|not accepted)/).length).toBe(0));

test('Acceptance check 9: Offline payment', async () => {
  await openWhileOffline('RecordPayment', { planId: plan.id });
  await recordPayment('15000');
  await pressButton('Offline – 1 change pending');
  expect(await screen.findByText('Payment of Rs 15,000')).toBeOnTheScreen();

  await setConnected(true);

  await waitForBannerToClear();
  expect((await shop.owner.get('/payments')).items).toMatchObject([{ amount: 15_000 }]);
});

test('Acceptance check 11: Web sync', async () => {
  await renderApp({ api, user: await shop.addMember('recovery'), route: 'Customers' });
  await waitFor(() =>
    expect(api.listRequests('get', '/sync/changes').at(-1)?.query.wait).toBe('25'),
  );

  await shop.addCustomer({ name: 'Zubair Alam' });

  expect(await screen.findByText('Zubair Alam')).toBeOnTheScreen();
});

test('a cold start with no network shows the overdue list, searches and takes a payment', async () => {
  httpClient.defaults.adapter = api.adapter;
  const { tokenStorage } = DEVICE_DEPENDENCIES;
  const earlierLaunch = createDevice({
    ...DEVICE_DEPENDENCIES,
    api: createApiClient({ http: httpClient, tokenStorage }),
  });
  await earlierLaunch.session.signIn({ email: shop.owner.email, password: shop.owner.password });
  await earlierLaunch.getWorkspace().pullChanges();
  api.setOffline(true);

  await renderApp({ api });
  await screen.findByText('Offline – 0 changes pending');
  await openRoute('Recovery', { tab: 'overdue' });
  expect(await screen.findByText(/3 days late/)).toBeOnTheScreen();

  await openRoute('RecordPayment');
  await fillFields({ 'Search customers': plan.customer.cnic });
  await pressButton(/Imran Yousaf/);
  await pressButton('Save payment');
  expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();
});

test('a guarantor who was never opened is listed and opens offline', async () => {
  await openWhileOffline('Guarantors');
  await pressButton(new RegExp(plan.guarantors[0].name));
  expect(await screen.findByRole('button', { name: /^Call / })).toBeOnTheScreen();
});

test('the Blacklist opens offline', async () => {
  await shop.owner.post('/blacklist', { customerId: plan.customerId, reason: 'Left the city' });
  await openWhileOffline('Blacklist');
  expect(await screen.findByText('Left the city')).toBeOnTheScreen();
});

test('a refused customer shows why, and can be discarded', async () => {
  await openWhileOffline('CustomerForm');
  const cnic = '4210100000001';
  await fillFields({
    'Full name': 'Zubair Alam',
    "Father's name": 'Alam Din',
    CNIC: cnic,
    Mobile: '03001234567',
    Address: 'Ichhra',
  });
  await pressButton('Save customer');
  await shop.addCustomer({ cnic });
  await setConnected(true);
  await pressButton('1 change not accepted');
  expect(await screen.findByText('A customer with this CNIC already exists.')).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard change');

  await waitForBannerToClear();
});

test('signing out warns about a pending payment', async () => {
  await openWhileOffline('RecordPayment', { planId: plan.id });
  await recordPayment('15000');
  await openRoute('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
  await pressButton('Stay signed in');
});

test('the owner applies part of a held payment', async () => {
  const heldPayment = {
    id: 'held-payment',
    clientId: plan.clientId,
    planId: plan.id,
    customerId: plan.customerId,
    customerName: 'Imran Yousaf',
    amount: 10_000,
    date: today,
    method: 'cash',
    reason: 'This plan is closed and takes no payments.',
    status: 'held',
  };
  const list = { items: [heldPayment], nextCursor: null, unresolved: { count: 1, amount: 10_000 } };
  api.addHandler('get', '/held-payments', () => list);
  api.addHandler('post', '/held-payments/:id/resolve', () => heldPayment);
  await renderApp({ api, user: shop.owner });

  await pressButton(/^1 payment held for review/);
  await pressButton('Resolve');
  await fillFields({ 'Amount to apply': '6000' });
  expect(screen.getByText('Rs 4,000')).toBeOnTheScreen();
  await pressButton('Apply payment');

  expect(api.listRequests('post', '/held-payments/held-payment/resolve')).toMatchObject([
    { body: { planId: plan.id, appliedAmount: 6000 } },
  ]);
});
