import { createFieldError } from '@qistwar/core/errors.js';
import { PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import {
  validateExpectedBalance,
  validatePlanAction,
  validateRefund,
} from '@qistwar/core/planLifecycle.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { findPlan } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { addCashEntry, addPaymentEntry, describeHolder } from '../cash/cashLedger.js';
import { addPayment, findRepeatedPayment } from '../payments/createPayment.js';
import { runWrite } from '../writes/runWrite.js';
import { addPlanEvent } from './addPlanEvent.js';
import { readPlan } from './readPlan.js';

/**
 * Checks that the plan allows `action` and records the event that `buildEvent({ db, plan, state })`
 * returns, where `state` is the plan replayed before the action.
 */
function runPlanAction(context, action, buildEvent) {
  const planId = context.params.id;
  const lastPayment = context.body?.payment;
  return runWrite(context, {
    action: `plan.${action}`,
    lock: { planId },
    clientId: lastPayment?.clientId,
    repeat({ db, account }) {
      findRepeatedPayment(account, planId, lastPayment);
      return readPlan(db, context, planId);
    },
    async apply({ db, account }) {
      const plan = findPlan(account, planId);
      const state = replayPlan(plan, context.today);
      validatePlanAction(state, action);
      validateExpectedBalance(state, context.body?.expectedBalance);
      const event = buildEvent({ db, plan, state });
      addPlanEvent(db, context, plan, event);
      saveAccount(db, context, account);
      return {
        record: await readPlan(db, context, planId),
        summary: `${PLAN_EVENT_LABELS[event.kind]}: the ${plan.productName} plan of ${account.customer.name}`,
      };
    },
  });
}

export function closePlan(context) {
  const { kind, reason, payment, itemValue } = context.body;
  return runPlanAction(context, 'close', ({ db, plan, state }) => {
    if (payment && kind !== 'settled') {
      throw createFieldError('invalid_input', 'payment', 'Only a settlement takes a last payment.');
    }
    if (payment) {
      const savedPayment = addPayment(db, context, plan, { ...payment, date: context.today });
      addPaymentEntry(db, context, 'payment', savedPayment);
    }
    const amount = state.balance - (payment?.amount ?? 0);
    return { kind, reason, amount, itemValue: kind === 'repossessed' ? itemValue : null };
  });
}

export function cancelPlan(context) {
  const { reason, refundMethod } = context.body;
  const refund = context.body.refund ?? 0;
  return runPlanAction(context, 'cancel', ({ db, state }) => {
    validateRefund(state, refund);
    addCashEntry(db, context, {
      ...describeHolder(context.member),
      kind: 'refund',
      planId: state.id,
      method: refundMethod,
      amount: -refund,
    });
    return {
      kind: 'cancelled',
      reason,
      amount: state.balance,
      refund,
      refundMethod: refund > 0 ? refundMethod : null,
    };
  });
}

export function reopenPlan(context) {
  return runPlanAction(context, 'reopen', ({ state }) => ({
    kind: 'reopened',
    amount: state.forgivenAmount,
  }));
}

export function reactivatePlan(context) {
  return runPlanAction(context, 'setActive', () => ({ kind: 'set_active' }));
}
