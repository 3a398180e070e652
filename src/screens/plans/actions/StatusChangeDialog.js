import * as v from 'valibot';
import { FormDialog } from '../../../components/form/FormDialog.js';
import { useSchemaForm } from '../../../components/form/useSchemaForm.js';
import { showToast } from '../../../components/showToast.js';
import { saveChange } from '../../../stores/saveChange.js';
import { PlanEffect, usePlanAfterEvent } from './PlanEffect.js';

const NO_FIELDS_SCHEMA = v.object({});

function StatusChangeDialog({ plan, eventKind, path, successMessage, onClose, ...dialogProps }) {
  const planAfter = usePlanAfterEvent(plan, eventKind);
  const form = useSchemaForm({
    schema: NO_FIELDS_SCHEMA,
    async onSubmit() {
      await saveChange({ path });
      showToast(successMessage);
      onClose();
    },
  });
  return (
    <FormDialog form={form} onClose={onClose} {...dialogProps}>
      <PlanEffect before={plan} after={planAfter} />
    </FormDialog>
  );
}

export function SetActiveDialog({ plan, onClose }) {
  return (
    <StatusChangeDialog
      plan={plan}
      eventKind="set_active"
      path={`/plans/${plan.id}/reactivate`}
      icon="play-outline"
      title="Set this plan active?"
      message="It defaults again if another installment is missed while three or more are overdue."
      confirmLabel="Yes, set active"
      successMessage="The plan is active again"
      onClose={onClose}
    />
  );
}

export function ReopenDialog({ plan, onClose }) {
  return (
    <StatusChangeDialog
      plan={plan}
      eventKind="reopened"
      path={`/plans/${plan.id}/reopen`}
      icon="lock-open-outline"
      title="Reopen this plan?"
      message="What was unpaid is owed again, on its original due dates."
      confirmLabel="Yes, reopen"
      successMessage="Plan reopened"
      onClose={onClose}
    />
  );
}
