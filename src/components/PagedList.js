import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { QueryView } from './QueryView.js';
import { View } from './View';

// FlashList anchors the first visible row by default, which hides a row added at the top.
const SCROLL_ANCHORING = { disabled: true };
// FlashList's default on Android. On web it is twice that, which doubles the rows to paint.
const DRAW_DISTANCE = 250;

const getItemId = (item) => item.id;

/**
 * A virtualized list of a `usePagedQuery` result, with its loading, error and empty states.
 * It scrolls to the top when `resetKey` changes.
 */
export function PagedList({
  query,
  renderItem,
  empty,
  header,
  footer,
  keyExtractor = getItemId,
  width = 'content',
  resetKey,
  ref,
  ...listProps
}) {
  const columnClasses = twMerge('px-5', COLUMN_CLASSES[width]);
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      data={query.items}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => (
        <View className={twMerge('pb-3', columnClasses)}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <View className={twMerge('gap-3 pt-5', header && 'pb-3', columnClasses)}>{header}</View>
      }
      ListEmptyComponent={
        <View className={columnClasses}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View className="pb-2">
          {query.hasMore && (
            <View className="h-5">
              {query.isLoadingMore && (
                <ActivityIndicator aria-label="Loading more" color={colors.primary.DEFAULT} />
              )}
            </View>
          )}
          {footer ? <View className={twMerge('gap-3 py-3', columnClasses)}>{footer}</View> : null}
        </View>
      }
      onEndReached={query.hasMore ? query.loadMore : undefined}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
