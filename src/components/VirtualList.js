import { FlashList } from '@shopify/flash-list';
import { twMerge } from 'tailwind-merge';
import { View } from './View';

// FlashList anchors the first visible row by default, which hides a row added at the top.
const SCROLL_ANCHORING = { disabled: true };

/** Mounts only the rows near the viewport. Pass `onEndReached` only while more items can load. */
export function VirtualList({
  items,
  keyExtractor,
  renderItem,
  columnClassName,
  header,
  empty,
  footer,
  onEndReached,
  onRefresh,
  isRefreshing,
  ref,
}) {
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => (
        <View className={twMerge('pb-3', columnClassName)}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onRefresh={onRefresh}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}
