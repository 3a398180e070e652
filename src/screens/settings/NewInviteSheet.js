import { createInviteSchema } from '@qistwar/core/schemas/team.js';
import { EmailField } from '../../components/form/EmailField.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { saveChange } from '../../stores/saveChange.js';
import { RoleField } from './RoleField.js';

export function NewInviteSheet({ onCreated, onClose }) {
  const form = useSchemaForm({
    schema: createInviteSchema,
    defaultValues: { role: 'recovery', email: '' },
    onSubmit: async (body) => onCreated(await saveChange({ path: '/invites', body })),
  });

  return (
    <FormSheet form={form} title="Invite a member" confirmLabel="Create invite" onClose={onClose}>
      <RoleField form={form} />
      <EmailField
        form={form}
        name="email"
        label="Email"
        isOptional
        autoComplete="off"
        hint="Leave it empty to send the code by SMS or tell it in person."
      />
    </FormSheet>
  );
}
