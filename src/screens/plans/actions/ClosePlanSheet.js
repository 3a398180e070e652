import { CLOSE_KIND_LABELS } from '@qistwar/core/labels.js';
import { formatRupees, parseAmount } from '@qistwar/core/money.js';
import { useWatch } from 'react-hook-form';
import { DetailRow } from '../../../components/DetailRow.js';
import { AmountField } from '../../../components/form/AmountField.js';
import { ChoiceField } from '../../../components/form/ChoiceField.js';
import { TextField } from '../../../components/form/TextField.js';
import { buildOptions } from '../../../components/form/buildOptions.js';
import { PaymentMethodFields } from '../../../components/plans/PaymentMethodFields.js';
import { FormSheet } from '../../../components/form/FormSheet.js';
import { PlanEffect, usePlanAfterEvent } from './PlanEffect.js';
import { useClosePlanForm } from './useClosePlanForm.js';

const CLOSE_KINDS = {
  settled: {
    icon: 'checkmark-done-outline',
    hint: 'A last payment, and the rest is a discount.',
    forgivenLabel: 'Discount',
    confirmLabel: 'Settle plan',
    confirmVariant: 'primary',
  },
  written_off: {
    icon: 'remove-circle-outline',
    hint: 'You give up the balance as a loss.',
    forgivenLabel: 'Given up',
    confirmLabel: 'Write off plan',
    confirmVariant: 'danger',
  },
  repossessed: {
    icon: 'arrow-undo-outline',
    hint: 'You take the item back and give up the balance.',
    forgivenLabel: 'Given up',
    confirmLabel: 'Record repossession',
    confirmVariant: 'danger',
  },
};
const KIND_OPTIONS = buildOptions(CLOSE_KIND_LABELS).map((option) => ({
  ...option,
  icon: CLOSE_KINDS[option.value].icon,
}));

export function ClosePlanSheet({ plan, onClose }) {
  const form = useClosePlanForm(plan, onClose);
  const [kind, amountText] = useWatch({ control: form.control, name: ['kind', 'amount'] });
  const planAfter = usePlanAfterEvent(plan, kind);
  const { hint, forgivenLabel, confirmLabel, confirmVariant } = CLOSE_KINDS[kind];
  const isSettlement = kind === 'settled';
  const lastPayment = isSettlement ? (parseAmount(amountText) ?? 0) : 0;
  const forgivenAmount = Math.max(0, plan.balance - lastPayment);

  return (
    <FormSheet
      form={form}
      title="Close plan"
      confirmLabel={confirmLabel}
      confirmVariant={confirmVariant}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="kind"
        label="Close as"
        variant="tiles"
        options={KIND_OPTIONS}
        hint={hint}
      />
      {isSettlement && (
        <AmountField
          form={form}
          name="amount"
          label="Last payment"
          placeholder="0"
          selectTextOnFocus
          nextField="reason"
        />
      )}
      {kind === 'repossessed' && (
        <AmountField
          form={form}
          name="itemValue"
          label="What the item is worth"
          isOptional
          nextField="reason"
        />
      )}
      <PlanEffect before={plan} after={planAfter}>
        {isSettlement && <DetailRow label="Received today" value={formatRupees(lastPayment)} />}
        <DetailRow
          label={forgivenLabel}
          value={formatRupees(forgivenAmount)}
          tone={forgivenAmount > 0 ? 'danger' : undefined}
        />
      </PlanEffect>
      {lastPayment > 0 && <PaymentMethodFields form={form} />}
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Why is it being closed?"
        autoComplete="off"
      />
    </FormSheet>
  );
}
