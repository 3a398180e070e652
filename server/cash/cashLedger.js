import { randomUUID } from 'node:crypto';
import { queryRow } from '../database/query.js';
import { prepareInsert } from '../database/rowWrites.js';

const INSERT_ENTRY = prepareInsert('cash_entries', [
  'business_id',
  'id',
  'member_id',
  'kind',
  'method',
  'amount',
  'is_owed',
  'entered_on',
  'date',
  'plan_id',
  'reference',
  'awaits_verification',
  'created_at',
]);

const INSERT_CASH_DELTA = prepareInsert('cash_days', ['business_id', 'member_id', 'day', 'amount']);

const SELECT_PAYMENT_ENTRY = `
  SELECT amount, plan_id FROM cash_entries WHERE business_id = $1 AND id = $2`;

// Money that is reversed in full leaves nothing to look for in the bank account.
const SELECT_REVERSED_ENTRY = `
  UPDATE cash_entries SET awaits_verification = awaits_verification AND $3
  WHERE business_id = $1 AND id = $2
  RETURNING member_id, is_owed, method, date, plan_id, reference`;

/** The fields of an entry that say who took the money, as they stand when it is taken. */
export const describeHolder = (member) => ({
  memberId: member.id,
  isOwed: member.role !== 'owner',
});

/** Appends to the cash ledger and, for cash that is owed, to the member's total of the day. */
export function addCashEntry(db, { businessId, now, today }, entry) {
  const {
    id = randomUUID(),
    memberId,
    kind,
    method,
    amount,
    isOwed,
    date = today,
    planId,
    reference,
  } = entry;
  if (amount === 0) return;
  const awaitsVerification = isOwed && method !== 'cash' && amount > 0;
  const values = [
    businessId,
    id,
    memberId,
    kind,
    method,
    amount,
    isOwed,
    today,
    date,
    planId,
    reference,
    awaitsVerification,
    now,
  ];
  db.defer(db.query(INSERT_ENTRY, values));
  if (isOwed && method === 'cash') {
    db.defer(db.query(INSERT_CASH_DELTA, [businessId, memberId, today, amount]));
  }
}

/** Records that the acting member took `payment`. `kind` is `payment` or `held`. */
export function addPaymentEntry(db, context, kind, payment) {
  const { clientId: id, method, amount, date, planId, reference } = payment;
  const holder = describeHolder(context.member);
  addCashEntry(db, context, { id, kind, method, amount, date, planId, reference, ...holder });
}

/** Returns `{ amount, planId }` of the payment or held payment with this `clientId`, as taken. */
export function findPaymentEntry(db, businessId, clientId) {
  return queryRow(db, SELECT_PAYMENT_ENTRY, [businessId, clientId]);
}

/**
 * Takes `amount` of the payment with this `clientId` back from the member who took it. `isPartial`
 * means that some of it remains. `planId` replaces the entry's own, since a held payment may have
 * been applied to another plan.
 */
export async function reversePaymentEntry(db, context, kind, reversal) {
  const { clientId, amount, planId, isPartial = false } = reversal;
  const entry = await queryRow(db, SELECT_REVERSED_ENTRY, [
    context.businessId,
    clientId,
    isPartial,
  ]);
  addCashEntry(db, context, { ...entry, kind, amount: -amount, planId: planId ?? entry.planId });
}
