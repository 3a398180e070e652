import { MESSAGE_KINDS } from '@qistwar/core/messages/messageKinds.js';
import { templateEntries, templatesSchema } from '@qistwar/core/schemas/message.js';
import pick from 'lodash/pick.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { Screen } from '../../components/Screen.js';
import { useSettingsForm } from '../../components/settings/useSettingsForm.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { TemplateEditor } from './TemplateEditor.js';

export function MessageTemplatesScreen() {
  const isWide = useIsWide();
  const business = useSessionStore((session) => session.business);
  const form = useSettingsForm({
    path: '/business',
    schema: templatesSchema,
    mode: 'onChange',
    defaultValues: pick(business, Object.keys(templateEntries)),
    savedMessage: 'Messages saved',
  });

  return (
    <Screen
      title="WhatsApp messages"
      width="wide"
      footer={<SubmitButton form={form} title="Save" className={isWide && 'w-60 self-end'} />}
    >
      {Object.keys(MESSAGE_KINDS).map((kind) => (
        <TemplateEditor key={kind} form={form} kind={kind} business={business} />
      ))}
    </Screen>
  );
}
