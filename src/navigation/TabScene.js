import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/**
 * Keeps the keyboard out of a hidden tab on web. `display: none` would do that too, but lists would
 * then measure a width of 0 and lay out every row again on each return.
 */
export function TabScene({ children }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
