import { PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import { formatAmount, parseAmount } from '@qistwar/core/money.js';
import { makeOptional } from '@qistwar/core/schemas/fields.js';
import { closePlanSchema } from '@qistwar/core/schemas/plan.js';
import * as v from 'valibot';
import { preprocessInput } from '../../../components/form/preprocessInput.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { clearCashReference } from '../../../components/plans/PaymentMethodFields.js';
import { showToast } from '../../../components/showToast.js';
import { useClientId } from '../../../hooks/useClientId.js';
import { saveChange } from '../../../stores/saveChange.js';

const { payment: paymentField, ...closureEntries } = closePlanSchema.entries;
const paymentEntries = v.unwrap(paymentField).entries;

// The last payment's fields are flat here, because the server names them so in its refusals.
const formSchema = v.object({
  ...closureEntries,
  ...paymentEntries,
  amount: makeOptional(paymentEntries.amount),
});

function clearUnusedFields(values) {
  const hasPayment = values.kind === 'settled' && parseAmount(values.amount) !== 0;
  return {
    ...clearCashReference(values),
    amount: hasPayment ? values.amount : '',
    itemValue: values.kind === 'repossessed' ? values.itemValue : '',
  };
}

export function useClosePlanForm(plan, onClosed) {
  const clientId = useClientId();
  return useSchemaForm({
    schema: preprocessInput(clearUnusedFields, formSchema),
    defaultValues: {
      kind: 'settled',
      reason: '',
      itemValue: '',
      clientId,
      amount: formatAmount(plan.balance),
      method: 'cash',
      reference: '',
    },
    async onSubmit({ kind, reason, itemValue, ...payment }) {
      const body = {
        kind,
        reason,
        itemValue,
        payment: payment.amount === null ? null : payment,
        expectedBalance: plan.balance,
      };
      await saveChange({ path: `/plans/${plan.id}/close`, body });
      showToast(`Plan closed as ${PLAN_EVENT_LABELS[kind].toLowerCase()}`);
      onClosed();
    },
  });
}
