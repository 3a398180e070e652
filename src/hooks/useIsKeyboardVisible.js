import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const isKeyboardVisible = () => Keyboard.isVisible();

/** True while the on-screen keyboard is open. Always false on web. */
export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, isKeyboardVisible);
}
