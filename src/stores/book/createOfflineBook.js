import { mergeChanges } from '@qistwar/core/book/mergeChanges.js';
import { getBusinessDay } from '@qistwar/core/days.js';
import noop from 'lodash/noop.js';
import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../services/createMutex.js';
import { createBookStorage } from './createBookStorage.js';

/**
 * The device's copy of the accounts of `member`'s business. `store` holds `isLoaded` and `book`,
 * which is null before the first download and otherwise `{ accounts, cursor, members, collected,
 * cashBalance, clockSample, recordedClientIds, isPartial, builtOn, syncedAt }`.
 */
export function createOfflineBook({ storage, member, clock, limits }) {
  const store = createStore(() => ({ book: null, isLoaded: false }));
  const bookStorage = createBookStorage(storage, member);
  const runExclusive = createMutex();
  let maxAccounts = limits.maxBookAccounts;
  let isStored = false;
  let isClosed = false;

  const getBook = () => store.getState().book;

  function mergePages(book, pages, accountLimit) {
    const today = getBusinessDay(clock.now());
    return mergeChanges(book, pages, { memberId: member.id, maxAccounts: accountLimit, today });
  }

  async function trySaveBook(book, changedIds) {
    try {
      await bookStorage.saveBook(book, isStored ? changedIds : book.accounts.keys());
      isStored = true;
    } catch {
      // An outdated stored book would lack payments that have since left the Outbox.
      await bookStorage.removeBook().catch(noop);
      isStored = false;
    }
    return isStored;
  }

  /** Stores `book`, halving it until it fits, and returns it. If nothing fits, it stays whole. */
  async function saveWithinCapacity(book, changedIds) {
    if (await trySaveBook(book, changedIds)) return book;
    for (let limit = Math.floor(book.accounts.size / 2); limit > 0; limit = Math.floor(limit / 2)) {
      const smallerBook = mergePages(book, [], limit).book;
      if (await trySaveBook(smallerBook)) {
        maxAccounts = limit;
        return smallerBook;
      }
    }
    return book;
  }

  /** Loads the member's stored book, and removes any other or unreadable one. */
  async function open() {
    const book = await bookStorage.loadBook().catch(() => null);
    if (!book) await bookStorage.removeBook().catch(noop);
    isStored = Boolean(book);
    store.setState({ book, isLoaded: true });
  }

  /** `recordedClientIds` names the Outbox items that the book includes after `pages`. */
  async function applyPages(pages, recordedClientIds) {
    if (isClosed) return;
    const { book, changedIds } = mergePages(getBook(), pages, maxAccounts);
    Object.assign(book, { recordedClientIds, syncedAt: clock.now().toISOString() });
    store.setState({ book: await saveWithinCapacity(book, changedIds) });
  }

  /** Runs `write` with the book out of storage, then stores as much of it as still fits. */
  async function retryWithFreedStorage(write) {
    await bookStorage.removeBook();
    isStored = false;
    try {
      await write();
    } finally {
      if (getBook() && !isClosed) store.setState({ book: await saveWithinCapacity(getBook()) });
    }
  }

  /** Resolves when no write is in progress, so that the next member's `open` sees all of it. */
  function close() {
    isClosed = true;
    return runExclusive(() => store.setState({ book: null }));
  }

  return {
    store,
    getBook,
    getMaxAccounts: () => maxAccounts,
    open: () => runExclusive(open),
    applyPages: (pages, clientIds) => runExclusive(() => applyPages(pages, clientIds)),
    retryWithFreedStorage: (write) => runExclusive(() => retryWithFreedStorage(write)),
    close,
  };
}
