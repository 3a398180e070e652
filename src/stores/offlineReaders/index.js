import { cashReaders } from './cash.js';
import { customerReaders } from './customers.js';
import { dashboardReaders } from './dashboard.js';
import { guarantorReaders } from './guarantors.js';
import { planReaders } from './plans.js';
import { recoveryReaders } from './recovery.js';

/**
 * The GETs that work offline. A reader is `{ path, query?, read, readCached? }`, where `query` is the
 * route's schema. `read` computes the response from the book, or returns undefined if it cannot.
 * `readCached` then updates the last response instead. Both get `{ book, localRecords, cached,
 * params, query, member, today }`; see book/applyOutbox.js. The first matching path is used.
 */
export const OFFLINE_READERS = [
  ...customerReaders,
  ...guarantorReaders,
  ...planReaders,
  ...dashboardReaders,
  ...recoveryReaders,
  ...cashReaders,
];
