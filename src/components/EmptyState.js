import { twMerge } from 'tailwind-merge';
import { Avatar } from './Avatar.js';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { View } from './View';

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  className,
  children,
}) {
  return (
    <View className={twMerge('grow items-center justify-center gap-2 px-5 py-10', className)}>
      <Avatar icon={icon} tone={tone} size={80} className="mb-2" />
      <Text role="heading" aria-level={2} className="text-center font-semibold text-xl">
        {title}
      </Text>
      {message ? <Text className="max-w-dialog text-center text-muted">{message}</Text> : null}
      <View className="mt-3 w-full max-w-72 gap-2">
        {actionLabel && onAction ? <Button title={actionLabel} onPress={onAction} /> : null}
        {children}
      </View>
    </View>
  );
}
