import { twMerge } from 'tailwind-merge';
import { Text } from './Text.js';
import { useIsWide } from '../hooks/useIsWide.js';
import { View } from './View';

/** Hidden from screen readers, because the screen's subtitle names the step. */
export function StepIndicator({ steps, stepIndex }) {
  const isWide = useIsWide();
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {steps.map(({ title }, index) => (
        <View key={title} className="flex-1 gap-1.5">
          <View
            className={twMerge('h-1 rounded-full', index <= stepIndex ? 'bg-primary' : 'bg-line')}
          />
          {isWide && (
            <Text
              variant="small"
              tone={index === stepIndex ? 'primary' : undefined}
              className="font-medium"
            >
              {title}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
