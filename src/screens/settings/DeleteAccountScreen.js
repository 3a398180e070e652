import { getDeletionScope } from '@qistwar/core/deletion.js';
import { RuleError } from '@qistwar/core/errors.js';
import { formatCount } from '@qistwar/core/labels.js';
import { deleteRequestSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { confirmAction } from '../../components/confirmAction.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Screen } from '../../components/Screen.js';
import { DeletionNotice } from '../../components/settings/DeletionNotice.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { countPendingChanges } from '../../stores/outbox/countPendingChanges.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { DELETION_TEXTS } from './deletionTexts.js';
import { SettingsForm } from './SettingsForm.js';

/** A former member cannot send what is still in the Outbox, and that may be cash they took. */
function validateEmptyOutbox() {
  const pendingCount = countPendingChanges();
  if (pendingCount === 0) return;
  const message = `This device has ${formatCount(pendingCount, 'change')} not sent yet. You can leave once the shop has everything.`;
  throw new RuleError('changes_pending', message);
}

export function DeleteAccountScreen({ navigation }) {
  const { member, business } = useSessionStore();
  const scope = getDeletionScope(member);
  const { title, actionLabel, confirmation, consequences } = DELETION_TEXTS[scope];
  const form = useSchemaForm({
    schema: deleteRequestSchema,
    defaultValues: { password: '' },
    onSubmit: requestDeletion,
  });

  async function requestDeletion({ password }) {
    if (scope === 'membership') validateEmptyOutbox();
    const isConfirmed = await confirmAction({
      title: `${actionLabel}?`,
      message: confirmation,
      confirmLabel: `Yes, ${actionLabel.toLowerCase()}`,
      tone: 'danger',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    await saveProfileChange({ path: '/account/delete-request', body: { password, scope } });
    form.reset();
  }

  const exportButton = scope === 'business' && (
    <Button
      variant="secondary"
      icon="download-outline"
      title="Export your data"
      onPress={() => navigation.navigate('Export')}
    />
  );

  if (scope === 'business' && business.deleteAt) {
    return (
      <Screen title={title} subtitle={business.name} width="form">
        <DeletionNotice />
        <Card>
          <Text>
            Until then everything keeps working. Download a copy of your records while you can.
          </Text>
          {exportButton}
        </Card>
      </Screen>
    );
  }
  return (
    <SettingsForm
      form={form}
      title={title}
      subtitle={business.name}
      submitLabel={actionLabel}
      submitVariant="danger"
    >
      <Card title="What happens">
        {consequences.map((consequence) => (
          <View key={consequence} className="flex-row gap-3">
            <View className="mt-2 h-1.5 w-1.5 rounded-full bg-danger-mark" />
            <Text className="flex-1 text-sm">{consequence}</Text>
          </View>
        ))}
        {exportButton}
      </Card>
      <Card>
        <PasswordField form={form} name="password" label="Your password" />
      </Card>
    </SettingsForm>
  );
}
