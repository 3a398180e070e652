import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 1024;

/** True when the window has room for two panes side by side. */
export function useIsWide() {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
