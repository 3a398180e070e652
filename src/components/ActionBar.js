import { twMerge } from 'tailwind-merge';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { View } from './View';

export function ActionBar({
  title,
  caption,
  actionLabel,
  onAction,
  isLoading,
  disabled,
  className,
}) {
  return (
    <View
      className={twMerge(
        'flex-row items-center gap-3 rounded-2xl bg-bar py-2.5 pl-4 pr-2.5',
        className,
      )}
    >
      <View aria-live="polite" className="flex-1">
        <Text variant="strong" numberOfLines={2} className="text-white">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={2} className="text-outline">
            {caption}
          </Text>
        ) : null}
      </View>
      <Button
        variant="inverse"
        title={actionLabel}
        onPress={onAction}
        isLoading={isLoading}
        disabled={disabled}
        className="px-5"
      />
    </View>
  );
}
