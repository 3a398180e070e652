import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/** Closes the open confirmation, if any, and resolves its promise with `isConfirmed`. */
export function resolveConfirmation(isConfirmed) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/**
 * Opens a dialog with `{ title, message, confirmLabel, cancelLabel, tone, icon }` and resolves with
 * true when the user confirms.
 */
export function confirmAction(options) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}
