import chunk from 'lodash/chunk.js';
import { Children, createContext } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';

/** Lets the FigureCards of one grid share the font size that their longest value needs. */
export const LongestValueLengthContext = createContext(0);

/** Lays its children out two across, or `wideColumnCount` across in a wide window. */
export function FigureGrid({ wideColumnCount = 4, className, children }) {
  const cards = Children.toArray(children);
  const longestLength = Math.max(...cards.map(({ props }) => String(props.value ?? '').length));
  const rows = chunk(cards, useIsWide() ? wideColumnCount : 2);
  return (
    <View className={twMerge('gap-3', className)}>
      {rows.map((cells) => (
        <View key={cells[0].key} className="flex-row gap-3">
          {cells.map((cell) => (
            <View key={cell.key} className="flex-1">
              <LongestValueLengthContext value={longestLength}>{cell}</LongestValueLengthContext>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
