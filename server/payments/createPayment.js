import { validatePayment } from '@qistwar/core/allocation.js';
import { formatRupees } from '@qistwar/core/money.js';
import { describeOwedBalance } from '@qistwar/core/replay.js';
import { v7 as createOrderedUuid } from 'uuid';
import { findPlan, loadAccount } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { addPaymentEntry } from '../cash/cashLedger.js';
import { insertRow } from '../database/rows.js';
import { createClientIdConflictError } from '../http/errors.js';
import { presentPayment } from './presentPayment.js';
import { describePayment } from './readPayment.js';

/**
 * Validates and inserts a payment, and adds it to `plan` in memory. The caller holds the account's
 * lock and calls saveAccount afterwards. `input.receivedBy` defaults to the acting member.
 */
export function addPayment(db, { businessId, member, now, today }, plan, input) {
  validatePayment(describeOwedBalance(plan), input, today);
  const payment = {
    // A random id would change another page of the largest table's key index each time.
    id: createOrderedUuid(),
    clientId: input.clientId,
    planId: plan.id,
    amount: input.amount,
    date: input.date,
    method: input.method,
    note: input.note ?? null,
    reference: input.reference ?? null,
    receivedBy: input.receivedBy ?? member.id,
    createdAt: now,
  };
  db.defer(insertRow(db, 'payments', { businessId, ...payment }));
  plan.payments.push({ deletedAt: null, deletedBy: null, deleteReason: null, ...payment });
  return payment;
}

/** Returns the payment that a retry repeats. The same clientId with another plan or amount is a 409. */
export function findRepeatedPayment(account, planId, { clientId, amount }) {
  const payments = account ? findPlan(account, planId).payments : [];
  const payment = payments.find((candidate) => candidate.clientId === clientId);
  if (payment?.amount !== amount) throw createClientIdConflictError();
  return payment;
}

export function createPayment(context) {
  const { body, member, runPaymentWrite } = context;
  const { planId, clientId } = body;
  return runPaymentWrite(context, {
    action: 'payment.create',
    lock: { planId },
    fieldSet: 'replay',
    isCombined: true,
    clientId,
    repeatActions: ['payment.create', 'plan.close'],
    async repeat({ db }) {
      const account = await loadAccount(db, context.businessId, { planId });
      return describePayment(db, context, account, findRepeatedPayment(account, planId, body).id);
    },
    apply({ db, account }) {
      addPayment(db, context, findPlan(account, planId), body);
      addPaymentEntry(db, context, 'payment', body);
      const plan = findPlan(saveAccount(db, context, account), planId);
      return {
        record: presentPayment(plan.payments.at(-1), plan, { [member.id]: member }),
        summary: `Received ${formatRupees(body.amount)} from ${account.customer.name}`,
      };
    },
  });
}
