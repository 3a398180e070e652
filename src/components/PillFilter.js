import { memo } from 'react';
import { ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { RadioGroup } from './RadioGroup.js';
import { View } from './View';

/** Scrolls sideways on a phone. Wraps in a wide window, where a mouse cannot swipe. */
export const PillFilter = memo(function PillFilter({ className, ...groupProps }) {
  const isWide = useIsWide();
  const pills = <RadioGroup {...groupProps} className={isWide && 'flex-wrap'} />;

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
