import { confirmDiscard } from '../form/useDiscardGuard.js';
import { Sheet } from '../Sheet.js';
import { PersonFields } from './PersonFields.js';
import { SavePersonButton } from './SavePersonButton.js';
import { usePersonForm } from './usePersonForm.js';

/** Adds a person, or edits `person`, without leaving the screen. Mount it to open it. */
export function PersonFormSheet({ kind, person, draft, onSaved, onClose }) {
  const form = usePersonForm({ kind, person, draft, onSaved });
  const existingAction = person ? undefined : { label: `Use this ${kind}`, onPress: onSaved };

  async function requestClose() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={`${person ? 'Edit' : 'New'} ${kind}`}
      onClose={requestClose}
      footer={<SavePersonButton form={form} kind={kind} />}
    >
      <PersonFields form={form} kind={kind} person={person} existingAction={existingAction} />
    </Sheet>
  );
}
