import { create } from 'zustand';
import { appLockStorage } from '../services/appLockStorage.js';
import { verifyFingerprint } from '../services/fingerprint.js';
import { signOut } from './sessionActions.js';
import { useSessionStore } from './sessionStore.js';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
/** Long enough to take a photo, share a receipt or send a WhatsApp message and come back. */
export const LOCK_DELAY_MINUTES = 2;

/** `lock` holds the stored settings, or null while the app lock is off. */
export const useAppLockStore = create(() => ({ lock: null, isLocked: false }));
const { getState, setState } = useAppLockStore;

async function saveLock(lock) {
  await appLockStorage.save(lock);
  setState({ lock });
}

const updateLock = (changes) => saveLock({ ...getState().lock, ...changes });

export const setPin = (pin) => updateLock({ pin, failedAttemptCount: 0 });
export const setUsesFingerprint = (usesFingerprint) => updateLock({ usesFingerprint });
export const removeLock = () => saveLock(null);
export const lockApp = () => setState({ isLocked: Boolean(getState().lock) });
export const unlockApp = () => setState({ isLocked: false });

/** Reads the stored lock. The app starts locked if there is one. */
export async function restoreLock() {
  const lock = await appLockStorage.load();
  setState({ lock, isLocked: Boolean(lock) });
}

/** Resolves with whether `pin` is correct. The last allowed failure signs the user out. */
export async function verifyPin(pin) {
  const { lock } = getState();
  const isCorrect = pin === lock.pin;
  const failedAttemptCount = isCorrect ? 0 : lock.failedAttemptCount + 1;
  // Stored before the result shows, so that restarting the app gains no attempt.
  if (failedAttemptCount < MAX_PIN_ATTEMPTS) await updateLock({ failedAttemptCount });
  else await signOut();
  return isCorrect;
}

export async function unlockWithFingerprint() {
  if (!(await verifyFingerprint())) return;
  await updateLock({ failedAttemptCount: 0 });
  unlockApp();
}

// The lock belongs to the session: whoever signs in next has authenticated by password.
useSessionStore.subscribe((session, previousSession) => {
  const hasSignedOut = previousSession.status === 'signedIn' && session.status === 'signedOut';
  if (hasSignedOut) removeLock().catch(console.error);
});
