import { twMerge } from 'tailwind-merge';
import { TONES } from '../styles/tones.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './View';

const LARGE_SIZE = 56;

/** Latin initials only: two Urdu letters would join and read as a word. */
function getInitials(name) {
  const initials = name.toUpperCase().match(/\b[A-Z]/g) ?? [];
  return initials.length > 1 ? initials[0] + initials.at(-1) : initials[0];
}

export function Avatar({ name = '', icon = 'person', tone = 'primary', size = 44, className }) {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className={twMerge('items-center justify-center rounded-full', TONES[tone].tint, className)}
      style={{ width: size, height: size }}
    >
      {initials ? (
        <Text
          variant={size >= LARGE_SIZE ? 'heading' : 'label'}
          tone={tone}
          className="font-semibold"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
      )}
    </View>
  );
}
