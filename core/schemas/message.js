import * as v from 'valibot';
import { findUnknownPlaceholder } from '../messages/fillTemplate.js';
import { MESSAGE_CHANNEL_LABELS, MESSAGE_KINDS } from '../messages/messageKinds.js';
import { parseInstallmentId } from '../schedule.js';
import { customerIdField } from './customer.js';
import {
  clientIdField,
  createChoiceField,
  createParsedField,
  createTextField,
  makeOptional,
  mobileField,
} from './fields.js';
import { pageEntries } from './list.js';
import { planIdField } from './plan.js';
import { deviceTimeField } from './recovery.js';

const MAX_TEMPLATE_LENGTH = 1000;
const MAX_MESSAGE_LENGTH = 4000;

function createTemplateField(kind) {
  return v.pipe(
    createTextField('the message', MAX_TEMPLATE_LENGTH, { isMultiline: true }),
    v.check(
      (template) => findUnknownPlaceholder(template, kind) === null,
      ({ input }) => {
        const available = MESSAGE_KINDS[kind].placeholders.map((name) => `{${name}}`).join(', ');
        return `{${findUnknownPlaceholder(input, kind)}} cannot be filled in. Use ${available}.`;
      },
    ),
  );
}

/** The template fields of a Business. */
export const templateEntries = Object.fromEntries(
  Object.entries(MESSAGE_KINDS).map(([kind, { templateField }]) => [
    templateField,
    createTemplateField(kind),
  ]),
);

export const templatesSchema = v.object(templateEntries);

const installmentIdField = createParsedField(
  (text) => (parseInstallmentId(text) ? text : null),
  'Choose an installment.',
);

export const createReminderSchema = v.object({
  clientId: clientIdField,
  customerId: customerIdField,
  installmentId: makeOptional(installmentIdField),
  text: createTextField('the message', MAX_MESSAGE_LENGTH, { isMultiline: true }),
  kind: v.optional(createChoiceField('a kind of message', MESSAGE_KINDS), 'due'),
  channel: v.optional(createChoiceField('a way to send', MESSAGE_CHANNEL_LABELS), 'whatsapp'),
  mobile: makeOptional(mobileField),
  sentAt: deviceTimeField,
});

export const reminderListQuerySchema = v.object({
  ...pageEntries,
  customerId: makeOptional(customerIdField),
  planId: makeOptional(planIdField),
});
