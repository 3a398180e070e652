import { randomUUID } from 'node:crypto';
import { formatRupees } from '@qistwar/core/money.js';
import { addPaymentEntry, findPaymentEntry } from '../cash/cashLedger.js';
import { queryRow } from '../database/query.js';
import { insertRow } from '../database/rows.js';
import { createClientIdConflictError, HttpError, requireRecord } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';

const HOLD_ACTION = 'held_payment.create';
// A removed member can still call this route, so what one member can put in the list is bounded.
const MAX_UNRESOLVED_PER_MEMBER = 1000;

const FIND_MEMBERSHIP = `
  SELECT id, name, role FROM members WHERE business_id = $1 AND user_id = $2
  ORDER BY active DESC LIMIT 1`;

const FIND_PLAN = 'SELECT id FROM plans WHERE business_id = $1 AND id = $2 FOR KEY SHARE';

const COUNT_UNRESOLVED = `
  SELECT count(*) FROM held_payments
  WHERE business_id = $1 AND received_by = $2 AND resolved_at IS NULL`;

async function insertHeldPayment(db, context) {
  const { businessId, member, now, body } = context;
  const [plan, unresolved] = await Promise.all([
    queryRow(db, FIND_PLAN, [businessId, body.planId]),
    queryRow(db, COUNT_UNRESOLVED, [businessId, member.id]),
  ]);
  if (unresolved.count >= MAX_UNRESOLVED_PER_MEMBER) {
    throw new HttpError(429, 'too_many_held', 'The owner must first review the earlier payments.');
  }
  const id = randomUUID();
  // The money was taken even if its plan no longer exists.
  const row = { ...body, id, planId: plan?.id ?? null, receivedBy: member.id, createdAt: now };
  db.defer(insertRow(db, 'held_payments', row));
  addPaymentEntry(db, context, 'held', row);
  return id;
}

/** Treating another amount or plan as a repeat would make the device drop that payment. */
async function validateRepeat(db, { businessId, clientId, amount, planId }) {
  const entry = await findPaymentEntry(db, businessId, clientId);
  const isSamePlan = entry.planId === null || entry.planId === planId;
  if (entry.amount !== amount || !isSamePlan) throw createClientIdConflictError();
}

/**
 * Takes a refused payment from a present or former member of `body.businessId`. Payments and held
 * payments share the activity log's clientIds, so no clientId becomes both. A former member may
 * read nothing of the business, so the response is only `{ id, clientId, status }`.
 */
export async function holdPayment(requestContext) {
  const { pool, user, body } = requestContext;
  const { businessId, clientId } = body;
  const member = await queryRow(pool, FIND_MEMBERSHIP, [businessId, user.id]);
  const context = { ...requestContext, businessId, member: requireRecord(member, 'business') };
  return runWrite(context, {
    action: HOLD_ACTION,
    clientId,
    repeatActions: [HOLD_ACTION, 'payment.create', 'plan.close'],
    async repeat({ db, action, recordId }) {
      await validateRepeat(db, body);
      return action === HOLD_ACTION
        ? { id: recordId, clientId, status: 'held' }
        : { id: null, clientId, status: 'recorded' };
    },
    apply: async ({ db }) => ({
      record: { id: await insertHeldPayment(db, context), clientId, status: 'held' },
      summary: `Sent a refused payment of ${formatRupees(body.amount)} for review`,
    }),
  });
}
