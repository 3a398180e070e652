import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from '../components/View';

// Hiding adds containment. A scene that always has it keeps its layout when it is shown again.
const SCENE_CLASSES = 'absolute inset-0 web:[contain:strict]';
// Every element of the screen inherits `visibility`, so it is only the fallback for older browsers.
const HIDING_CLASS = CSS.supports('content-visibility', 'hidden')
  ? 'web:[content-visibility:hidden]'
  : 'web:invisible';
const HIDDEN_SCENE_CLASSES = `${SCENE_CLASSES} -z-10 ${HIDING_CLASS}`;

const HostElementContext = createContext(null);

/**
 * Surrounds a navigator, and holds the elements of its screens beside the navigator's own views.
 * Those views toggle `pointerEvents`, which react-native-web implements with a `> *` selector, so
 * the browser would compute the style of every element inside them again on each navigation.
 */
export function SceneHost({ children }) {
  const [hostElement, setHostElement] = useState(null);
  return (
    <HostElementContext value={hostElement}>
      <View className="hidden">{hostElement && children}</View>
      <View ref={setHostElement} className="relative z-0 flex-1 bg-page" />
    </HostElementContext>
  );
}

/**
 * Keeps the keyboard and screen readers out of a hidden screen, and lets the browser skip it.
 * With `display: none`, lists would measure their rows as 0 high and mount more on each return.
 */
function Scene({ children }) {
  const isFocused = useIsFocused();
  return createPortal(
    <View aria-hidden={!isFocused} className={isFocused ? SCENE_CLASSES : HIDDEN_SCENE_CLASSES}>
      {children}
    </View>,
    useContext(HostElementContext),
  );
}

/** The `screenLayout` of a navigator inside a SceneHost. */
export function renderScene({ children }) {
  return <Scene>{children}</Scene>;
}
