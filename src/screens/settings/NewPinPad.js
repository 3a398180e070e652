import { useState } from 'react';
import { PinPad } from '../../components/settings/PinPad.js';

/** Asks for a new PIN twice, and calls `onChosen(pin)` when both match. */
export function NewPinPad({ onChosen }) {
  const [{ firstPin, error }, setEntry] = useState({});

  async function acceptPin(pin) {
    if (!firstPin) setEntry({ firstPin: pin });
    else if (pin === firstPin) await onChosen(pin);
    else setEntry({ error: 'The two PINs did not match. Start again.' });
  }

  return (
    <PinPad
      title={firstPin ? 'Enter it again' : 'Choose a PIN'}
      error={error}
      onComplete={acceptPin}
    />
  );
}
