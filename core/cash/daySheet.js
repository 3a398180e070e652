import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { PAYMENT_METHOD_LABELS } from '../labels.js';
import { RECEIPT_KINDS } from './entries.js';

const isReceipt = ({ kind }) => RECEIPT_KINDS.includes(kind);
const isHandover = ({ kind }) => kind === 'handover';

function sumByMethod(totals) {
  return mapValues(PAYMENT_METHOD_LABELS, (_label, method) =>
    sumBy(
      totals.filter((total) => total.method === method),
      'amount',
    ),
  );
}

/**
 * Returns one member's figures from their day's `[{ kind, method, isOwed, amount }]`, such that
 * `closingCash = openingCash + received.cash + corrections.cash - takenAsOwner - handedOver`.
 */
export function summarizeMemberDay(openingCash, totals) {
  const received = sumByMethod(totals.filter(isReceipt));
  const corrections = sumByMethod(
    totals.filter((total) => !isReceipt(total) && !isHandover(total)),
  );
  const takenAsOwner = sumByMethod(totals.filter((total) => !total.isOwed)).cash;
  const handedOver = sumBy(totals.filter(isHandover), ({ amount }) => -amount);
  const closingCash = openingCash + received.cash + corrections.cash - takenAsOwner - handedOver;
  return { openingCash, received, corrections, takenAsOwner, handedOver, closingCash };
}

/** Returns a member's `[{ label, amount, isTotal? }]`, for the screen and the printed sheet. */
export function listSheetRows(member) {
  const { openingCash, received, corrections, takenAsOwner, handedOver, closingCash } = member;
  const holdsCash =
    member.role !== 'owner' || openingCash !== 0 || closingCash !== 0 || handedOver !== 0;
  const listMethodRows = (method) => [
    { label: `${PAYMENT_METHOD_LABELS[method]} received`, amount: received[method] },
    corrections[method] !== 0 && {
      label: `${PAYMENT_METHOD_LABELS[method]} corrections`,
      amount: corrections[method],
    },
  ];
  return [
    holdsCash && { label: 'Opening cash', amount: openingCash },
    ...listMethodRows('cash'),
    holdsCash && takenAsOwner !== 0 && { label: 'Taken as owner', amount: takenAsOwner },
    holdsCash && { label: 'Handed over', amount: handedOver },
    holdsCash && { label: 'Still in hand', amount: closingCash, isTotal: true },
    ...listMethodRows('bank_transfer'),
    ...listMethodRows('mobile_wallet'),
  ].filter(Boolean);
}

/** Returns the whole team's `[{ label, amount }]`, net of corrections. */
export function listSheetTotals(members) {
  const sumMethod = (method) =>
    sumBy(members, ({ received, corrections }) => received[method] + corrections[method]);
  return [
    { label: 'Cash in', amount: sumMethod('cash') },
    { label: 'Bank and wallet', amount: sumMethod('bank_transfer') + sumMethod('mobile_wallet') },
    { label: 'Handed over', amount: sumBy(members, 'handedOver') },
    { label: 'Still in hand', amount: sumBy(members, 'closingCash'), isTotal: true },
  ];
}
