import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../Icon.js';
import { Pill } from '../Pill.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { FieldFrame } from './FieldFrame.js';

function Tile({ label, icon, isSelected, onPress }) {
  const tone = isSelected ? 'primary' : 'neutral';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={twMerge(
        'min-h-12 flex-1 items-center justify-center gap-1 rounded-xl border-2 px-1 py-2.5',
        isSelected ? 'border-primary bg-primary-tint' : 'border-line bg-card',
      )}
    >
      {icon && <Icon name={icon} size={24} tone={tone} />}
      <View className="grow justify-center">
        <Text variant="label" tone={tone} className="text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A radio group, drawn as wrapping pills or as one row of tiles. */
export function ChoiceGroup({ label, options, value, onChange, variant = 'pills', ...frameProps }) {
  const Option = variant === 'tiles' ? Tile : Pill;
  return (
    <FieldFrame label={label} {...frameProps}>
      <View
        role="radiogroup"
        aria-label={label}
        className={twMerge('flex-row gap-2', variant === 'pills' && 'flex-wrap')}
      >
        {options.map((option) => (
          <Option
            key={String(option.value)}
            {...option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
