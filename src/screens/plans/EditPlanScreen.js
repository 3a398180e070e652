import { findPlanActionRefusal, findOwnerOnlyEdit } from '@qistwar/core/planLifecycle.js';
import { updatePlanSchema } from '@qistwar/core/schemas/plan.js';
import { formatRupees } from '@qistwar/core/money.js';
import isEmpty from 'lodash/isEmpty.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ActionBar } from '../../components/ActionBar.js';
import { FormError } from '../../components/form/FormError.js';
import { preprocessInput } from '../../components/form/preprocessInput.js';
import { useChangedFields } from '../../components/form/useChangedFields.js';
import { useDiscardGuard } from '../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
import { formatInstallmentTerms } from '../../components/plans/formatInstallmentTerms.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/showToast.js';
import { SplitView } from '../../components/SplitView.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { GuarantorFields } from './form/GuarantorFields.js';
import { buildEditBody } from './form/planChanges.js';
import { convertPlanToValues, convertValuesToInput } from './form/planValues.js';
import { previewPlan } from './form/previewTerms.js';
import { ProductFields } from './form/ProductFields.js';
import { SchedulePane } from './form/SchedulePane.js';
import { TermFields } from './form/TermFields.js';

/** Returns why this member cannot change the plan's terms and guarantors, or null. */
function useTermsRefusal(plan) {
  const canManagePlans = usePermission('managePlans');
  const ownerOnlyRefusal = canManagePlans ? null : findOwnerOnlyEdit(plan, plan);
  return findPlanActionRefusal(plan, 'editTerms') ?? ownerOnlyRefusal;
}

function useEditPlanForm(plan, onSaved) {
  const today = useToday();
  // Compared with the plan as it was opened, so that a colleague's later edit is not undone.
  const [initialValues] = useState(() => convertPlanToValues(plan));
  const { pickChanges, saveValues } = useChangedFields(convertValuesToInput(initialValues));
  const form = useSchemaForm({
    schema: preprocessInput(
      (values) => pickChanges(convertValuesToInput(values)),
      updatePlanSchema,
    ),
    defaultValues: initialValues,
    async onSubmit(changes) {
      if (!isEmpty(changes)) {
        const values = form.getValues();
        await saveValues(convertValuesToInput(values), {
          method: 'patch',
          path: `/plans/${plan.id}`,
          body: buildEditBody(changes, values, today),
        });
        showToast('Changes saved');
      }
      onSaved();
    },
  });
  return form;
}

function EditPlanForm({ plan, onSaved }) {
  const today = useToday();
  const termsRefusal = useTermsRefusal(plan);
  const form = useEditPlanForm(plan, onSaved);
  useDiscardGuard(form);
  const values = useWatch({ control: form.control });
  // Without a cash price, which an imported plan may lack, no terms can be calculated.
  const keepsTerms = termsRefusal !== null || values.cashPrice === '';
  const preview = keepsTerms ? null : previewPlan(values, today);
  const displayedPlan = keepsTerms ? plan : preview;
  const fieldProps = { form, values, planId: plan.id };

  const actionBar = (
    <View className="gap-2">
      <FormError form={form} />
      <ActionBar
        title={displayedPlan ? formatInstallmentTerms(displayedPlan) : 'Check the terms'}
        caption={displayedPlan && `Total ${formatRupees(displayedPlan.totalPayable)}`}
        actionLabel="Save"
        onAction={form.submit}
        isLoading={form.isSaving}
      />
    </View>
  );
  const formPane = (
    <Screen title="Edit plan" subtitle={plan.customer.name} width="form" actionBar={actionBar}>
      {termsRefusal && <Notice tone="neutral" icon="lock-closed" message={termsRefusal} />}
      <ProductFields {...fieldProps} />
      {!termsRefusal && (
        <>
          <TermFields {...fieldProps} preview={preview} />
          <Text role="heading" aria-level={2} variant="strong" className="px-1 pt-2">
            Guarantors
          </Text>
          <GuarantorFields {...fieldProps} />
        </>
      )}
    </Screen>
  );
  return <SplitView primary={formPane} secondary={<SchedulePane preview={displayedPlan} />} />;
}

export function EditPlanScreen({ navigation, route }) {
  const query = useQuery(`/plans/${route.params.planId}`);
  if (query.data) return <EditPlanForm plan={query.data} onSaved={navigation.goBack} />;
  return (
    <Screen title="Edit plan" width="form">
      <QueryView query={query} />
    </Screen>
  );
}
