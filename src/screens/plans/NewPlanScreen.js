import { useEffect, useRef } from 'react';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SplitView } from '../../components/SplitView.js';
import { useQuery } from '../../hooks/useQuery.js';
import { SchedulePane } from './form/SchedulePane.js';
import { DraftNotice } from './wizard/DraftNotice.js';
import { StepIndicator } from '../../components/StepIndicator.js';
import { STEPS } from './wizard/steps.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { usePlanWizard } from './wizard/usePlanWizard.js';
import { WizardBar } from './wizard/WizardBar.js';

export function NewPlanScreen({ navigation, route }) {
  const wizard = usePlanWizard(route.params?.customerId);
  const { form, values, preview, step, stepIndex, earlierDraft, goToPreviousStep } = wizard;
  const customerQuery = useQuery(`/customers/${values.customerId}`, undefined, {
    enabled: values.customerId !== '',
  });
  useHardwareBack(goToPreviousStep);

  // These two fields start their steps and take no focus, which is what shows other errors.
  const scrollRef = useRef(null);
  const { errors, submitCount } = form.formState;
  const hasErrorAtTop = Boolean(errors.category ?? errors.guarantorIds);
  useEffect(() => {
    if (hasErrorAtTop) scrollRef.current.scrollTo({ y: 0 });
  }, [hasErrorAtTop, submitCount]);

  const wizardPane = (
    <Screen
      title="New sale"
      subtitle={`Step ${stepIndex + 1} of ${STEPS.length} · ${step.title}`}
      width="form"
      scroll={false}
      onBack={goToPreviousStep}
      right={
        stepIndex > 0 && (
          <IconButton
            icon="close"
            label="Finish later"
            onPress={navigation.goBack}
            className="-mr-2.5"
          />
        )
      }
      toolbar={<StepIndicator steps={STEPS} stepIndex={stepIndex} />}
      actionBar={
        <WizardBar
          form={form}
          values={values}
          customer={customerQuery.data}
          step={step}
          isLastStep={wizard.isLastStep}
        />
      }
    >
      <ScrollBody ref={scrollRef} key={step.name} width="form">
        {earlierDraft && stepIndex === 0 && (
          <DraftNotice draft={earlierDraft} onResume={wizard.resumeDraft} />
        )}
        <step.Body
          form={form}
          values={values}
          preview={preview}
          customerQuery={customerQuery}
          goToStep={wizard.goToStep}
        />
      </ScrollBody>
    </Screen>
  );
  return <SplitView primary={wizardPane} secondary={<SchedulePane preview={preview} />} />;
}
