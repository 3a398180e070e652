import { twMerge } from 'tailwind-merge';
import { Text } from './Text.js';
import { Touchable } from './Touchable';
import { View } from './View';

/** `onPress` covers the body only, so that `footer` may hold buttons of its own. */
export function Card({
  title,
  action,
  footer,
  onPress,
  isSelected = false,
  className,
  bodyClassName,
  children,
  ...bodyProps
}) {
  const Body = onPress ? Touchable : View;
  return (
    <View
      className={twMerge(
        'rounded-xl border bg-card',
        isSelected ? 'border-primary' : 'border-line',
        className,
      )}
    >
      <Body
        {...(onPress && { onPress })}
        className={twMerge('grow gap-3 rounded-xl p-4', bodyClassName)}
        {...bodyProps}
      >
        {title ? (
          <View className="flex-row items-center gap-3">
            <Text role="heading" aria-level={2} variant="strong" className="flex-1">
              {title}
            </Text>
            {action ? <View className="-my-2.5 flex-row items-center gap-2">{action}</View> : null}
          </View>
        ) : null}
        {children}
      </Body>
      {footer ? (
        <View className="mx-4 flex-row flex-wrap items-center gap-2 border-t border-line py-3">
          {footer}
        </View>
      ) : null}
    </View>
  );
}
