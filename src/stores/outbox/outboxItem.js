import { OPERATIONS } from './operations/index.js';

// An item's status is one of:
//   queued   waiting to be sent
//   sent     saved by the server, and kept until the offline book includes it
//   refused  stopped by a 4xx, and waiting for the user
//   holding  a refused payment, waiting to be sent to the owner's review list
//   held     a payment in that list, kept until the user has seen it
// `isSubmitting` is true while the form that saved the item still waits for the server.

export const OUTBOX_VERSION = 1;

export const isSendable = ({ status }) => status === 'queued' || status === 'holding';

/** True for the items that the banner counts as pending. */
export const isPending = (item) => isSendable(item) && !item.isSubmitting;

export const needsAttention = ({ status }) => status === 'refused' || status === 'held';

/** A payment is cash that someone took. It stays unless its business can no longer receive it. */
export function canDiscard(item, businessId) {
  if (item.status !== 'refused') return item.status === 'held';
  return !OPERATIONS[item.op].holdPath || item.businessId !== businessId;
}

/** Returns the provisional record that is shown until the offline book includes the item. */
export function buildLocalRecord(item, member) {
  return {
    ...item.payload,
    ...OPERATIONS[item.op].getAuthorFields(member),
    id: item.id,
    createdAt: item.createdAt,
    isPending: item.status !== 'sent',
  };
}
