import { formatRupees } from '@qistwar/core/money.js';
import { validatePlanAction } from '@qistwar/core/planLifecycle.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { reversePaymentEntry } from '../cash/cashLedger.js';
import { updateRow } from '../database/rows.js';
import { runWrite } from '../writes/runWrite.js';
import { describePayment, findPayment, findPlanOfPayment } from './readPayment.js';

/** Marks a payment as deleted. Deleting it again changes nothing, so a retry is safe. */
export function deletePayment(context) {
  const { businessId, member, now, today, body } = context;
  const { id } = context.params;
  return runWrite(context, {
    action: 'payment.delete',
    lock: { paymentId: id },
    async apply({ db, account }) {
      const plan = findPlanOfPayment(account, id);
      const payment = findPayment(plan, id);
      if (payment.deletedAt) return { record: await describePayment(db, context, account, id) };
      validatePlanAction(replayPlan(plan, today), 'deletePayment');

      const deletion = { deletedAt: now, deletedBy: member.id, deleteReason: body.reason };
      Object.assign(payment, deletion);
      db.defer(updateRow(db, 'payments', { businessId, id }, deletion));
      saveAccount(db, context, account);
      await reversePaymentEntry(db, context, 'payment_deleted', payment);
      return {
        record: await describePayment(db, context, account, id),
        summary: `Deleted a payment of ${formatRupees(payment.amount)} from ${account.customer.name}: ${body.reason}`,
      };
    },
  });
}
