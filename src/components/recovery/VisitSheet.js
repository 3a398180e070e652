import { addDays } from '@qistwar/core/days.js';
import { validateVisit, VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { visitFormSchema } from '@qistwar/core/schemas/recovery.js';
import chunk from 'lodash/chunk.js';
import { useWatch } from 'react-hook-form';
import { useClientId } from '../../hooks/useClientId.js';
import { useToday } from '../../hooks/useToday.js';
import { getCurrentTime } from '../../stores/currentTime.js';
import { saveChange } from '../../stores/saveChange.js';
import { Button } from '../Button.js';
import { FormError } from '../form/FormError.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { useSchemaForm } from '../form/useSchemaForm.js';
import { showToast } from '../showToast.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { PromiseFields } from './PromiseFields.js';

export const OUTCOME_ICONS = {
  not_home: 'home-outline',
  no_answer: 'call-outline',
  refused: 'close-circle-outline',
  promised: 'hand-right-outline',
};

function OutcomeButtons({ savingOutcome, onChoose }) {
  return chunk(Object.keys(VISIT_OUTCOME_LABELS), 2).map((outcomes) => (
    <View key={outcomes[0]} className="flex-row gap-3">
      {outcomes.map((outcome) => (
        <Button
          key={outcome}
          title={VISIT_OUTCOME_LABELS[outcome]}
          icon={OUTCOME_ICONS[outcome]}
          variant={outcome === 'promised' ? 'tint' : 'secondary'}
          isLoading={outcome === savingOutcome}
          onPress={() => onChoose(outcome)}
          className="min-h-20 flex-1 flex-col gap-1"
        />
      ))}
    </View>
  ));
}

/** Records a call or visit. Choosing the outcome saves it; only a promise asks for more. */
export function VisitSheet({ customer, onClose }) {
  const clientId = useClientId();
  const today = useToday();
  const form = useSchemaForm({
    schema: visitFormSchema,
    defaultValues: { outcome: null, note: '', promisedDate: '', promisedAmount: '' },
    async onSubmit(values) {
      const visit = validateVisit(values, { visitDay: today, balance: customer.balance });
      const visitedAt = getCurrentTime().toISOString();
      const body = { clientId, customerId: customer.id, ...visit, visitedAt };
      await saveChange({ path: '/visits', label: customer.name, body });
      showToast(visit.outcome === 'promised' ? 'Promise saved' : 'Visit saved');
      onClose();
    },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const isPromise = outcome === 'promised';

  function setOutcome(nextOutcome) {
    const needsPromise = nextOutcome === 'promised';
    form.setValue('promisedDate', needsPromise ? addDays(today, 1) : '');
    form.setValue('promisedAmount', needsPromise ? String(customer.amountDue || '') : '');
    form.setValue('outcome', nextOutcome, { shouldDirty: true });
  }

  function chooseOutcome(nextOutcome) {
    if (form.getPendingSubmit()) return;
    setOutcome(nextOutcome);
    if (nextOutcome !== 'promised') form.submit();
  }

  const promiseFooter = (
    <View className="flex-row gap-3">
      <Button title="Back" variant="secondary" onPress={() => setOutcome(null)} />
      <Button
        title="Save promise"
        onPress={form.submit}
        isLoading={form.isSaving}
        className="flex-1"
      />
    </View>
  );

  return (
    <FormSheet
      form={form}
      title={customer.name}
      footer={isPromise && promiseFooter}
      onClose={onClose}
    >
      {isPromise && <PromiseFields form={form} today={today} />}
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        onSubmitEditing={isPromise ? form.submit : undefined}
      />
      {!isPromise && (
        <>
          <Text variant="label">What happened?</Text>
          <OutcomeButtons savingOutcome={form.isSaving ? outcome : null} onChoose={chooseOutcome} />
        </>
      )}
      <FormError form={form} />
    </FormSheet>
  );
}
