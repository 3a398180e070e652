import { twMerge } from 'tailwind-merge';
import { COLUMN_CLASSES } from '../styles/widths.js';
import { ScrollArea } from './ScrollArea';
import { View } from './View';

/** A scrolling column with the screen margin, and pull-to-refresh when `onRefresh` is given. */
export function ScrollBody({ width = 'content', className, children, ...scrollProps }) {
  return (
    <ScrollArea {...scrollProps}>
      <View className={twMerge('grow gap-3 p-5', COLUMN_CLASSES[width], className)}>
        {children}
      </View>
    </ScrollArea>
  );
}
