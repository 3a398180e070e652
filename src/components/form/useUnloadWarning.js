/** Android has no page to reload or close. */
export function useUnloadWarning() {}
