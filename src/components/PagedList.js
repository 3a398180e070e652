import { useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { QueryView } from './QueryView.js';
import { View } from './View';
import { VirtualList } from './VirtualList';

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
}) {
  const columnClasses = twMerge('px-5', COLUMN_CLASSES[width]);
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <VirtualList
      ref={listRef}
      items={query.items}
      keyExtractor={keyExtractor}
      renderItem={renderItem}
      columnClassName={columnClasses}
      header={
        <View className={twMerge('gap-3 pt-5', header && 'pb-3', columnClasses)}>{header}</View>
      }
      empty={
        <View className={columnClasses}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      footer={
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
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    />
  );
}
