import { LinearGradient } from 'expo-linear-gradient';
import times from 'lodash/times.js';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { twMerge } from 'tailwind-merge';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused.js';
import { colors } from '../styles/theme.js';
import { Card } from './Card.js';
import { FigureGrid } from './FigureGrid.js';
import { View } from './View';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);
const SHIMMER_COLORS = [colors.fill, colors.line, colors.fill];

/** A hidden screen renders no response, so its shimmers would otherwise animate until it returns. */
function Shimmer({ width, height }) {
  const isFocused = useIsScreenFocused();
  return (
    <ShimmerPlaceholder
      // A stopped animation loop does not start again, so the placeholder is mounted anew.
      key={isFocused}
      stopAutoRun={!isFocused}
      width={width}
      height={height}
      shimmerColors={SHIMMER_COLORS}
      isInteraction={false}
      style={{ borderRadius: height / 2 }}
    />
  );
}

function FigureShimmers() {
  return (
    <FigureGrid>
      {times(4, (index) => (
        <Card key={index} bodyClassName="overflow-hidden">
          <Shimmer width={72} height={14} />
          <Shimmer width={110} height={26} />
          <Shimmer width={88} height={12} />
        </Card>
      ))}
    </FigureGrid>
  );
}

/** Placeholder rows. With `hasFigures`, placeholders for a FigureGrid come before them. */
export function Skeleton({ rowCount = 4, hasFigures = false, className }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={twMerge('gap-3', className)}
    >
      {hasFigures && <FigureShimmers />}
      {times(rowCount, (index) => (
        <Card key={index} bodyClassName="flex-row items-center overflow-hidden">
          <Shimmer width={44} height={44} />
          <View className="gap-2.5">
            <Shimmer width={180} height={14} />
            <Shimmer width={110} height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}
