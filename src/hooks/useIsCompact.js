import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WINDOW_WIDTH = 600;

/** True at a phone's width, where a row of buttons has no room for their labels. */
export function useIsCompact() {
  return useWindowDimensions().width < MIN_TABLET_WINDOW_WIDTH;
}
