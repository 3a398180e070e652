import { useEffect } from 'react';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
