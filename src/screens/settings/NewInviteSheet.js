import { createInviteSchema } from '@qistwar/core/schemas/team.js';
import { Button } from '../../components/Button.js';
import { EmailField } from '../../components/form/EmailField.js';
import { FormError } from '../../components/form/FormError.js';
import { confirmDiscard } from '../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Sheet } from '../../components/Sheet.js';
import { saveChange } from '../../stores/saveChange.js';
import { RoleField } from './RoleField.js';

export function NewInviteSheet({ onCreated, onClose }) {
  const form = useSchemaForm({
    schema: createInviteSchema,
    defaultValues: { role: 'recovery', email: '' },
    onSubmit: async (body) => onCreated(await saveChange({ path: '/invites', body })),
  });

  async function closeSheet() {
    if (!form.getValues('email') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title="Invite a member"
      onClose={closeSheet}
      footer={<Button title="Create invite" onPress={form.submit} isLoading={form.isSaving} />}
    >
      <RoleField form={form} />
      <EmailField
        form={form}
        name="email"
        label="Email"
        isOptional
        autoComplete="off"
        hint="Leave it empty to send the code by SMS or tell it in person."
      />
      <FormError form={form} />
    </Sheet>
  );
}
