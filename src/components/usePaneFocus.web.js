import { useRef } from 'react';
import { isEscapeInside, listTabStops } from './domKeyboard.js';

/** Moves the keyboard focus to a SplitView's secondary pane, and back again on Escape. */
export function usePaneFocus() {
  const primaryRef = useRef(null);
  const secondaryRef = useRef(null);
  const openerRef = useRef(null);

  function focusSecondary() {
    openerRef.current = document.activeElement;
    // A button that was clicked or tapped does not match, and keeps the focus.
    if (openerRef.current.matches(':focus-visible')) secondaryRef.current?.focus();
  }

  function findReturnTarget() {
    if (openerRef.current?.isConnected) return openerRef.current;
    // The opener's row has left the list, or a URL opened the pane.
    const primary = primaryRef.current;
    return primary.querySelector('[aria-current="true"]') ?? listTabStops(primary)[0];
  }

  function handleKeyDown(event) {
    if (!isEscapeInside(event)) return;
    findReturnTarget()?.focus();
    openerRef.current = null;
  }

  return {
    focusSecondary,
    primaryProps: { ref: primaryRef },
    secondaryProps: { ref: secondaryRef, tabIndex: -1, onKeyDown: handleKeyDown },
  };
}
