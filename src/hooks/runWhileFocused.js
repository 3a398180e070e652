/**
 * Calls `start()` whenever the screen of `navigation` gains the focus, and the function that it
 * returned when the screen loses it. Unlike useIsFocused, it renders nothing again. Without a
 * `navigation`, as outside every screen, it starts at once. Returns the function that ends it all.
 */
export function runWhileFocused(navigation, start) {
  if (!navigation) return start();
  let stop = navigation.isFocused() ? start() : null;

  function handleFocus() {
    stop ??= start();
  }

  function handleBlur() {
    stop?.();
    stop = null;
  }

  const removeFocusListener = navigation.addListener('focus', handleFocus);
  const removeBlurListener = navigation.addListener('blur', handleBlur);
  return () => {
    removeFocusListener();
    removeBlurListener();
    handleBlur();
  };
}
