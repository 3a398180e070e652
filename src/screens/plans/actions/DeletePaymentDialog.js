import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { deletePaymentSchema } from '@qistwar/core/schemas/payment.js';
import { isolateText } from '../../../components/bidiText.js';
import { FormDialog } from '../../../components/form/FormDialog.js';
import { TextField } from '../../../components/form/TextField.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { showToast } from '../../../components/showToast.js';
import { useToday } from '../../../hooks/useToday.js';
import { saveChange } from '../../../stores/saveChange.js';
import { PlanEffect } from './PlanEffect.js';

export function DeletePaymentDialog({ plan, payment, onClose }) {
  const today = useToday();
  const form = useSchemaForm({
    schema: deletePaymentSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await saveChange({ method: 'delete', path: `/payments/${payment.id}`, body });
      showToast('Payment deleted');
      onClose();
    },
  });
  const otherPayments = plan.payments.filter(({ id }) => id !== payment.id);

  return (
    <FormDialog
      form={form}
      confirmLabel="Delete payment"
      onClose={onClose}
      icon="trash-outline"
      tone="danger"
      title="Delete this payment?"
      message={`${formatRupees(payment.amount)}, taken by ${isolateText(payment.receivedByName)} on ${formatDay(payment.date)}.`}
    >
      <PlanEffect before={plan} after={replayPlan({ ...plan, payments: otherPayments }, today)} />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Why is it being deleted?"
        autoComplete="off"
      />
    </FormDialog>
  );
}
