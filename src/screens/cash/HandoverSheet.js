import { getHandoverLimit } from '@qistwar/core/cash/handovers.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { createHandoverSchema } from '@qistwar/core/schemas/cash.js';
import { isolateText } from '../../components/bidiText.js';
import { AmountField } from '../../components/form/AmountField.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { showToast } from '../../components/showToast.js';
import { useClientId } from '../../hooks/useClientId.js';
import { saveChange } from '../../stores/saveChange.js';

function getWording(name, { isOwn, isReturn }) {
  if (isOwn)
    return {
      title: 'Hand over cash',
      confirmLabel: 'Hand over',
      toast: 'Sent to the owner to confirm',
    };
  if (isReturn)
    return {
      title: `Give back to ${name}`,
      confirmLabel: 'Save as given back',
      toast: 'Cash given back',
    };
  return {
    title: `Receive from ${name}`,
    confirmLabel: 'Save as received',
    toast: 'Cash received',
  };
}

function describeLimit(limit, unconfirmedAmount) {
  const limitText = `All of the ${formatRupees(limit)}, or a part.`;
  if (unconfirmedAmount === 0) return limitText;
  return `${limitText} Another ${formatRupees(unconfirmedAmount)} is waiting to be confirmed.`;
}

export function HandoverSheet({ balance, isOwn, onClose }) {
  const isReturn = balance.inHand < 0;
  const limit = getHandoverLimit(balance, isReturn);
  const { title, confirmLabel, toast } = getWording(isolateText(balance.name), { isOwn, isReturn });
  const form = useSchemaForm({
    schema: createHandoverSchema,
    defaultValues: {
      clientId: useClientId(),
      memberId: balance.memberId,
      isReturn,
      amount: formatAmount(limit),
    },
    async onSubmit(body) {
      await saveChange({ path: '/handovers', body });
      showToast(toast);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={title} confirmLabel={confirmLabel} onClose={onClose}>
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        hint={describeLimit(limit, isReturn ? 0 : balance.pendingAmount)}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
