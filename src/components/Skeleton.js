import { LinearGradient } from 'expo-linear-gradient';
import times from 'lodash/times.js';
import { View } from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { twMerge } from 'tailwind-merge';
import { colors } from '../styles/theme.js';
import { Card } from './Card.js';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);
const SHIMMER_COLORS = [colors.fill, colors.line, colors.fill];

function Shimmer({ width, height }) {
  return (
    <ShimmerPlaceholder
      width={width}
      height={height}
      shimmerColors={SHIMMER_COLORS}
      isInteraction={false}
      style={{ borderRadius: height / 2 }}
    />
  );
}

export function Skeleton({ rowCount = 4, className }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={twMerge('gap-3', className)}
    >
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
