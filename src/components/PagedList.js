import { useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';
import { QueryView } from './QueryView.js';
import { View } from './View';
import { VirtualList } from './VirtualList';

const getItemId = (item) => item.id;

function NextPageStatus({ query, className }) {
  if (query.error && query.data?.nextCursor) {
    return (
      <View className={twMerge('pb-3', className)}>
        <Notice tone="warning" title="Could not load the rest of this list">
          <Button variant="secondary" size="small" title="Retry" onPress={query.refresh} />
        </Notice>
      </View>
    );
  }
  if (!query.hasMore) return null;
  return (
    <View className="h-5">
      {query.isLoadingMore && (
        <ActivityIndicator aria-label="Loading more" color={colors.primary.DEFAULT} />
      )}
    </View>
  );
}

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
          <NextPageStatus query={query} className={columnClasses} />
          {footer ? <View className={twMerge('gap-3 py-3', columnClasses)}>{footer}</View> : null}
        </View>
      }
      onEndReached={query.hasMore ? query.loadMore : undefined}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    />
  );
}
