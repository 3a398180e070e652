import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable';

const SIZES = {
  regular: { frame: 'min-h-12 gap-2 px-4', text: 'text-base', iconSize: 20 },
  small: { frame: 'min-h-11 min-w-11 gap-1.5 px-3', text: 'text-sm', iconSize: 18 },
};

/** While a promise returned by `onPress` is pending, the button spins and ignores presses. */
export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  className,
  ...touchableProps
}) {
  const [isPending, setIsPending] = useState(false);
  const { background, text, color } = BUTTON_VARIANTS[variant];
  const isBusy = isLoading || isPending;

  // A busy button is not disabled, because a disabled one loses the keyboard focus.
  function handlePress() {
    if (isBusy) return;
    const result = onPress();
    if (typeof result?.finally !== 'function') return;
    setIsPending(true);
    result.finally(() => setIsPending(false));
  }

  return (
    <Touchable
      onPress={handlePress}
      disabled={disabled}
      aria-busy={isBusy}
      className={twMerge(
        'flex-row items-center justify-center rounded-xl py-2',
        SIZES[size].frame,
        background,
        disabled && 'opacity-50',
        className,
      )}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size={SIZES[size].iconSize} color={color} />}
      {!isBusy && icon && <Icon name={icon} size={SIZES[size].iconSize} color={color} />}
      <Text className={twMerge('shrink text-center font-semibold', SIZES[size].text, text)}>
        {title}
      </Text>
    </Touchable>
  );
}
