import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from './useWorkspace.js';

function selectStatus({ book }) {
  return (
    book && { accountCount: book.accounts.size, isPartial: book.isPartial, syncedAt: book.syncedAt }
  );
}

/** Returns `{ accountCount, isPartial, syncedAt }` of the offline book, or null before its download. */
export function useBookStatus() {
  return useStore(useWorkspace().offlineBook.store, useShallow(selectStatus));
}
