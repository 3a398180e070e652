import { memo } from 'react';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable';
import { View } from './View';

const VARIANTS = {
  pills: {
    frame: 'min-h-11 min-w-11 flex-row gap-1.5 rounded-full border px-4 py-1',
    iconSize: 16,
    selected: { frame: 'border-primary bg-primary', text: 'text-white', color: colors.white },
    unselected: {
      frame: 'border-line bg-fill',
      text: 'text-muted-strong',
      color: colors.muted.strong,
    },
  },
  tiles: {
    frame: 'min-h-12 shrink grow basis-0 gap-1 rounded-xl border-2 px-1 py-2.5',
    iconSize: 24,
    selected: {
      frame: 'border-primary bg-primary-tint',
      text: 'text-primary',
      color: colors.primary.DEFAULT,
    },
    unselected: {
      frame: 'border-line bg-card',
      text: 'text-muted-strong',
      color: colors.muted.strong,
    },
  },
};

function RadioOption({ option, variant, isSelected, onPress, className }) {
  const { frame, iconSize, selected, unselected } = VARIANTS[variant];
  const state = isSelected ? selected : unselected;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.accessibleName}
      onPress={onPress}
      className={twMerge('items-center justify-center', frame, state.frame, className)}
    >
      {option.icon && <Icon name={option.icon} size={iconSize} color={state.color} />}
      {option.caption && (
        <Text variant="small" className={state.text}>
          {option.caption}
        </Text>
      )}
      <Text
        variant="label"
        className={twMerge(
          'my-auto shrink text-center',
          option.caption && 'font-semibold',
          state.text,
        )}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

/** A row of `options`, each `{ value, label, icon?, caption?, accessibleName? }`, as pills or tiles. */
export const RadioGroup = memo(function RadioGroup({
  label,
  options,
  value,
  onChange,
  variant = 'pills',
  className,
  optionClassName,
}) {
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('flex-row gap-2', className)}>
      {options.map((option) => (
        <RadioOption
          key={String(option.value)}
          option={option}
          variant={variant}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={optionClassName}
        />
      ))}
    </View>
  );
});
