import { Children } from 'react';
import { View } from './View';

/** Draws a hairline between its children. */
export function RowList({ className, children }) {
  return (
    <View className={className}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index === 0 ? 'border-line' : 'border-t border-line'}>
          {row}
        </View>
      ))}
    </View>
  );
}
