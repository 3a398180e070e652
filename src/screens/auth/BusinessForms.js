import { createBusinessSchema } from '@qistwar/core/schemas/business.js';
import { acceptInviteSchema } from '@qistwar/core/schemas/team.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { BusinessFields } from '../../components/settings/BusinessFields.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { requestApi } from '../../services/api.js';
import { reloadProfile } from '../../stores/sessionActions.js';
import { CodeField } from './CodeField.js';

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
      <BusinessFields form={form} />
      <SubmitButton form={form} title="Create business" className="mt-2" />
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
      <SubmitButton form={form} title="Join business" className="mt-2" />
    </>
  );
}
