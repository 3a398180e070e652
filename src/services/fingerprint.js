import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export const hasEnrolledFingerprint = isEnrolledAsync;

/** Shows Android's fingerprint prompt, and resolves with whether the finger was recognized. */
export async function verifyFingerprint() {
  const { success } = await authenticateAsync({
    promptMessage: 'Unlock Qistwar',
    cancelLabel: 'Use PIN',
    // Others in a shop often know the phone's own PIN.
    disableDeviceFallback: true,
  });
  return success;
}
