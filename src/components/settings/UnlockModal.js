import { useEffect } from 'react';
import { BackHandler, Modal, ScrollView } from 'react-native';
import { unlockApp, unlockWithFingerprint, useAppLockStore } from '../../stores/appLockStore.js';
import { Avatar } from '../Avatar.js';
import { Button } from '../Button.js';
import { confirmAction } from '../confirmAction.js';
import { signOut } from '../../stores/sessionActions.js';
import { PinCheck } from './PinCheck.js';

// If the prompt cannot open, the keypad is still there.
const promptForFingerprint = () => unlockWithFingerprint().catch(console.error);

async function confirmForgottenPin() {
  const isConfirmed = await confirmAction({
    title: 'Sign in with your password',
    message:
      'Signing out removes the PIN. You need the internet to sign in again. Changes that are not sent yet stay on this phone.',
    confirmLabel: 'Sign out',
    icon: 'key-outline',
  });
  if (isConfirmed) await signOut();
}

/** The lock screen. As a Modal it also covers a sheet or dialog that was left open. */
export function UnlockModal() {
  const usesFingerprint = useAppLockStore((state) => state.lock?.usesFingerprint);

  useEffect(() => {
    if (usesFingerprint) promptForFingerprint();
  }, [usesFingerprint]);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      <ScrollView
        className="bg-page"
        contentContainerClassName="grow items-center justify-center gap-3 px-5 py-12"
      >
        <Avatar icon="lock-closed" size={48} />
        <PinCheck
          title="Enter your PIN"
          onVerified={unlockApp}
          onFingerprintPress={usesFingerprint ? promptForFingerprint : undefined}
        />
        <Button variant="ghost" size="small" title="Forgot PIN?" onPress={confirmForgottenPin} />
      </ScrollView>
    </Modal>
  );
}
