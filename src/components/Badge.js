import { twMerge } from 'tailwind-merge';
import { TONES } from '../styles/tones.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './View';

export function Badge({ label, tone = 'neutral', icon, className }) {
  // The outer row keeps the pill at its content's size in both row and column parents.
  return (
    <View className={twMerge('flex-row items-center', className)}>
      <View
        className={twMerge(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          TONES[tone].tint,
        )}
      >
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="small" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
