import { useWindowDimensions } from 'react-native';
import { useIsWide } from './useIsWide.js';

const MIN_LARGE_WINDOW_WIDTH = 1280;

/** True in the smallest wide windows, where each of two panes is little wider than a phone. */
export function useHasNarrowPanes() {
  const { width } = useWindowDimensions();
  return useIsWide() && width < MIN_LARGE_WINDOW_WIDTH;
}
