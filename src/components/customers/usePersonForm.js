import { createProfileEditSchema } from '@qistwar/core/schemas/customer.js';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { useClientId } from '../../hooks/useClientId.js';
import { saveChange } from '../../stores/saveChange.js';
import { useSchemaForm } from '../form/useSchemaForm.js';
import { showToast } from '../showToast.js';
import { PERSON_KINDS } from './personKinds.js';
import { toFormValues } from './personValues.js';

/**
 * The form of a customer or guarantor. It edits `person` when given, and otherwise creates one,
 * starting from the values in `draft`. `onSaved` receives the saved record.
 */
export function usePersonForm({ kind, person, draft = {}, onSaved }) {
  const { path, schema } = PERSON_KINDS[kind];
  const newClientId = useClientId();
  // Compared with the profile as it was opened, so that a colleague's later edit is not undone.
  const [original] = useState(person);

  async function createPerson(values) {
    const saved = await saveChange({
      path,
      body: { clientId: draft.clientId ?? newClientId, ...values },
    });
    showToast(
      saved.isPending ? 'Saved on this device. It syncs when you are online.' : `New ${kind} added`,
    );
    return saved;
  }

  async function updatePerson(values) {
    const changes = pickBy(values, (value, name) => value !== (original[name] ?? null));
    if (isEmpty(changes)) return original;
    const saved = await saveChange({
      method: 'patch',
      path: `${path}/${original.id}`,
      body: changes,
    });
    showToast('Changes saved');
    return saved;
  }

  return useSchemaForm({
    schema: original ? createProfileEditSchema(schema, original) : schema,
    defaultValues: toFormValues(schema.entries, original ?? draft),
    onSubmit: async (values) =>
      onSaved(await (original ? updatePerson(values) : createPerson(values))),
  });
}
