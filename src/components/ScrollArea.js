import { RefreshControl, ScrollView } from 'react-native';
import { colors } from '../styles/theme.js';

/** Fills its parent and scrolls vertically, with pull-to-refresh when `onRefresh` is given. */
export function ScrollArea({ onRefresh, isRefreshing = false, ...scrollProps }) {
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
    />
  );
}
