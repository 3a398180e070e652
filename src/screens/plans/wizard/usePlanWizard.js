import { RuleError } from '@qistwar/core/errors.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { preprocessInput } from '../../../components/form/preprocessInput.js';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { showToast } from '../../../components/showToast.js';
import { useClientId } from '../../../hooks/useClientId.js';
import { useToday } from '../../../hooks/useToday.js';
import { createClientId } from '../../../services/clientId.js';
import { removePlanDraft } from '../../../stores/planDraftStore.js';
import { useSessionStore } from '../../../stores/sessionStore.js';
import { buildNewPlanValues, convertValuesToInput } from '../form/planValues.js';
import { previewPlan } from '../form/previewTerms.js';
import { saveSale } from './saveSale.js';
import { STEPS } from './steps.js';
import { usePlanDraft } from './usePlanDraft.js';

const SAVED_FOR_OTHER_CUSTOMER_MESSAGE =
  'Your first try went through, for the customer you chose then. If that was a mistake, the owner must cancel it. Confirm again to sell to this customer.';

/** One form for all five steps. Submitting it validates the current step and moves on. */
export function usePlanWizard(customerId) {
  const navigation = useNavigation();
  const today = useToday();
  const clientId = useClientId();
  const defaultMarkupPct = useSessionStore((session) => session.business?.defaultMarkupPct);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = step === STEPS.at(-1);

  const form = useSchemaForm({
    schema: preprocessInput(convertValuesToInput, step.schema),
    defaultValues: buildNewPlanValues({ clientId, customerId, defaultMarkupPct, today }),
    async onSubmit(input) {
      step.validate?.(input, today);
      if (isLastStep) await confirmSale(input);
      else setStepIndex(stepIndex + 1);
    },
  });
  const { control, reset, clearFormError } = form;
  const values = useWatch({ control });
  const earlierDraft = usePlanDraft(values, stepIndex);
  // The draft keeps what was typed, so only a save in progress holds the screen.
  useDiscardGuard({ ...form, isDirty: false });

  // A submitted form validates each keystroke, which a step should not do before its own Next.
  useEffect(() => {
    reset(undefined, { keepValues: true, keepDirty: true });
    clearFormError();
  }, [stepIndex, reset, clearFormError]);

  async function confirmSale(input) {
    const plan = await saveSale(input).catch((error) => {
      if (error.code !== 'client_id_conflict') throw error;
      form.setValue('clientId', createClientId());
      throw new RuleError(error.code, SAVED_FOR_OTHER_CUSTOMER_MESSAGE);
    });
    removePlanDraft();
    showToast('Sale saved');
    navigation.replace('Agreement', { planId: plan.id });
  }

  // An edit made while the sale is being saved would not be in it.
  function openStep(index) {
    if (!form.getPendingSubmit()) setStepIndex(index);
  }

  function resumeDraft() {
    reset(earlierDraft.values, { keepDefaultValues: true });
    setStepIndex(earlierDraft.stepIndex);
  }

  return {
    form,
    values,
    preview: previewPlan(values, today),
    step,
    stepIndex,
    isLastStep,
    earlierDraft,
    resumeDraft,
    goToStep: (stepName) => openStep(STEPS.findIndex(({ name }) => name === stepName)),
    goToPreviousStep: stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined,
  };
}
