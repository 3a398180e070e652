import { blacklistSchema } from '@qistwar/core/schemas/customer.js';
import { isolateText } from '../../components/bidiText.js';
import { FormDialog } from '../../components/form/FormDialog.js';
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
    <FormDialog
      form={form}
      confirmLabel="Blacklist customer"
      onClose={onClose}
      tone="danger"
      icon="ban-outline"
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
    </FormDialog>
  );
}
