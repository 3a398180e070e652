import { useEffect } from 'react';

/** Calls `onTrigger` on Ctrl+K or Command+K, unless a dialog has the focus. */
export function useSearchShortcut(onTrigger) {
  useEffect(() => {
    function handleKeyDown(event) {
      // `code` names the physical key, so the shortcut also works with an Urdu keyboard layout.
      const isShortcut = event.code === 'KeyK' && (event.ctrlKey || event.metaKey);
      if (!isShortcut || event.target.closest('[aria-modal]')) return;
      event.preventDefault();
      onTrigger();
    }

    // react-native-web stops a text field's key events from bubbling.
    const options = { capture: true };
    document.addEventListener('keydown', handleKeyDown, options);
    return () => document.removeEventListener('keydown', handleKeyDown, options);
  }, [onTrigger]);
}
