import { useState } from 'react';
import { twMerge } from 'tailwind-merge';
import { PIN_LENGTH } from '../../stores/appLockStore.js';
import { Icon } from '../Icon.js';
import { showErrorToast } from '../showToast.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable';
import { View } from '../View';

const KEY_CLASSES = 'h-16 w-16 items-center justify-center rounded-full';

function PinDots({ digitCount }) {
  return (
    <View
      accessible
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      className="flex-row gap-4 pt-3"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={twMerge(
            'h-4 w-4 rounded-full border-2',
            index < digitCount ? 'border-primary bg-primary' : 'border-outline',
          )}
        />
      ))}
    </View>
  );
}

function IconKey({ icon, label, onPress }) {
  if (!onPress) return <View className={KEY_CLASSES} />;
  return (
    <Touchable aria-label={label} onPress={onPress} className={KEY_CLASSES}>
      <Icon name={icon} size={30} />
    </Touchable>
  );
}

/** A keypad that calls `onComplete(pin)` with the last digit, and then clears itself. */
export function PinPad({ title, error, onComplete, onFingerprintPress }) {
  const [pin, setPin] = useState('');
  const isComplete = pin.length === PIN_LENGTH;

  async function changePin(nextPin) {
    if (isComplete) return;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    await onComplete(nextPin).catch(showErrorToast);
    setPin('');
  }

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      onPress={() => changePin(pin + digit)}
      className={twMerge(KEY_CLASSES, 'border border-line bg-card')}
    >
      <Text className="font-semibold text-2xl">{digit}</Text>
    </Touchable>
  );

  return (
    <View className="items-center gap-3">
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <PinDots digitCount={pin.length} />
      <Text aria-live="polite" variant="label" tone="danger" className="min-h-10 text-center">
        {error}
      </Text>
      <View className="w-64 flex-row flex-wrap justify-center gap-x-6 gap-y-3">
        {[...'123456789'].map(renderDigitKey)}
        <IconKey icon="finger-print" label="Use fingerprint" onPress={onFingerprintPress} />
        {renderDigitKey('0')}
        <IconKey
          icon="backspace-outline"
          label="Delete digit"
          onPress={() => changePin(pin.slice(0, -1))}
        />
      </View>
    </View>
  );
}
