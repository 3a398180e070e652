import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../App.js';
import { registerLaunch } from '../../../src/navigation/launch';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { getCachedScreen } from '../../../src/navigation/screenCache.js';
import { httpClient } from '../../../src/services/api.js';
import { tokenStorage } from '../../../src/services/tokenStorage';
import { signOut } from '../../../src/stores/sessionActions.js';
import { createFakeApi } from '../../fake/createFakeApi.js';
import { createShop } from '../../support/testShop.js';

// A screen and its libraries are compiled when it first opens.
const SCREEN_TIMEOUT_MS = 120_000;

export const EMPTY_DASHBOARD = {
  dueToday: { count: 0, amount: 0 },
  overdueTotal: 0,
  collectedToday: 0,
  activePlans: 0,
  hasCustomers: false,
};

afterEach(async () => {
  await act(signOut);
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').valuesByKey.clear();
});

/** Returns a fake `api` that also handles Home's requests, and an empty `shop` in it. */
export async function createFakeShop() {
  const api = createFakeApi();
  api.addHandler('get', '/dashboard', () => EMPTY_DASHBOARD);
  // A long poll that never reports a change. The app aborts it when it unmounts.
  api.addHandler('get', '/sync/changes', () => new Promise(() => {}));
  return { api, shop: await createShop(api) };
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

function waitForScreen() {
  return waitFor(
    () => expect(navigationRef.isReady() && getCachedScreen(getCurrentRoute().name)).toBeTruthy(),
    { timeout: SCREEN_TIMEOUT_MS },
  );
}

/** Opens the tab or pushed screen `name`. */
export async function openRoute(name, params) {
  const isTab = !navigationRef.getRootState().routeNames.includes(name);
  await act(async () => {
    if (isTab) navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
    else navigationRef.navigate(name, params);
  });
  await waitForScreen();
}

/**
 * Starts the real App against the fake `api`, then opens `route` with `params`. `user` is
 * `shop.owner` or a result of `shop.addMember`; without one the app starts signed out.
 */
export async function renderApp({
  api,
  user,
  route,
  params,
  services = {},
  isFirstLaunch = false,
}) {
  httpClient.defaults.adapter = api.adapter;
  if (!isFirstLaunch) await registerLaunch();
  if (user) {
    const { email, password } = user;
    const { accessToken, refreshToken } = await user.post('/auth/signin', { email, password });
    await tokenStorage.save({ accessToken, refreshToken });
  }
  render(<App services={services} />);
  await waitForScreen();
  if (route) await openRoute(route, params);
}

/** Unmounts the app and starts it again, with its storage as it was left. */
export async function restartApp() {
  await screen.unmountAsync();
  render(<App services={{}} />);
  await waitForScreen();
}
