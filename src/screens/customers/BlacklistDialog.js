import { blacklistSchema } from '@qistwar/core/schemas/customer.js';
import { isolateText } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { FormError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

export function BlacklistDialog({ customer, onClose }) {
  const form = useSchemaForm({
    schema: blacklistSchema,
    defaultValues: { customerId: customer.id, reason: customer.blacklistReason ?? '' },
    onSubmit: async (body) => {
      await saveChange({ path: '/blacklist', body });
      showToast('Added to the blacklist');
      onClose();
    },
  });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      tone="danger"
      icon="ban"
      title={`Blacklist ${isolateText(customer.name)}?`}
      message="They cannot start a new plan. Their running plans still take payments."
    >
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Shown to anyone who tries to sell to them."
        autoFocus
      />
      <FormError form={form} />
      <Button
        title="Blacklist customer"
        variant="danger"
        onPress={form.submit}
        isLoading={form.isSaving}
      />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
