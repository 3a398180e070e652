import { formatCount } from '@qistwar/core/labels.js';
import { MAX_PIN_ATTEMPTS, useAppLockStore, verifyPin } from '../../stores/appLockStore.js';
import { PinPad } from './PinPad.js';

function describeFailures(failedAttemptCount) {
  if (!failedAttemptCount) return null;
  const tries = formatCount(MAX_PIN_ATTEMPTS - failedAttemptCount, 'try', 'tries');
  return `Wrong PIN. ${tries} left before you are signed out.`;
}

/** Asks for the current PIN, and calls `onVerified` when it is correct. */
export function PinCheck({ title, onVerified, onFingerprintPress }) {
  const failedAttemptCount = useAppLockStore((state) => state.lock?.failedAttemptCount);

  async function checkPin(pin) {
    if (await verifyPin(pin)) await onVerified();
  }

  return (
    <PinPad
      title={title}
      error={describeFailures(failedAttemptCount)}
      onComplete={checkPin}
      onFingerprintPress={onFingerprintPress}
    />
  );
}
