import { hasTermChanges } from '@qistwar/core/planEdit.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { preprocessInput } from '../../../components/form/preprocessInput.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { showToast } from '../../../components/showToast.js';
import { useClientId } from '../../../hooks/useClientId.js';
import { useToday } from '../../../hooks/useToday.js';
import { removePlanDraft } from '../../../stores/planDraftStore.js';
import { saveChange } from '../../../stores/saveChange.js';
import { useSessionStore } from '../../../stores/sessionStore.js';
import { buildNewPlanValues, convertValuesToInput } from '../form/planValues.js';
import { previewPlan } from '../form/previewTerms.js';
import { STEPS } from './steps.js';
import { usePlanDraft } from './usePlanDraft.js';

async function createPlan(body, navigation) {
  const plan = await saveChange({ path: '/plans', body });
  removePlanDraft();
  // After a lost reply, the repeated clientId returns the plan as it was first sent.
  if (hasTermChanges(plan, body)) {
    showToast('This sale was already saved with its earlier terms.', { tone: 'warning' });
  } else {
    showToast('Sale saved');
  }
  navigation.replace('Agreement', { planId: plan.id });
}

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
      if (isLastStep) await createPlan(input, navigation);
      else setStepIndex(stepIndex + 1);
    },
  });
  const { control, reset, clearFormError } = form;
  const values = useWatch({ control });
  const earlierDraft = usePlanDraft(values, stepIndex);

  // A submitted form validates each keystroke, which a step should not do before its own Next.
  useEffect(() => {
    reset(undefined, { keepValues: true, keepDirty: true });
    clearFormError();
  }, [stepIndex, reset, clearFormError]);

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
    goToStep: (stepName) => setStepIndex(STEPS.findIndex(({ name }) => name === stepName)),
    goToPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  };
}
