import { twMerge } from 'tailwind-merge';
import { Text } from './Text.js';
import { Touchable } from './Touchable';
import { View } from './View';

export function SegmentedControl({ label, options, value, onChange, className }) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={twMerge('flex-row rounded-xl bg-fill p-0.5', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={twMerge(
              'min-h-11 flex-1 items-center justify-center rounded-[10px] border px-2',
              isSelected ? 'border-line bg-card' : 'border-transparent bg-transparent',
            )}
          >
            <Text
              variant="label"
              tone={isSelected ? 'primary' : 'neutral'}
              className="text-center font-semibold"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
