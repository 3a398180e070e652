import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One option of a radio group, drawn as a round chip. */
export function Pill({ label, icon, count, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
        isSelected ? 'border-primary bg-primary' : 'border-line bg-fill',
      )}
    >
      {icon && (
        <Icon name={icon} size={16} color={isSelected ? colors.white : colors.muted.strong} />
      )}
      <Text variant="label" className={isSelected ? 'text-white' : 'text-muted-strong'}>
        {count === undefined ? label : [label, ` · ${count}`]}
      </Text>
    </Touchable>
  );
}
