import { useEffect } from 'react';
import { navigationRef } from './navigationRef.js';

function updateTitle() {
  const title = navigationRef.current?.getCurrentOptions()?.title;
  document.title = title ? `${title} · Qistwar` : 'Qistwar';
}

/**
 * Names the browser's tab after the focused screen. The container's `documentTitle` does so before
 * the URL changes, which renames the previous history entry and delays the new screen's paint.
 */
export function useDocumentTitle() {
  useEffect(() => {
    let timer = setTimeout(updateTitle);
    const removeListener = navigationRef.addListener('options', () => {
      clearTimeout(timer);
      timer = setTimeout(updateTitle);
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, []);
}
