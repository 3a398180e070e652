import chunk from 'lodash/chunk.js';
import { Children, createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsWide } from '../hooks/useIsWide.js';
import { MAX_FONT_SCALE } from './Text.js';
import { View } from './View';

// The most characters that a half-width card on a small phone holds at its smallest font size.
const MAX_HALF_WIDTH_LENGTH = 15;

/** Lets the FigureCards of one grid share the font size that their longest value needs. */
export const LongestValueLengthContext = createContext(0);

/**
 * Lays its children out two across, or `wideColumnCount` across in a wide window. They are stacked
 * where the system's font size would break an amount over two lines.
 */
export function FigureGrid({ wideColumnCount = 4, className, children }) {
  const cards = Children.toArray(children);
  const longestLength = Math.max(...cards.map(({ props }) => String(props.value ?? '').length));
  const scaledLength = longestLength * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const narrowColumnCount = scaledLength > MAX_HALF_WIDTH_LENGTH ? 1 : 2;
  const rows = chunk(cards, useIsWide() ? wideColumnCount : narrowColumnCount);
  return (
    <View className={twMerge('gap-3', className)}>
      {rows.map((cells) => (
        <View key={cells[0].key} className="flex-row gap-3">
          {cells.map((cell) => (
            <View key={cell.key} className="flex-1">
              <LongestValueLengthContext value={scaledLength}>{cell}</LongestValueLengthContext>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
