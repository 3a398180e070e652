import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../services/createMutex.js';
import { createOutboxStorage } from './createOutboxStorage.js';
import { isPending, needsAttention } from './outboxItem.js';

const listPendingIds = (items) => items.filter(isPending).map((item) => item.id);

/**
 * One user's Outbox items in sending order, in memory and in storage. `store` holds `items` and a
 * `revision` that rises whenever the set of pending items changes.
 */
export function createOutboxQueue({ storage, userId, businessId }) {
  const store = createStore(() => ({ items: [], revision: 0 }));
  const itemStorage = createOutboxStorage(storage, userId);
  const runExclusive = createMutex();

  const getItems = () => store.getState().items;
  const findItem = (id) => getItems().find((item) => item.id === id);

  function setItems(unsortedItems) {
    const items = sortBy(unsortedItems, 'sequence', 'createdAt');
    const isSamePending = isEqual(listPendingIds(items), listPendingIds(getItems()));
    store.setState(({ revision }) => ({
      items,
      revision: isSamePending ? revision : revision + 1,
    }));
  }

  /** An item still marked `isSubmitting` may have been left by a killed app or a closed tab. */
  async function readStoredItems() {
    return (await itemStorage.loadItems()).map((item) => ({ ...item, isSubmitting: false }));
  }

  async function loadItems() {
    setItems(await readStoredItems());
  }

  /** Takes in what other tabs have queued, corrected or discarded. */
  async function reloadItems() {
    // This tab's book may already include a sent item, which would then count twice.
    const canAdopt = (item) => item.businessId === businessId && item.status !== 'sent';
    const storedItems = (await readStoredItems()).filter(
      (item) => canAdopt(item) || findItem(item.id),
    );
    // An item that another tab has sent stays, because this tab's book may not include it yet.
    const activeItems = getItems().filter((item) => !needsAttention(item));
    setItems(unionBy(activeItems, storedItems, 'id'));
  }

  /** Puts `item` last, replacing one with its id. Throws, and changes nothing, if storage fails. */
  async function addItem(item) {
    const sequencedItem = { ...item, sequence: (getItems().at(-1)?.sequence ?? 0) + 1 };
    try {
      await itemStorage.saveItem(sequencedItem);
    } catch (error) {
      if (!findItem(item.id)) await itemStorage.removeItem(item.id);
      throw error;
    }
    setItems(unionBy([sequencedItem], getItems(), 'id'));
  }

  // If an update or a removal is not stored, the item is sent again after a restart, and the server
  // recognizes the repeat.
  async function updateItem(id, changes) {
    await itemStorage.updateItem(id, changes).catch(noop);
    setItems(getItems().map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  async function removeItem(id) {
    await itemStorage.removeItem(id).catch(noop);
    setItems(getItems().filter((item) => item.id !== id));
  }

  return {
    store,
    getItems,
    findItem,
    loadItems: () => runExclusive(loadItems),
    reloadItems: () => runExclusive(reloadItems),
    addItem: (item) => runExclusive(() => addItem(item)),
    updateItem: (id, changes) => runExclusive(() => updateItem(id, changes)),
    removeItem: (id) => runExclusive(() => removeItem(id)),
  };
}
