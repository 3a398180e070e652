import { createBusinessSchema } from '@qistwar/core/schemas/business.js';
import { acceptInviteSchema } from '@qistwar/core/schemas/team.js';
import { PhoneField } from '../../components/form/PhoneField.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { requestApi } from '../../services/api.js';
import { reloadProfile } from '../../stores/sessionActions.js';
import { CodeField } from './CodeField.js';
import { SubmitButton } from './SubmitButton.js';

async function requestMembership(path, body) {
  try {
    await requestApi({ method: 'post', path, body });
  } finally {
    // Also after a failure: an earlier attempt may have succeeded and lost only its response.
    await reloadProfile();
  }
}

export function CreateBusinessForm() {
  const form = useSchemaForm({
    schema: createBusinessSchema,
    defaultValues: { name: '', city: '', phone: '' },
    onSubmit: (body) => requestMembership('/business', body),
  });
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        nextField="city"
      />
      <TextField
        form={form}
        name="city"
        label="City"
        icon="location-outline"
        autoCapitalize="words"
        nextField="phone"
      />
      <PhoneField form={form} name="phone" label="Business phone" icon="call-outline" />
      <SubmitButton form={form} title="Create business" />
    </>
  );
}

export function JoinBusinessForm() {
  const form = useSchemaForm({
    schema: acceptInviteSchema,
    defaultValues: { code: '' },
    onSubmit: (body) => requestMembership('/invites/accept', body),
  });
  return (
    <>
      <CodeField
        form={form}
        label="Invite code"
        hint="The owner makes one in Settings, under Team."
      />
      <SubmitButton form={form} title="Join business" />
    </>
  );
}
