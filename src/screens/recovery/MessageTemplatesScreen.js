import { MESSAGE_KINDS } from '@qistwar/core/messages/messageKinds.js';
import { templateEntries, templatesSchema } from '@qistwar/core/schemas/message.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { Button } from '../../components/Button.js';
import { FormError } from '../../components/form/FormError.js';
import { useDiscardGuard } from '../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/showToast.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { saveChange } from '../../stores/saveChange.js';
import { reloadProfile } from '../../stores/sessionActions.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { TemplateEditor } from './TemplateEditor.js';

export function MessageTemplatesScreen({ navigation }) {
  const isWide = useIsWide();
  const business = useSessionStore((session) => session.business);
  const form = useSchemaForm({
    schema: templatesSchema,
    mode: 'onChange',
    defaultValues: pick(business, Object.keys(templateEntries)),
    async onSubmit(templates) {
      const body = pickBy(templates, (text, field) => text !== form.formState.defaultValues[field]);
      await saveChange({ method: 'patch', path: '/business', body });
      await reloadProfile();
      showToast('Messages saved');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen
      title="WhatsApp messages"
      width="wide"
      footer={
        <>
          <FormError form={form} />
          <Button
            title="Save"
            onPress={form.submit}
            isLoading={form.isSaving}
            className={isWide && 'w-60 self-end'}
          />
        </>
      }
    >
      {Object.keys(MESSAGE_KINDS).map((kind) => (
        <TemplateEditor key={kind} form={form} kind={kind} business={business} />
      ))}
    </Screen>
  );
}
