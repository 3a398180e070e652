import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

/** Moves its children into position on mount, from `offsetY` points below. */
export function AnimatedSlideIn({ offsetY, style, children }) {
  const translateY = useSharedValue(offsetY);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, { duration: DURATION_MS }));
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
