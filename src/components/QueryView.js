import { twMerge } from 'tailwind-merge';
import { EmptyState } from './EmptyState.js';
import { getErrorMessage } from './getErrorMessage.js';
import { Skeleton } from './Skeleton.js';
import { View } from './View';

function describeError(error) {
  if (error.isOffline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      title: 'No connection',
      message: 'Connect to the internet to see this.',
    };
  }
  if (error.status === 404) {
    return { icon: 'search-outline', tone: 'neutral', title: 'Not found', message: error.message };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Could not load this',
    message: getErrorMessage(error),
  };
}

/** Renders `children(data)`, or else the query's loading or error state, styled by `className`. */
export function QueryView({ query, skeletonRowCount, hasFigures, className, children }) {
  if (query.data) return children(query.data);
  return (
    <View className={twMerge('grow', className)}>
      {query.error ? (
        <EmptyState {...describeError(query.error)} actionLabel="Retry" onAction={query.refresh} />
      ) : (
        <Skeleton rowCount={skeletonRowCount} hasFigures={hasFigures} />
      )}
    </View>
  );
}
