import { unpackAccount } from '@qistwar/core/book/accountFormat.js';
import { decodeColumns } from '@qistwar/core/book/columns.js';
import { buildClockSample } from '@qistwar/core/clockCorrection.js';
import { getBusinessDay } from '@qistwar/core/days.js';
import { MAX_CHECKED_CLIENT_IDS } from '@qistwar/core/schemas/sync.js';
import { createMutex } from '../../services/createMutex.js';
import { isSendable } from '../outbox/outboxItem.js';

// Beyond the time that the server may hold the poll. It allows for a full page on a slow network.
const PAGE_TIMEOUT_MS = 20_000;

const listIds = (items) => items.map((item) => item.id);

/**
 * Brings `offlineBook` up to the server's state. `onPage(page)` runs for each page that has
 * changes; if it rejects, the next pull fetches that page again. `deviceClock` is uncorrected.
 */
export function createSyncEngine({ request, offlineBook, outbox, clock, deviceClock, onPage }) {
  const runExclusive = createMutex();
  // Kept across failures, so that an interrupted download resumes.
  let unappliedPages = [];

  const listItems = (status) => outbox.getItems().filter((item) => item.status === status);

  function getCursor() {
    if (unappliedPages.length > 0) return unappliedPages.at(-1).cursor;
    const book = offlineBook.getBook();
    // Which accounts are due soonest changes daily, and with it what a partial book should hold.
    const needsReselection = book?.isPartial && book.builtOn !== getBusinessDay(clock.now());
    return needsReselection ? undefined : book?.cursor;
  }

  async function fetchPage({ wait, signal }, checkedIds) {
    const since = getCursor();
    const clientIds = checkedIds.join(',') || undefined;
    const maxAccounts = offlineBook.getMaxAccounts();
    const params = { since, wait, clientIds, maxAccounts, layout: 'columns' };
    const timeout = wait * 1000 + PAGE_TIMEOUT_MS;
    const sentMs = deviceClock.now().getTime();
    const page = await request({ path: '/sync/changes', params, timeout, signal });
    const receivedMs = deviceClock.now().getTime();
    if (page.cursor !== since) await onPage(page);
    unappliedPages.push({
      ...page,
      accounts: decodeColumns(page.accounts).map(unpackAccount),
      clockSample: buildClockSample({ serverTime: page.serverTime, sentMs, receivedMs }),
    });
    return page;
  }

  /**
   * Fetches one page, and returns true if the book is then up to date. A queued item whose response
   * was lost may already be in the page. So that it is counted exactly once, the pages are applied
   * only when the server has said, for every attempted item, whether they include it.
   */
  async function pullPage(options) {
    const sentIds = listIds(listItems('sent'));
    const checkedIds = listIds(outbox.getItems().filter(isSendable)).slice(
      0,
      MAX_CHECKED_CLIENT_IDS,
    );
    const page = await fetchPage(options, checkedIds);

    const attemptedItems = [
      ...listItems('sent'),
      ...listItems('queued').filter((item) => item.attempts > 0),
    ];
    const isKnown = ({ id }) => sentIds.includes(id) || checkedIds.includes(id);
    if (page.more || !attemptedItems.every(isKnown)) return false;

    const recordedClientIds = [...sentIds, ...page.recordedClientIds];
    await offlineBook.applyPages(unappliedPages, recordedClientIds);
    unappliedPages = [];
    await outbox.removeSentItems(recordedClientIds);
    return true;
  }

  /** If nothing has changed, it first waits up to `wait` seconds for a change. Throws ApiError. */
  function pullChanges({ wait = 0, signal } = {}) {
    return runExclusive(async () => {
      let isUpToDate = await pullPage({ wait: unappliedPages.length > 0 ? 0 : wait, signal });
      while (!isUpToDate) isUpToDate = await pullPage({ wait: 0, signal });
    });
  }

  return { pullChanges };
}
