import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { appLockStorage } from '../../src/services/appLockStorage.js';
import { fillFields, pressButton } from './support/actions.js';
import { createFakeShop, openRoute, renderApp } from './support/renderApp.js';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: async () => true,
}));

const PIN = '2580';
const WRONG_PIN = '1111';

const queryLockScreen = () => screen.queryByText('Enter your PIN');

async function startApp(lock, route) {
  AppState.addEventListener.mockClear();
  if (lock) await appLockStorage.save({ pin: PIN, failedAttemptCount: 0, ...lock });
  const { api, shop } = await createFakeShop();
  await renderApp({ api, user: shop.owner, route });
}

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

async function setSwitch(name, isOn) {
  await fireEventAsync(await screen.findByLabelText(name), 'valueChange', isOn);
}

async function leaveAppFor(durationMs) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => {
    listeners.forEach((listener) => listener('background'));
    const returnTimeMs = Date.now() + durationMs;
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(returnTimeMs);
    listeners.forEach((listener) => listener('active'));
    nowSpy.mockRestore();
  });
}

describe('setting the lock', () => {
  test('a PIN that is entered twice is stored', async () => {
    await startApp(null, 'AppLock');
    await setSwitch('Lock with a PIN', true);
    await enterPin(PIN + PIN);
    expect(await appLockStorage.load()).toEqual({ pin: PIN, failedAttemptCount: 0 });
  });

  test('two different PINs are refused', async () => {
    await startApp(null, 'AppLock');
    await setSwitch('Lock with a PIN', true);
    await enterPin(PIN + WRONG_PIN);
    expect(screen.getByText('The two PINs did not match. Start again.')).toBeOnTheScreen();
  });

  test('the lock is turned off only after its PIN', async () => {
    await startApp({}, 'AppLock');
    await enterPin(PIN);
    expect(screen.queryByLabelText('Lock with a PIN')).toBeNull();
    await enterPin(PIN);
    await setSwitch('Lock with a PIN', false);
    expect(await appLockStorage.load()).toBeNull();
  });
});

describe('at start', () => {
  test('the shop is hidden until the PIN is entered', async () => {
    await startApp({});
    expect(screen.queryByText('Rafiq Electronics')).toBeNull();
    await enterPin(PIN);
    expect(screen.getByText('Rafiq Electronics')).toBeVisible();
  });

  test('a recognized fingerprint unlocks', async () => {
    authenticateAsync.mockResolvedValue({ success: true });
    await startApp({ usesFingerprint: true });
    await waitFor(() => expect(screen.getByText('Rafiq Electronics')).toBeVisible());
  });

  test('an unrecognized fingerprint leaves the keypad', async () => {
    authenticateAsync.mockResolvedValue({ success: false });
    await startApp({ usesFingerprint: true });
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('wrong PINs from before the restart still count', async () => {
    await startApp({ failedAttemptCount: 3 });
    await enterPin(WRONG_PIN);
    expect(screen.getByText('Wrong PIN. 1 try left before you are signed out.')).toBeOnTheScreen();
  });

  test('the fifth wrong PIN signs the user out', async () => {
    await startApp({ failedAttemptCount: 4 });
    await enterPin(WRONG_PIN);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a forgotten PIN is removed by signing out', async () => {
    await startApp({});
    await pressButton('Forgot PIN?');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(await appLockStorage.load()).toBeNull();
  });
});

describe('on returning to the app', () => {
  beforeEach(async () => {
    await startApp({});
    await enterPin(PIN);
  });

  test('a minute in the camera does not lock it', async () => {
    await leaveAppFor(60_000);
    expect(queryLockScreen()).toBeNull();
  });

  test.each([
    ['two minutes away', 120_000],
    ['a clock that was set back', -3_600_000],
  ])('%s locks it', async (_, durationMs) => {
    await leaveAppFor(durationMs);
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('a half-filled form survives the lock', async () => {
    await openRoute('Profile');
    await fillFields({ 'Your name': 'Rafiq Ah' });
    await leaveAppFor(120_000);
    await enterPin(PIN);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Rafiq Ah');
  });
});
