import { useEffect, useState } from 'react';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowList } from '../../components/RowList.js';
import { Screen } from '../../components/Screen.js';
import { PinCheck } from '../../components/settings/PinCheck.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { hasEnrolledFingerprint, verifyFingerprint } from '../../services/fingerprint.js';
import {
  LOCK_DELAY_MINUTES,
  MAX_PIN_ATTEMPTS,
  removeLock,
  setPin,
  setUsesFingerprint,
  useAppLockStore,
} from '../../stores/appLockStore.js';
import { NewPinPad } from './NewPinPad.js';

const EXPLANATION =
  `Qistwar locks when it starts, and after ${LOCK_DELAY_MINUTES} minutes away from it. ` +
  `${MAX_PIN_ATTEMPTS} wrong PINs sign you out. Signing out turns the lock off.`;

async function changeFingerprintUse(usesFingerprint) {
  if (!usesFingerprint || (await verifyFingerprint())) await setUsesFingerprint(usesFingerprint);
}

function LockOptions({ lock, onChoosePin }) {
  const [canUseFingerprint, setCanUseFingerprint] = useState(false);

  useEffect(() => {
    hasEnrolledFingerprint().then(setCanUseFingerprint, showErrorToast);
  }, []);

  return (
    <>
      <Card bodyClassName="py-1">
        <RowList>
          <SwitchRow
            icon="keypad-outline"
            title="Lock with a PIN"
            value={Boolean(lock)}
            onChange={(isOn) => (isOn ? onChoosePin() : removeLock().catch(showErrorToast))}
          />
          {lock && canUseFingerprint && (
            <SwitchRow
              icon="finger-print"
              title="Unlock with fingerprint"
              subtitle="Any finger saved on this phone"
              value={Boolean(lock.usesFingerprint)}
              onChange={(isOn) => changeFingerprintUse(isOn).catch(showErrorToast)}
            />
          )}
          {lock && <ListRow icon="create-outline" title="Change PIN" onPress={onChoosePin} />}
        </RowList>
      </Card>
      <Notice message={EXPLANATION} />
    </>
  );
}

export function AppLockScreen() {
  const lock = useAppLockStore((state) => state.lock);
  const [step, setStep] = useState(lock ? 'verify' : 'options');

  async function savePin(pin) {
    await setPin(pin);
    showToast('PIN saved');
    setStep('options');
  }

  return (
    <Screen title="App lock" width="form">
      {step === 'verify' && (
        <PinCheck title="Enter your current PIN" onVerified={() => setStep('options')} />
      )}
      {step === 'options' && <LockOptions lock={lock} onChoosePin={() => setStep('choose')} />}
      {step === 'choose' && <NewPinPad onChosen={savePin} />}
    </Screen>
  );
}
