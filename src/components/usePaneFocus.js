const PANE_FOCUS = { focusSecondary() {} };

/** Does nothing on Android, where React Native reports no key events outside a text field. */
export function usePaneFocus() {
  return PANE_FOCUS;
}
