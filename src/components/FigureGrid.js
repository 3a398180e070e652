import chunk from 'lodash/chunk.js';
import { Children } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';

/** Lays its children out two across, or `wideColumnCount` across in a wide window. */
export function FigureGrid({ wideColumnCount = 4, className, children }) {
  const rows = chunk(Children.toArray(children), useIsWide() ? wideColumnCount : 2);
  return (
    <View className={twMerge('gap-3', className)}>
      {rows.map((cells) => (
        <View key={cells[0].key} className="flex-row gap-3">
          {cells.map((cell) => (
            <View key={cell.key} className="flex-1">
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
