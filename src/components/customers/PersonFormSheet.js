import { FormSheet } from '../form/FormSheet.js';
import { PersonFields } from './PersonFields.js';
import { usePersonForm } from './usePersonForm.js';

/** Adds a person, or edits `person`, without leaving the screen. Mount it to open it. */
export function PersonFormSheet({ kind, person, draft, validate, onSaved, onClose }) {
  const form = usePersonForm({ kind, person, draft, validate, onSaved });
  const existingAction = person ? undefined : { label: `Use this ${kind}`, onPress: onSaved };
  return (
    <FormSheet
      form={form}
      title={`${person ? 'Edit' : 'New'} ${kind}`}
      confirmLabel={`Save ${kind}`}
      onClose={onClose}
    >
      <PersonFields form={form} kind={kind} person={person} existingAction={existingAction} />
    </FormSheet>
  );
}
