import { getAppliedDate, validateResolution } from '@qistwar/core/heldPayments.js';
import { formatRupees } from '@qistwar/core/money.js';
import { findPlan } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { reversePaymentEntry } from '../cash/cashLedger.js';
import { updateRow } from '../database/rows.js';
import { addPayment } from '../payments/createPayment.js';
import { runWrite } from '../writes/runWrite.js';
import { readHeldPayment } from './readHeldPayments.js';

const LOCK_HELD_PAYMENT = 'SELECT FROM held_payments WHERE business_id = $1 AND id = $2 FOR UPDATE';

/** The payment keeps the held one's clientId, method, note and the member who took it. */
function applyToPlan(db, context, account, heldPayment) {
  const { planId, appliedAmount } = context.body;
  const plan = findPlan(account, planId);
  const date = getAppliedDate(heldPayment, plan, context.today);
  const payment = addPayment(db, context, plan, { ...heldPayment, amount: appliedAmount, date });
  saveAccount(db, context, account);
  return payment;
}

function describeResolution({ appliedAmount, returnedAmount }, account) {
  const outcomes = [
    appliedAmount > 0 && `${formatRupees(appliedAmount)} applied to ${account.customer.name}`,
    returnedAmount > 0 && `${formatRupees(returnedAmount)} returned`,
  ];
  return `Resolved a held payment: ${outcomes.filter(Boolean).join(', ')}`;
}

/** Applies `body.appliedAmount` to `body.planId` and records the rest as returned. */
export function resolveHeldPayment(context) {
  const { businessId, member, now, params, body } = context;
  const { appliedAmount } = body;
  const planId = appliedAmount > 0 ? body.planId : null;

  async function apply({ db, account }) {
    db.defer(db.query(LOCK_HELD_PAYMENT, [businessId, params.id]));
    const heldPayment = await readHeldPayment(db, context, params.id);
    const isRepeat =
      heldPayment.status === 'resolved' &&
      heldPayment.appliedAmount === appliedAmount &&
      heldPayment.appliedPlanId === planId;
    if (isRepeat) return { record: heldPayment };

    validateResolution(heldPayment, appliedAmount);
    const resolution = {
      resolvedAt: now,
      resolvedBy: member.id,
      resolutionNote: body.note ?? null,
      appliedAmount,
      returnedAmount: heldPayment.amount - appliedAmount,
      paymentId: planId && applyToPlan(db, context, account, heldPayment).id,
    };
    db.defer(updateRow(db, 'held_payments', { businessId, id: params.id }, resolution));
    await reversePaymentEntry(db, context, 'held_returned', {
      clientId: heldPayment.clientId,
      amount: resolution.returnedAmount,
      isPartial: appliedAmount > 0,
    });
    return {
      record: await readHeldPayment(db, context, params.id),
      summary: describeResolution(resolution, account),
    };
  }

  return runWrite(context, { action: 'held_payment.resolve', lock: planId && { planId }, apply });
}
