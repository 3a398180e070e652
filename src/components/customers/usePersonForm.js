import { createProfileEditSchema } from '@qistwar/core/schemas/customer.js';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { useClientId } from '../../hooks/useClientId.js';
import { useChangedFields } from '../form/useChangedFields.js';
import { useSchemaForm } from '../form/useSchemaForm.js';
import { showToast } from '../showToast.js';
import { PERSON_KINDS } from './personKinds.js';
import { convertPersonToValues } from './personValues.js';

/**
 * The form of a customer or guarantor. It edits `person` when given, and otherwise creates one,
 * starting from the values in `draft`. `validate(values)` may throw a RuleError, and `onSaved`
 * receives the saved record.
 */
export function usePersonForm({ kind, person, draft = {}, validate, onSaved }) {
  const { path, schema } = PERSON_KINDS[kind];
  const newClientId = useClientId();
  // Compared with the profile as it was opened, so that a colleague's later edit is not undone.
  const [original] = useState(person);
  const { pickChanges, saveValues } = useChangedFields(original);

  async function applyChanges(record, values, changes) {
    if (isEmpty(changes)) return record;
    return saveValues(values, { method: 'patch', path: `${path}/${record.id}`, body: changes });
  }

  async function createPerson(values) {
    const created = await saveValues(values, {
      path,
      body: { clientId: draft.clientId ?? newClientId, ...values },
    });
    // After a lost reply, the repeated clientId returns the person as they were first sent.
    const unsavedChanges = pickBy(pickChanges(values), (value, name) => value !== created[name]);
    const saved = await applyChanges(created, values, unsavedChanges);
    showToast(
      saved.isPending
        ? 'Saved on this device. It is sent when you are online.'
        : `New ${kind} added`,
    );
    return saved;
  }

  async function updatePerson(values) {
    const saved = await applyChanges(original, values, pickChanges(values));
    if (saved !== original) showToast('Changes saved');
    return saved;
  }

  return useSchemaForm({
    schema: original ? createProfileEditSchema(schema, original) : schema,
    defaultValues: convertPersonToValues(schema.entries, original ?? draft),
    async onSubmit(values) {
      validate?.(values);
      onSaved(await (original ? updatePerson(values) : createPerson(values)));
    },
  });
}
