import { changePasswordSchema } from '@qistwar/core/schemas/auth.js';
import { Card } from '../../components/Card.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { useDiscardGuard } from '../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';
import { SettingsForm } from './SettingsForm.js';

export function ChangePasswordScreen({ navigation }) {
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await saveChange({ path: '/me/password', body });
      showToast('Password changed');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <SettingsForm form={form} title="Change password" submitLabel="Save password">
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          nextField="newPassword"
        />
        <PasswordField form={form} name="newPassword" label="New password" isNew />
      </Card>
      <Notice message="You stay signed in here. Your other devices are signed out." />
    </SettingsForm>
  );
}
