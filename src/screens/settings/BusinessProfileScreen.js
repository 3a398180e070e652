import { formatPhone } from '@qistwar/core/phone.js';
import { businessProfileSchema } from '@qistwar/core/schemas/business.js';
import { Card } from '../../components/Card.js';
import { PhotoField } from '../../components/form/PhotoField.js';
import { BusinessFields } from '../../components/settings/BusinessFields.js';
import { useSettingsForm } from '../../components/settings/useSettingsForm.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { SettingsForm } from './SettingsForm.js';

export function BusinessProfileScreen() {
  const { name, city, phone, logoUrl } = useSessionStore((session) => session.business);
  const form = useSettingsForm({
    path: '/business',
    schema: businessProfileSchema,
    defaultValues: { name, city, phone: formatPhone(phone), logoUrl },
    savedMessage: 'Business profile saved',
  });

  return (
    <SettingsForm form={form} title="Business profile">
      <Card>
        <BusinessFields form={form} />
      </Card>
      <Card>
        <PhotoField
          form={form}
          name="logoUrl"
          label="Logo"
          kind="logo"
          formPath="/settings/business"
          isOptional
          hint="Printed on agreements, statements and letters."
        />
      </Card>
    </SettingsForm>
  );
}
