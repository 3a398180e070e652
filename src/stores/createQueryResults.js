import { shallow } from 'zustand/vanilla/shallow';
import { isRefusal } from '../services/apiError.js';
import { applyOutbox, isLocalChange } from './book/applyOutbox.js';
import { readOffline } from './offlineReaders/readOffline.js';
import { isPending } from './outbox/outboxItem.js';

/** Returns `getMemoized(inputs, compute)`, which calls `compute` only when `inputs` have changed. */
function createMemo() {
  let last = null;
  return function getMemoized(inputs, compute) {
    if (!last || !shallow(last.inputs, inputs)) last = { inputs, value: compute() };
    return last.value;
  };
}

/** Decides, for each query, between the server's last response and the book with the Outbox. */
export function createQueryResults({ api, queryCache, offlineBook, outbox, member }) {
  const stores = [api.store, queryCache.store, offlineBook.store, outbox.store];
  const memoizeLocalState = createMemo();

  function getLocalState() {
    const book = offlineBook.getBook();
    const items = member ? outbox.getItems().filter(isLocalChange) : [];
    const inputs = [book, ...items.flatMap((item) => [item.payload, item.status])];
    return memoizeLocalState(inputs, () => applyOutbox(book, items, member));
  }

  /**
   * A total from the server cannot say whether it includes a pending change, and the book can. So a
   * response is shown only if nothing has been pending since it was requested.
   */
  function isResponseUsable(entry, isStale) {
    const { items, revision } = outbox.store.getState();
    if (items.some(isPending)) return false;
    // Only the offline banner says that a book is partial, so a partial one waits for the timeout.
    if (entry?.isSlow && !offlineBook.getBook()?.isPartial) return false;
    if ((entry?.data || entry?.error) && entry.outboxRevision !== revision) return false;
    if (entry?.error && !isRefusal(entry.error)) return false;
    return api.store.getState().isOnline || !isStale;
  }

  /**
   * Returns `getResult()`, whose `{ data, error }` keeps its identity until it changes. With
   * `tracksStaleness` the result also has `isStale`.
   */
  function createSelector(query, today, { tracksStaleness = false } = {}) {
    const memoizeOfflineData = createMemo();
    const memoizeResult = createMemo();

    function getOfflineData(cached) {
      const localState = getLocalState();
      return memoizeOfflineData([localState, cached], () =>
        readOffline(query, { ...localState, cached, member, today }),
      );
    }

    return function getResult() {
      const { entries, revision } = queryCache.store.getState();
      const entry = entries.get(query.key);
      const isStale = entry?.revision !== revision;
      const offlineData = isResponseUsable(entry, isStale)
        ? undefined
        : getOfflineData(entry?.data);
      const data = offlineData ?? entry?.data;
      // At a cold start with no network, the request fails before the stored book is loaded.
      const showsError = !offlineData && offlineBook.store.getState().isLoaded;
      const error = (showsError && entry?.error) || null;
      const result = tracksStaleness ? { data, error, isStale } : { data, error };
      return memoizeResult(result, () => result);
    };
  }

  function subscribe(listener) {
    const unsubscribers = stores.map((store) => store.subscribe(listener));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { getLocalState, createSelector, subscribe };
}
