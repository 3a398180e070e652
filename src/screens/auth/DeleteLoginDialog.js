import { deleteRequestSchema } from '@qistwar/core/schemas/auth.js';
import { FormDialog } from '../../components/form/FormDialog.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { showToast } from '../../components/showToast.js';
import { requestApi } from '../../services/api.js';
import { signOut } from '../../stores/sessionActions.js';

export function DeleteLoginDialog({ onClose }) {
  const form = useSchemaForm({
    schema: deleteRequestSchema,
    defaultValues: { password: '', scope: 'login' },
    async onSubmit(body) {
      await requestApi({ method: 'post', path: '/account/delete-request', body });
      showToast('Your account is deleted');
      await signOut();
    },
  });

  return (
    <FormDialog
      form={form}
      confirmLabel="Delete account"
      onClose={onClose}
      icon="trash-outline"
      tone="danger"
      title="Delete your account?"
      message="Your email address and password are erased at once. This cannot be undone."
    >
      <PasswordField form={form} name="password" label="Password" />
    </FormDialog>
  );
}
