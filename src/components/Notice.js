import { twMerge } from 'tailwind-merge';
import { TONES } from '../styles/tones.js';
import { isolatePhrases } from './bidiText.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable';
import { View } from './View';

export const TONE_ICONS = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** With `onPress`, the whole notice is a button. */
export function Notice({ tone = 'primary', icon, title, message, onPress, className, children }) {
  const Frame = onPress ? Touchable : View;
  const role = tone === 'danger' ? 'alert' : 'status';
  return (
    <Frame
      {...(onPress ? { onPress } : { role })}
      aria-live="polite"
      className={twMerge('gap-3 rounded-xl p-3', TONES[tone].tint, className)}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} className="h-5 justify-center" />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" tone={tone} className="font-semibold">
              {isolatePhrases(title)}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" tone={tone}>
              {isolatePhrases(message)}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone={tone} className="self-center" />}
      </View>
      {children}
    </Frame>
  );
}
