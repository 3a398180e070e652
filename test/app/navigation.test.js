import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { createMemberLinking } from '../../src/navigation/linking.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { getRoleRoutes } from '../../src/navigation/routes/index.js';
import { pressControl, setWindowWidth } from './support/actions.js';
import {
  createFakeShop,
  EMPTY_DASHBOARD,
  getCurrentRoute,
  openRoute,
  renderApp,
} from './support/renderApp.js';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 400, width: 360, height: 240 } };

let api;
let shop;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
});

describe('the tab bar', () => {
  const emitKeyboardEvent = (name) =>
    act(async () => DeviceEventEmitter.emit(name, KEYBOARD_EVENT));

  test('opens and selects the pressed tab', async () => {
    await renderApp({ api, user: shop.owner });
    await pressControl('tab', 'Settings');
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings');
  });

  test("keeps a tab's parameters", async () => {
    await renderApp({ api, user: shop.owner, route: 'Recovery', params: { tab: 'overdue' } });
    await pressControl('tab', 'Home');
    await pressControl('tab', 'Recovery');
    expect(getCurrentRoute()).toMatchObject({ name: 'Recovery', params: { tab: 'overdue' } });
  });

  test('going back returns to the previous tab', async () => {
    await renderApp({ api, user: shop.owner, route: 'Settings' });
    await pressControl('tab', 'Recovery');
    await act(async () => navigationRef.goBack());
    expect(getCurrentRoute().name).toBe('Settings');
  });

  test('is hidden while the keyboard is open', async () => {
    await renderApp({ api, user: shop.owner });
    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryAllByRole('tab').length).toBe(0);
    await emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('the rail', () => {
  const { width } = Dimensions.get('window');
  beforeEach(() => setWindowWidth(1440));
  afterEach(() => setWindowWidth(width));

  test.each([
    ['/settings/profile', ['Settings']],
    ['/outbox', []],
  ])('under the URL %s selects %j', async (path, expectedLabels) => {
    await renderApp({ api, user: shop.owner });
    const state = createMemberLinking(getRoleRoutes('owner')).getStateFromPath(path);
    await act(async () => navigationRef.resetRoot(state));
    await screen.findByRole('button', { name: 'Back' });

    const selectedTabs = screen.queryAllByRole('tab', { selected: true });
    expect(selectedTabs.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
  });
});

test("the request for a customer's follow-up does not depend on the customer's response", async () => {
  const customerId = randomUUID();
  await renderApp({ api, user: shop.owner, route: 'CustomerDetail', params: { customerId } });
  await screen.findByText('Not found');
  expect(api.listRequests('get', `/customers/${customerId}/follow-up`)).toHaveLength(1);
});

test('a screen that is left while it loads stops its shimmers', async () => {
  const countShimmers = (stopAutoRun) => screen.UNSAFE_queryAllByProps({ stopAutoRun }).length;
  const responses = new EventEmitter();
  api.addHandler('get', '/dashboard', () => once(responses, 'send').then(() => EMPTY_DASHBOARD));
  await renderApp({ api, user: shop.owner });
  await waitFor(() => expect(countShimmers(false)).toBeGreaterThan(0));

  await openRoute('Settings');

  await waitFor(() => expect(countShimmers(false)).toBe(0));
  expect(countShimmers(true)).toBeGreaterThan(0);
  responses.emit('send');
});
