import { RefreshControl, ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { View } from './View';

/** A scrolling column with the screen margin, and pull-to-refresh when `onRefresh` is given. */
export function ScrollBody({
  width = 'content',
  onRefresh,
  isRefreshing = false,
  className,
  children,
  ...scrollProps
}) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            colors={[colors.primary.DEFAULT]}
          />
        )
      }
      {...scrollProps}
    >
      <View className={twMerge('grow gap-3 p-5', COLUMN_CLASSES[width], className)}>
        {children}
      </View>
    </ScrollView>
  );
}
