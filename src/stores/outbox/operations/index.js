import keyBy from 'lodash/keyBy.js';
import { customerOperation } from './customer.js';
import { paymentOperation } from './payment.js';
import { reminderOperation } from './reminder.js';
import { visitOperation } from './visit.js';

/**
 * The POSTs that work offline, by the `op` stored in an Outbox item. Each has:
 * - `path` and `schema`: the route and its body, which carries a clientId.
 * - `icon` and `describe(payload)`: its row in the Outbox list.
 * - `getAuthorFields(member)`: the fields of the provisional record that name who made it.
 * - `applyToBook(book, record)`: returns the account as it is after the change, if the book has it.
 * - `holdPath` (optional): where it goes when refused. Without one, the user can discard it.
 */
export const OPERATIONS = keyBy(
  [paymentOperation, customerOperation, reminderOperation, visitOperation],
  'op',
);

export function findOperation(method, path) {
  return Object.values(OPERATIONS).find(
    (operation) => method === 'post' && operation.path === path,
  );
}
