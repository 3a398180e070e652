import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { updateProfileSchema } from '@qistwar/core/schemas/auth.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { TextField } from '../../components/form/TextField.js';
import { useSettingsForm } from '../../components/settings/useSettingsForm.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { SettingsForm } from './SettingsForm.js';

export function ProfileScreen() {
  const { user, member, business } = useSessionStore();
  const form = useSettingsForm({
    path: '/me',
    schema: updateProfileSchema,
    defaultValues: { name: user.name },
    savedMessage: 'Name saved',
  });

  return (
    <SettingsForm form={form} title="Your profile">
      <Card>
        <TextField
          form={form}
          name="name"
          label="Your name"
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="name"
          hint="Shown on the payments that you record."
        />
      </Card>
      <Card>
        <DetailRow label="Email" value={user.email} />
        <DetailRow label="Business" value={business.name} />
        <DetailRow label="Role" value={ROLE_LABELS[member.role]} />
      </Card>
    </SettingsForm>
  );
}
