import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import { createStore } from 'zustand/vanilla';
import { isRefusal } from '../services/apiError.js';

const MAX_ENTRY_COUNT = 200;
// Some responses, such as the list of signed-in devices, change without an entry in the change feed.
const MAX_AGE_ON_FOCUS_MS = 30_000;
const SLOW_RESPONSE_MS = 1000;

function appendPage(list, page) {
  // A row whose sort key changed between two requests can be on both pages.
  const items = uniqBy([...list.items, ...page.items], (item) => item.id ?? item);
  return { ...list, items, nextCursor: page.nextCursor };
}

/**
 * The last response to each GET, in memory. `store` holds `entries` by key and `revision`, which
 * every change raises. An entry `{ data, error, pageCount, revision, outboxRevision }` is stale when
 * its `revision` differs; `outboxRevision` is `getOutboxRevision()` when `data` was requested.
 * `isSlow` is set while a response is late and `data` is absent or lacks this device's last change.
 */
export function createQueryCache({ request, getOutboxRevision, clock }) {
  const store = createStore(() => ({ entries: new Map(), revision: 0 }));
  const loadsByKey = new Map();
  const observerCountByKey = new Map();
  let ownChangeRevision = 0;

  const getEntry = (key) => store.getState().entries.get(key);

  function setEntry(key, entry) {
    const entries = new Map(store.getState().entries);
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_ENTRY_COUNT) {
      entries.delete([...entries.keys()].find((oldKey) => !observerCountByKey.has(oldKey)));
    }
    store.setState({ entries });
  }

  function markSlow(key) {
    const entry = getEntry(key);
    if (!entry?.data || entry.revision < ownChangeRevision)
      setEntry(key, { ...entry, isSlow: true });
  }

  async function fetchPages({ key, path, params, pageCount }) {
    const { revision } = store.getState();
    const outboxRevision = getOutboxRevision();
    const cancelSlowTimer = clock.schedule(() => markSlow(key), SLOW_RESPONSE_MS);
    let entry = getEntry(key);
    try {
      if (entry?.revision !== revision || entry.error) {
        const data = await request({ path, params });
        entry = {
          // An unchanged response keeps its identity, so that its screen does not render again.
          data: isEqual(data, entry?.data) ? entry?.data : data,
          error: null,
          pageCount: 1,
          revision,
          outboxRevision,
          loadedAt: clock.now(),
        };
      }
      while (entry.pageCount < pageCount && entry.data.nextCursor) {
        const page = await request({ path, params: { ...params, cursor: entry.data.nextCursor } });
        entry = { ...entry, data: appendPage(entry.data, page), pageCount: entry.pageCount + 1 };
      }
      setEntry(key, entry);
    } catch (error) {
      // After a refusal, the earlier data is deleted or no longer this member's to see.
      setEntry(key, { outboxRevision, ...(!isRefusal(error) && entry), error, revision });
    } finally {
      cancelSlowTimer();
    }
  }

  function needsFetch({ key, pageCount }) {
    const entry = getEntry(key);
    if (entry?.revision !== store.getState().revision) return true;
    return !entry.error && entry.pageCount < pageCount && Boolean(entry.data.nextCursor);
  }

  /** Fetches what `query` (`{ key, path, params, pageCount }`) lacks, one load a key at a time. */
  async function loadQuery(query) {
    while (loadsByKey.has(query.key)) await loadsByKey.get(query.key);
    if (!needsFetch(query)) return;
    const load = fetchPages(query).finally(() => loadsByKey.delete(query.key));
    loadsByKey.set(query.key, load);
    await load;
  }

  /**
   * Loads `query`, and again after each change, until the returned function is called. If the cached
   * response is only old, the request waits for the next task, so that it does not delay the paint.
   */
  function watchQuery(query) {
    const entry = getEntry(query.key);
    const isOld = query.pageCount === 1 && clock.now() - entry?.loadedAt > MAX_AGE_ON_FOCUS_MS;
    const isStale = entry?.revision !== store.getState().revision;
    if (isOld || entry?.error) setEntry(query.key, { ...entry, revision: null });
    let cancelFirstLoad;
    if (isOld && !isStale) cancelFirstLoad = clock.schedule(() => loadQuery(query), 0);
    else loadQuery(query);
    const unsubscribe = store.subscribe(({ revision }, previous) => {
      if (revision !== previous.revision) loadQuery(query);
    });
    return () => {
      cancelFirstLoad?.();
      unsubscribe();
    };
  }

  /** Protects the entry from eviction until the returned function is called. */
  function retainEntry(key) {
    observerCountByKey.set(key, (observerCountByKey.get(key) ?? 0) + 1);
    return () => {
      const observerCount = observerCountByKey.get(key) - 1;
      if (observerCount === 0) observerCountByKey.delete(key);
      else observerCountByKey.set(key, observerCount);
    };
  }

  function invalidateAll() {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function invalidateAfterOwnChange() {
    invalidateAll();
    ownChangeRevision = store.getState().revision;
  }

  return { store, loadQuery, watchQuery, retainEntry, invalidateAll, invalidateAfterOwnChange };
}
