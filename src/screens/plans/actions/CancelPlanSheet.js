import { formatAmount, formatRupees, parseAmount } from '@qistwar/core/money.js';
import { getReceivedAmount, validateRefund } from '@qistwar/core/planLifecycle.js';
import { cancelPlanSchema } from '@qistwar/core/schemas/plan.js';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { AmountField } from '../../../components/form/AmountField.js';
import { PaymentMethodField } from '../../../components/form/PaymentMethodField.js';
import { TextField } from '../../../components/form/TextField.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { Notice } from '../../../components/Notice.js';
import { showToast } from '../../../components/showToast.js';
import { saveChange } from '../../../stores/saveChange.js';
import { FormSheet } from '../../../components/form/FormSheet.js';
import { PlanEffect, usePlanAfterEvent } from './PlanEffect.js';

export function CancelPlanSheet({ plan, onClose }) {
  const form = useSchemaForm({
    schema: cancelPlanSchema,
    defaultValues: { reason: '', refund: '', refundMethod: 'cash' },
    async onSubmit(body) {
      validateRefund(plan, body.refund ?? 0);
      await saveChange({
        path: `/plans/${plan.id}/cancel`,
        body: { ...body, expectedBalance: plan.balance },
      });
      showToast('Sale cancelled');
      onClose();
    },
  });
  const refund = parseAmount(useWatch({ control: form.control, name: 'refund' })) ?? 0;
  const planAfter = usePlanAfterEvent(plan, 'cancelled');
  const receivedAmount = getReceivedAmount(plan);

  function refundEverything() {
    form.setValue('refund', formatAmount(receivedAmount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      form={form}
      title="Cancel sale"
      confirmLabel="Cancel this sale"
      confirmVariant="danger"
      onClose={onClose}
    >
      {receivedAmount > 0 && (
        <AmountField
          form={form}
          name="refund"
          label="Refund"
          placeholder="0"
          hint={`You received ${formatRupees(receivedAmount)}, the advance included.`}
          accessory={
            <Button variant="ghost" size="small" title="Refund all" onPress={refundEverything} />
          }
          nextField="reason"
        />
      )}
      <PlanEffect before={plan} after={planAfter}>
        <DetailRow label="You refund" value={formatRupees(refund)} />
        <DetailRow label="You keep" value={formatRupees(Math.max(0, receivedAmount - refund))} />
      </PlanEffect>
      {refund > 0 && (
        <>
          <Notice tone="warning" message="A sale cancelled with a refund cannot be reopened." />
          <PaymentMethodField form={form} name="refundMethod" label="Refund by" />
        </>
      )}
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Why is it being cancelled?"
        autoComplete="off"
      />
    </FormSheet>
  );
}
