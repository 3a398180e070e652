import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isPending, needsAttention } from '../stores/outbox/outboxItem.js';
import { useWorkspace } from './useWorkspace.js';

function useOutboxItems(predicate) {
  const selectItems = useShallow(({ items }) => items.filter(predicate));
  return useStore(useWorkspace().outbox.store, selectItems);
}

/** The changes that are waiting to be sent, in sending order. */
export const usePendingItems = () => useOutboxItems(isPending);

/** The changes that the server refused. */
export const useRefusedItems = () => useOutboxItems(needsAttention);

/** Returns the Outbox item with this id, whose `payload` is the body that was saved, or undefined. */
export const useOutboxItem = (id) => useOutboxItems((item) => item.id === id)[0];
