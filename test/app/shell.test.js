import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { LazyScreen } from '../../src/navigation/LazyScreen.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { memberRoutes } from '../../src/navigation/routes/index.js';
import { fetchScreen } from '../../src/navigation/screenCache.js';
import { signOut } from '../../src/stores/sessionActions.js';
import { signUpUser } from '../support/testShop.js';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import {
  createFakeShop,
  EMPTY_DASHBOARD,
  getCurrentRoute,
  renderApp,
} from './support/renderApp.js';

let api;
let shop;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
});

async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

describe('welcome', () => {
  test('the last slide leads to sign-up', async () => {
    await renderApp({ api, isFirstLaunch: true });
    const contentOffset = { x: Dimensions.get('window').width * 2 };
    fireEvent.scroll(await screen.findByText('Sell on qist in minutes'), {
      nativeEvent: { contentOffset },
    });
    await pressButton('Get started');
    await expectHeading('Create your account');
  });

  test('a later launch starts at sign-in', async () => {
    await renderApp({ api });
    await expectHeading('Welcome back');
  });
});

describe('sign-in', () => {
  test('the right password opens Home', async () => {
    await renderApp({ api });
    await fillFields({ Email: shop.owner.email, Password: shop.owner.password });
    await pressButton('Sign in');
    await expectHeading('Rafiq Electronics');
  });

  test('a wrong password shows an error and keeps the address', async () => {
    await renderApp({ api });
    await fillFields({ Email: shop.owner.email, Password: 'wrong password' });
    await pressButton('Sign in');
    expect(await screen.findByText(/password is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(shop.owner.email);
  });

  test('signing out returns to sign-in', async () => {
    await renderApp({ api, user: shop.owner, isFirstLaunch: true });
    await act(signOut);
    await expectHeading('Welcome back');
  });

  test('a reset code and a new password open Home', async () => {
    const { email, session } = shop.owner;
    const profile = await shop.owner.get('/me');
    api.addHandler('post', '/auth/forgot-password', () => undefined);
    api.addHandler('post', '/auth/reset-password', () => ({ ...session, ...profile }));
    await renderApp({ api, route: 'ForgotPassword' });
    await fillFields({ Email: email });
    await pressButton('Send code');
    await fillFields({ 'Reset code': 'abcd 2345', 'New password': 'a new password' });
    await pressButton('Set new password');
    await expectHeading('Rafiq Electronics');
    const [{ body }] = api.listRequests('post', '/auth/reset-password');
    expect(body).toEqual({ email, code: 'ABCD2345', password: 'a new password' });
  });
});

describe('business set-up', () => {
  test('a new user signs up and creates a business', async () => {
    await renderApp({ api, route: 'SignUp' });
    await fillFields({
      'Your name': 'Asad',
      Email: 'asad@example.test',
      Password: 'a long password',
    });
    await pressButton('Create account');
    await fillFields({
      'Business name': 'Asad Mobiles',
      City: 'Multan',
      'Business phone': '03001234567',
    });
    await pressButton('Create business');
    await expectHeading('Asad Mobiles');
  });

  test('an invited user joins by code', async () => {
    const { code } = await shop.owner.post('/invites', { role: 'staff' });
    await renderApp({ api, user: await signUpUser(api) });
    await pressControl('tab', 'Join with code');
    await fillFields({ 'Invite code': code.toLowerCase() });
    await pressButton('Join business');
    await expectHeading('Rafiq Electronics');
  });

  test('joining again after a lost response opens Home', async () => {
    const { code } = await shop.owner.post('/invites', { role: 'staff' });
    const user = await signUpUser(api);
    await renderApp({ api, user });
    await user.post('/invites/accept', { code });
    await pressControl('tab', 'Join with code');
    await fillFields({ 'Invite code': code });
    await pressButton('Join business');
    await expectHeading('Rafiq Electronics');
  });

  test('a login with no business can be deleted', async () => {
    const user = await signUpUser(api);
    api.addHandler('post', '/account/delete-request', () => ({ deleteAt: null }));
    await renderApp({ api, user });
    await pressButton('Delete my account');
    await fillFields({ Password: user.password });
    await pressButton('Delete account');
    await expectHeading('Welcome back');
    const [{ body }] = api.listRequests('post', '/account/delete-request');
    expect(body).toEqual({ password: user.password, scope: 'login' });
  });
});

describe('Home', () => {
  async function renderHomeWithCustomers(user) {
    api.addHandler('get', '/dashboard', () => ({
      ...EMPTY_DASHBOARD,
      overdueTotal: 125_000,
      hasCustomers: true,
    }));
    await renderApp({ api, user });
    await screen.findByText('Rs 125,000');
  }

  test.each([
    ['Add your first customer', 'CustomerForm'],
    ['Import your register', 'ImportRegister'],
  ])('in a new business, "%s" opens %s', async (buttonName, routeName) => {
    await renderApp({ api, user: shop.owner });
    await pressButton(buttonName);
    await waitFor(() => expect(getCurrentRoute().name).toBe(routeName));
  });

  test.each([
    ['Due today', { name: 'Recovery', params: { tab: 'calendar' } }],
    ['Overdue', { name: 'Recovery', params: { tab: 'overdue' } }],
    ['Collected today', { name: 'Payments' }],
    ['Active plans', { name: 'Plans', params: { status: 'active' } }],
    ['Find a customer', { name: 'Customers', params: { startSearch: true } }],
    ['New sale', { name: 'NewPlan' }],
    ['Record payment', { name: 'RecordPayment' }],
  ])('"%s" opens %j', async (buttonName, expectedRoute) => {
    await renderHomeWithCustomers(shop.owner);
    await pressButton(buttonName);
    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });

  test('a recovery agent is not offered a new sale', async () => {
    await renderHomeWithCustomers(await shop.addMember('recovery'));
    expect(screen.queryByRole('button', { name: 'New sale' })).toBeNull();
    expect(navigationRef.getRootState().routeNames).not.toContain('NewPlan');
  });
});

test('NotFound leads to Home', async () => {
  await renderApp({ api, user: shop.owner, route: 'NotFound' });
  await pressButton('Go to Home');
  expect(getCurrentRoute().name).toBe('Home');
});

describe('screen loading', () => {
  function renderLazyScreen(name, loadScreen) {
    render(<LazyScreen route={{ name }} loadScreen={loadScreen} />);
  }

  afterEach(() => console.error.mockRestore?.());

  test("every route's module exports its screen", async () => {
    for (const route of memberRoutes) expect(await fetchScreen(route)).toBeInstanceOf(Function);
  });

  test('a failed download can be retried', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const loadScreen = jest
      .fn()
      .mockRejectedValueOnce(new Error('Network failure'))
      .mockResolvedValue({ RetriedScreen: () => <Text>Loaded</Text> });
    renderLazyScreen('Retried', loadScreen);
    await pressButton('Retry');
    expect(await screen.findByText('Loaded')).toBeOnTheScreen();
  });

  test('a screen that throws shows a message', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    function ThrowingScreen() {
      throw new Error('Render failure');
    }
    renderLazyScreen('Throwing', async () => ({ ThrowingScreen }));
    await expectHeading('Something went wrong');
  });
});
