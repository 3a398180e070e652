import { formatRupees } from '@qistwar/core/money.js';
import { rejectHandoverSchema } from '@qistwar/core/schemas/cash.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { showToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { saveChange } from '../../stores/saveChange.js';

export function RejectHandoverSheet({ handover, onClose }) {
  const form = useSchemaForm({
    schema: rejectHandoverSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await saveChange({ path: `/handovers/${handover.id}/reject`, body });
      showToast('Hand-over rejected');
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Reject hand-over"
      confirmLabel="Reject hand-over"
      confirmVariant="danger"
      onClose={onClose}
    >
      <Text>
        The {formatRupees(handover.amount)} stays with {handover.memberName}.
      </Text>
      <TextField form={form} name="reason" label="Reason" isOptional autoComplete="off" />
    </FormSheet>
  );
}
