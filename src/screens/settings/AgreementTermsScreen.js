import { DEFAULT_AGREEMENT_TERMS } from '@qistwar/core/documents/defaultTerms.js';
import { agreementTermsSchema } from '@qistwar/core/schemas/business.js';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { confirmAction } from '../../components/confirmAction.js';
import { TextField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { useSettingsForm } from '../../components/settings/useSettingsForm.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { SettingsForm } from './SettingsForm.js';

export function AgreementTermsScreen() {
  const { agreementTerms } = useSessionStore((session) => session.business);
  const isWide = useIsWide();
  const form = useSettingsForm({
    path: '/business',
    schema: agreementTermsSchema,
    defaultValues: { agreementTerms },
    savedMessage: 'Agreement terms saved',
  });
  const typedTerms = useWatch({ control: form.control, name: 'agreementTerms' });

  async function restoreStandardTerms() {
    const isConfirmed = await confirmAction({
      title: 'Use the standard terms?',
      message: 'They replace the text that is here now.',
      confirmLabel: 'Replace',
      icon: 'refresh-outline',
    });
    if (!isConfirmed) return;
    form.setValue('agreementTerms', DEFAULT_AGREEMENT_TERMS, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <SettingsForm form={form} title="Agreement terms" width="content">
      <Notice message="These go on new agreements. Signed agreements never change." />
      <Card>
        <TextField
          form={form}
          name="agreementTerms"
          label="Terms"
          multiline
          numberOfLines={isWide ? 20 : 10}
          hint="One term on each line, in English or Urdu. The agreement numbers them."
        />
        {typedTerms !== DEFAULT_AGREEMENT_TERMS && (
          <Button
            variant="secondary"
            size="small"
            icon="refresh-outline"
            title="Use the standard terms"
            onPress={restoreStandardTerms}
          />
        )}
      </Card>
    </SettingsForm>
  );
}
