import { useState } from 'react';
import { View } from 'react-native';

let animationModule = null;

/** Reanimated is a fifth of the portal's JavaScript, so it is loaded after sign-in. */
export async function loadSlideAnimation() {
  animationModule = await import('./AnimatedSlideIn.js');
}

/** An AnimatedSlideIn, or a plain View when it mounts before `loadSlideAnimation` has finished. */
export function SlideIn({ offsetY, ...viewProps }) {
  const [AnimatedSlideIn] = useState(() => animationModule?.AnimatedSlideIn);
  if (!AnimatedSlideIn) return <View {...viewProps} />;
  return <AnimatedSlideIn offsetY={offsetY} {...viewProps} />;
}
