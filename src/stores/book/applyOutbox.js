import mapValues from 'lodash/mapValues.js';
import { OPERATIONS } from '../outbox/operations/index.js';
import { buildLocalRecord } from '../outbox/outboxItem.js';

/** True for the items that count in balances: not the refused, nor those whose form is still open. */
export const isLocalChange = ({ status, isSubmitting }) =>
  status === 'sent' || (status === 'queued' && !isSubmitting);

/**
 * Returns `{ book, localRecords }`. `localRecords` lists the provisional records of `items` by
 * operation. `book` is a copy of `syncedBook` (which may be null) with those applied that it does
 * not include yet; it lists them in `appliedRecords`.
 */
export function applyOutbox(syncedBook, items, member) {
  const localRecords = mapValues(OPERATIONS, () => []);
  const book = syncedBook && {
    ...syncedBook,
    accounts: new Map(syncedBook.accounts),
    appliedRecords: mapValues(OPERATIONS, () => []),
  };
  for (const item of items) {
    const record = buildLocalRecord(item, member);
    localRecords[item.op].push(record);
    if (!book || book.recordedClientIds.includes(item.id)) continue;
    book.appliedRecords[item.op].push(record);
    const account = OPERATIONS[item.op].applyToBook(book, record);
    if (account) book.accounts.set(account.customer.id, account);
  }
  return { book, localRecords };
}
