import { useIsFocused } from '@react-navigation/native';
import { View } from '../components/View';

// The navigators toggle `pointer-events`. Inheriting it would restyle every element of the screen.
const SCENE_CLASSES = 'flex-1 web:pointer-events-auto';
// `visibility` is inherited too, so it is only the fallback for older browsers.
const HIDING_CLASS = CSS.supports('content-visibility', 'hidden')
  ? 'web:[content-visibility:hidden]'
  : 'web:invisible';
const HIDDEN_SCENE_CLASSES = `${SCENE_CLASSES} ${HIDING_CLASS}`;

/**
 * Keeps the keyboard out of a hidden screen and lets the browser skip its styles and layout.
 * With `display: none`, lists would measure their rows as 0 high and mount more on each return.
 */
function Scene({ children }) {
  return <View className={useIsFocused() ? SCENE_CLASSES : HIDDEN_SCENE_CLASSES}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export function renderScene({ children }) {
  return <Scene>{children}</Scene>;
}
