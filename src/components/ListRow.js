import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { Avatar } from './Avatar.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable';
import { View } from './View';

/** `right` is inside the pressable area; `action` is beside it and may be a button. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  left,
  right,
  value,
  action,
  onPress,
  className,
  ...bodyProps
}) {
  const Body = onPress ? Touchable : View;
  return (
    <View className={twMerge('flex-row items-center gap-2', className)}>
      <Body
        {...(onPress && { onPress })}
        className="min-h-14 flex-1 flex-row items-center gap-3 rounded-lg py-2.5"
        {...bodyProps}
      >
        {left}
        {icon && <Avatar icon={icon} tone={tone} size={40} />}
        <View className="flex-1">
          <Text className={twMerge('font-medium', tone === 'danger' && onPress && 'text-danger')}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text variant="label" tone="neutral" className="max-w-[50%] text-right">
            {value}
          </Text>
        ) : null}
        {right}
        {onPress && !action ? (
          <Icon name="chevron-forward" size={18} color={colors.muted.DEFAULT} />
        ) : null}
      </Body>
      {action}
    </View>
  );
}
