import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { Pill } from './Pill.js';

/** Scrolls sideways on a phone. Wraps in a wide window, where a mouse cannot swipe. */
export const PillFilter = memo(function PillFilter({ label, options, value, onChange, className }) {
  const isWide = useIsWide();
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row gap-2', isWide && 'flex-wrap')}
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (isWide) return <View className={className}>{pills}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={twMerge('-mx-5 -my-1 shrink-0 grow-0', className)}
      contentContainerClassName="px-5 py-1"
    >
      {pills}
    </ScrollView>
  );
});
