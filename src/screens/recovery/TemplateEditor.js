import { addDays, addMonths } from '@qistwar/core/days.js';
import { buildMessageText } from '@qistwar/core/messages/fillTemplate.js';
import { MESSAGE_KINDS } from '@qistwar/core/messages/messageKinds.js';
import { READY_TEMPLATES, TEMPLATE_LANGUAGE_LABELS } from '@qistwar/core/messages/templates.js';
import findKey from 'lodash/findKey.js';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { confirmAction } from '../../components/confirmAction.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { TextField } from '../../components/form/TextField.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { MessagePreview } from '../../components/recovery/MessagePreview.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useToday } from '../../hooks/useToday.js';
import { PlaceholderButtons } from './PlaceholderButtons.js';

const INPUT_STYLE = { minHeight: 190 };
const PREVIEW_CUSTOMER = { name: 'Imran Ali' };
const PREVIEW_DAYS_LATE = 5;

function buildPreviewValues(kind, today) {
  return {
    amount: 10_000,
    balance: 50_000,
    dueDate: kind === 'due' ? today : addDays(today, -PREVIEW_DAYS_LATE),
    daysLate: PREVIEW_DAYS_LATE,
    guarantor: 'Tariq Mehmood',
    date: today,
    reference: 'R-3F2A-9C41-B7D0',
    paidFor: 'Installment 1',
    overdue: 10_000,
    nextDueDate: addMonths(today, 1),
    nextDueAmount: 10_000,
  };
}

function confirmReplacement() {
  return confirmAction({
    title: 'Replace your wording?',
    message: 'The ready message will take the place of what you wrote.',
    confirmLabel: 'Replace',
    icon: 'swap-horizontal-outline',
  });
}

/** One kind of message: its ready templates, its text, its placeholders and a live preview. */
export function TemplateEditor({ form, kind, business }) {
  const today = useToday();
  const isWide = useIsWide();
  const { label, templateField, placeholders } = MESSAGE_KINDS[kind];
  const template = useWatch({ control: form.control, name: templateField });
  const selectionRef = useRef(null);
  const language = findKey(READY_TEMPLATES, (templates) => templates[templateField] === template);
  const previewText = buildMessageText({
    kind,
    business: { ...business, [templateField]: template },
    customer: PREVIEW_CUSTOMER,
    values: buildPreviewValues(kind, today),
  });

  function setTemplate(text) {
    form.setValue(templateField, text, { shouldDirty: true, shouldValidate: true });
  }

  async function applyReadyTemplate(nextLanguage) {
    if (!language && template && !(await confirmReplacement())) return;
    selectionRef.current = null;
    setTemplate(READY_TEMPLATES[nextLanguage][templateField]);
  }

  function insertPlaceholder(name) {
    const { start = template.length, end = template.length } = selectionRef.current ?? {};
    const head = `${template.slice(0, start)}{${name}}`;
    selectionRef.current = { start: head.length, end: head.length };
    setTemplate(head + template.slice(end));
  }

  return (
    <Card title={label}>
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={isWide ? 'flex-1 gap-3' : 'gap-3'}>
          <ChoiceGroup
            label="Ready message"
            variant="tiles"
            options={buildOptions(TEMPLATE_LANGUAGE_LABELS)}
            value={language}
            onChange={applyReadyTemplate}
          />
          <TextField
            form={form}
            name={templateField}
            label={`${label} text`}
            hint="Tap a word below to insert it. The app fills it in."
            multiline
            style={INPUT_STYLE}
            onSelectionChange={(event) => {
              selectionRef.current = event.nativeEvent.selection;
            }}
          />
          <PlaceholderButtons names={placeholders} onInsert={insertPlaceholder} />
        </View>
        <View className={isWide ? 'w-panel gap-1.5' : 'gap-1.5'}>
          <Text variant="label">Preview</Text>
          <MessagePreview text={previewText} />
        </View>
      </View>
    </Card>
  );
}
