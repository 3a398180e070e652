import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  LOCK_DELAY_MINUTES,
  lockApp,
  restoreLock,
  useAppLockStore,
} from '../../stores/appLockStore.js';
import { signOut } from '../../stores/sessionActions.js';
import { View } from '../View';
import { UnlockModal } from './UnlockModal.js';

const LOCK_DELAY_MS = LOCK_DELAY_MINUTES * 60 * 1000;

function useLockAfterBackground() {
  useEffect(() => {
    let backgroundStartMs = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        backgroundStartMs ??= Date.now();
        return;
      }
      // The absolute value, so that setting the phone's clock back does not avoid the lock.
      if (backgroundStartMs && Math.abs(Date.now() - backgroundStartMs) >= LOCK_DELAY_MS) lockApp();
      backgroundStartMs = null;
    });
    return () => subscription.remove();
  }, []);
}

/** Hides `children` behind the optional PIN. They stay mounted, so a half-filled form survives. */
export function AppLockGate({ children }) {
  const isLocked = useAppLockStore((state) => state.isLocked);
  const [isRestored, setIsRestored] = useState(false);
  useLockAfterBackground();

  useEffect(() => {
    // A lock that cannot be read must not count as no lock.
    restoreLock().then(() => setIsRestored(true), signOut);
  }, []);

  if (!isRestored) return null;
  return (
    <>
      {/* If Android flattened this view, each lock and unlock would reattach every screen. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        className="flex-1"
        style={{ opacity: isLocked ? 0 : 1 }}
      >
        {children}
      </View>
      {isLocked && <UnlockModal />}
    </>
  );
}
