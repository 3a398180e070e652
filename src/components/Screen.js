import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { ScreenHeader } from './ScreenHeader.js';
import { ScrollBody } from './ScrollBody.js';
import { View } from './View';

/**
 * The frame of every screen. `variant` selects the header: 'stack' has a back button, 'tab' a large
 * title, 'pane' is for one side of a SplitView, and 'plain' has no header.
 */
export function Screen({
  title,
  subtitle,
  variant = 'stack',
  right,
  onBack,
  toolbar,
  footer,
  actionBar,
  scroll = true,
  width = 'content',
  className,
  children,
  ...scrollProps
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = variant === 'tab' || variant === 'pane';
  const columnClasses = COLUMN_CLASSES[width];

  return (
    <View
      className={twMerge('flex-1', footer ? 'bg-card' : 'bg-page')}
      style={{
        paddingTop: variant === 'plain' ? insets.top : 0,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      }}
    >
      {variant !== 'plain' && (
        <View className="border-b border-line bg-card" style={{ paddingTop: insets.top }}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            variant={variant}
            right={right}
            onBack={onBack}
          />
          {toolbar ? (
            <View className={twMerge('gap-3 px-5 pb-3', columnClasses)}>{toolbar}</View>
          ) : null}
        </View>
      )}
      <View className={twMerge('flex-1 bg-page', !scroll && className)}>
        {scroll ? (
          <ScrollBody width={width} className={className} {...scrollProps}>
            {children}
          </ScrollBody>
        ) : (
          children
        )}
      </View>
      {actionBar ? (
        <View className={twMerge('px-3 pb-3 pt-1', columnClasses)}>{actionBar}</View>
      ) : null}
      {footer ? (
        <View className="border-t border-line">
          <View className={twMerge('gap-2 px-5 py-3', columnClasses)}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
