import { getAreaKey } from '@qistwar/core/rounds/areas.js';
import { customerAssignmentSchema } from '@qistwar/core/schemas/recovery.js';
import { useWatch } from 'react-hook-form';
import { saveChange } from '../../stores/saveChange.js';
import { ChoiceField } from '../form/ChoiceField.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { useSchemaForm } from '../form/useSchemaForm.js';
import { RadioGroup } from '../RadioGroup.js';
import { showToast } from '../showToast.js';
import { listAssigneeOptions } from './memberOptions.js';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the known areas that contain the typed text, or all of them once it names one. */
function listAreaSuggestions(areas, typedArea) {
  const searchKey = areas.includes(typedArea) ? '' : (getAreaKey(typedArea) ?? '');
  return areas
    .filter((area) => getAreaKey(area).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((area) => ({ value: area, label: area }));
}

export function AssignCustomerSheet({ customer, areas, members, onClose }) {
  const form = useSchemaForm({
    schema: customerAssignmentSchema,
    defaultValues: { area: customer.area ?? '', memberId: customer.assignedMemberId },
    async onSubmit(body) {
      await saveChange({ path: `/customers/${customer.id}/assign`, body });
      showToast('Assignment saved');
      onClose();
    },
  });
  const typedArea = useWatch({ control: form.control, name: 'area' });
  const suggestions = listAreaSuggestions(areas, typedArea);

  return (
    <FormSheet form={form} title="Assign customer" confirmLabel="Save" onClose={onClose}>
      <TextField
        form={form}
        name="area"
        label="Area"
        icon="location-outline"
        autoCapitalize="words"
        isOptional
      />
      {suggestions.length > 0 && (
        <RadioGroup
          className="flex-wrap"
          optionClassName="max-w-full"
          label="Suggestions"
          options={suggestions}
          value={typedArea}
          onChange={(area) => form.setValue('area', area, { shouldDirty: true })}
        />
      )}
      <ChoiceField
        form={form}
        name="memberId"
        label="Assigned to"
        options={listAssigneeOptions(members)}
      />
    </FormSheet>
  );
}
