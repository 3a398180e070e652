import { formatCount } from '@qistwar/core/labels.js';
import { areaAssignmentSchema } from '@qistwar/core/schemas/recovery.js';
import { ChoiceField } from '../../components/form/ChoiceField.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { listAssigneeOptions } from '../../components/recovery/memberOptions.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

export function AssignAreaSheet({ area, members, onClose }) {
  const form = useSchemaForm({
    schema: areaAssignmentSchema,
    defaultValues: { area: area.name, memberId: area.assignments[0].memberId },
    async onSubmit(body) {
      await saveChange({ path: '/areas/assign', body });
      showToast('Assignment saved');
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={area.name}
      confirmLabel={`Assign ${formatCount(area.customerCount, 'customer')}`}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="memberId"
        label="Who collects here?"
        hint="New customers in this area will go to the same person."
        options={listAssigneeOptions(members)}
      />
    </FormSheet>
  );
}
