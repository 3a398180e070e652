import { formatDay } from '../days.js';
import { PAYMENT_METHOD_LABELS } from '../labels.js';

export const CASH_ENTRY_LABELS = {
  payment: 'Payment',
  payment_deleted: 'Payment deleted',
  advance: 'Advance',
  advance_changed: 'Advance changed',
  held: 'Held payment',
  held_returned: 'Held payment returned',
  refund: 'Refund',
  handover: 'Hand-over',
};

/** The kinds that bring money in. The others, apart from hand-overs, are corrections. */
export const RECEIPT_KINDS = ['payment', 'advance', 'held'];

/** Returns the phrases that describe a cash entry, with the reasons it needs review. */
export function describeCashEntry({ kind, method, date, enteredOn, isAfterHandover }) {
  return [
    CASH_ENTRY_LABELS[kind],
    PAYMENT_METHOD_LABELS[method],
    date < enteredOn && `Dated ${formatDay(date)}`,
    isAfterHandover && 'After a hand-over',
  ].filter(Boolean);
}
