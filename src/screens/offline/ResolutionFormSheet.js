import { validateResolution } from '@qistwar/core/heldPayments.js';
import { formatAmount, formatRupees, parseAmount } from '@qistwar/core/money.js';
import { resolveHeldPaymentSchema } from '@qistwar/core/schemas/heldPayment.js';
import { useWatch } from 'react-hook-form';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { AmountField } from '../../components/form/AmountField.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { ListRow } from '../../components/ListRow.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

/** The form values that apply as much of the payment as `plan`, if there is one, can take. */
function proposeResolution(heldPayment, plan) {
  const appliedAmount = Math.min(heldPayment.amount, plan?.balance ?? 0);
  return { planId: plan?.id ?? '', appliedAmount: formatAmount(appliedAmount) };
}

function buildPlanOption({ id, productName, balance }) {
  return { value: id, label: joinDetails([productName, `${formatRupees(balance)} left`]) };
}

export function ResolutionFormSheet({
  heldPayment,
  customer,
  openPlans,
  onChangeCustomer,
  onClose,
}) {
  const defaultPlan = openPlans.find(({ id }) => id === heldPayment.planId) ?? openPlans[0];
  const form = useSchemaForm({
    schema: resolveHeldPaymentSchema,
    defaultValues: { ...proposeResolution(heldPayment, defaultPlan), note: '' },
    async onSubmit(body) {
      validateResolution(heldPayment, body.appliedAmount);
      await saveChange({ path: `/held-payments/${heldPayment.id}/resolve`, body });
      showToast('Payment resolved');
      onClose();
    },
  });
  const [planId, typedAmount] = useWatch({
    control: form.control,
    name: ['planId', 'appliedAmount'],
  });
  const appliedAmount = Math.min(heldPayment.amount, parseAmount(typedAmount) ?? 0);

  function selectPlan(selectedId) {
    const plan = openPlans.find(({ id }) => id === selectedId);
    form.setValue('planId', selectedId);
    form.setValue('appliedAmount', proposeResolution(heldPayment, plan).appliedAmount);
  }

  return (
    <FormSheet
      form={form}
      title={`Resolve ${formatRupees(heldPayment.amount)}`}
      confirmLabel={appliedAmount > 0 ? 'Apply payment' : 'Record as returned'}
      onClose={onClose}
    >
      <ListRow
        icon="person-outline"
        title={customer?.name ?? 'No customer'}
        subtitle={openPlans.length === 0 ? 'No open plan to apply it to' : null}
        className="-my-2"
        action={
          <Button
            variant="ghost"
            size="small"
            title="Change"
            aria-label="Change customer"
            onPress={onChangeCustomer}
          />
        }
      />
      {(openPlans.length > 0 || appliedAmount > 0) && (
        <>
          <ChoiceGroup
            label="Plan"
            options={openPlans.map(buildPlanOption)}
            value={planId}
            onChange={selectPlan}
          />
          <AmountField
            form={form}
            name="appliedAmount"
            label="Amount to apply"
            hint="Enter 0 if all of it is given back."
          />
        </>
      )}
      <Card className="bg-page">
        <DetailRow label="Applied to the plan" value={formatRupees(appliedAmount)} />
        <DetailRow
          label="Returned to the customer"
          value={formatRupees(heldPayment.amount - appliedAmount)}
        />
      </Card>
      <TextField form={form} name="note" label="Note" isOptional />
    </FormSheet>
  );
}
