import { randomUUID } from 'node:crypto';
import { createFieldError } from '@qistwar/core/errors.js';
import { MESSAGE_KINDS } from '@qistwar/core/messages/messageKinds.js';
import { parseInstallmentId } from '@qistwar/core/schedule.js';
import { findPlan } from '../accounts/loadAccount.js';
import { insertRow } from '../database/rows.js';
import { createClientIdConflictError } from '../http/errors.js';
import { resolveDeviceTime } from '../recovery/deviceTime.js';
import { runWrite } from '../writes/runWrite.js';
import { loadReminder } from './readReminders.js';

function validateInstallmentId(installmentId, account) {
  const { planId, seq } = parseInstallmentId(installmentId);
  const plan = findPlan(account, planId);
  if (plan && seq <= plan.months) return;
  const message = 'This customer has no such installment.';
  throw createFieldError('unknown_installment', 'installmentId', message);
}

export function createReminder(context) {
  const { businessId, member, now, body } = context;
  return runWrite(context, {
    action: 'reminder.create',
    clientId: body.clientId,
    lock: { customerId: body.customerId },
    async repeat({ db, recordId }) {
      const reminder = await loadReminder(db, businessId, recordId);
      if (reminder.customerId !== body.customerId) throw createClientIdConflictError();
      return reminder;
    },
    apply({ db, account }) {
      if (body.installmentId) validateInstallmentId(body.installmentId, account);
      const reminder = {
        id: randomUUID(),
        clientId: body.clientId,
        customerId: body.customerId,
        installmentId: body.installmentId ?? null,
        kind: body.kind,
        channel: body.channel,
        mobile: body.mobile ?? account.customer.mobile,
        text: body.text,
        sentBy: member.id,
        sentAt: resolveDeviceTime(body.sentAt, now),
      };
      db.defer(insertRow(db, 'reminders', { businessId, ...reminder }));
      const summary = `${MESSAGE_KINDS[body.kind].label} sent for ${account.customer.name}`;
      return { record: reminder, summary };
    },
  });
}
