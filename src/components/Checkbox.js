import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable';

export function Checkbox({ label, isChecked, onChange, className, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={twMerge('min-h-11 min-w-11 flex-row items-center gap-3 rounded-lg', className)}
      {...touchableProps}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isChecked ? 'primary' : 'neutral'}
      />
      <Text className="shrink">{label}</Text>
    </Touchable>
  );
}
