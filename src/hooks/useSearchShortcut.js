/** Does nothing on Android, where React Native reports no key events outside a text field. */
export function useSearchShortcut() {}
