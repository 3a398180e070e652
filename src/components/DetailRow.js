import { isValidElement } from 'react';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text.js';
import { View } from './View';

export function DetailRow({
  label,
  value,
  isTotal = false,
  tone = isTotal ? 'primary' : undefined,
  className,
}) {
  return (
    <View
      className={twMerge(
        'flex-row justify-between gap-4',
        isTotal && 'items-center border-t border-line pt-3',
        className,
      )}
    >
      <Text variant={isTotal ? 'strong' : 'caption'} className="flex-1">
        {label}
      </Text>
      <View className="max-w-[65%] items-end">
        {isValidElement(value) ? (
          value
        ) : (
          <Text
            selectable
            variant="label"
            tone={tone}
            className={twMerge('max-w-full text-right', isTotal && 'font-bold text-lg')}
          >
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}
