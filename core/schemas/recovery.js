import * as v from 'valibot';
import { isDay } from '../days.js';
import { UNASSIGNED } from '../rounds/areas.js';
import { VISIT_OUTCOME_LABELS } from '../rounds/visits.js';
import { areaField, customerIdField } from './customer.js';
import {
  clientIdField,
  createAmountField,
  createChoiceField,
  createDayField,
  createParsedField,
  createTextField,
  makeOptional,
  MEMBER_MESSAGE,
  memberIdField,
} from './fields.js';
import { flagField, pageEntries } from './list.js';
import { planIdField } from './plan.js';

function parseInstant(text) {
  const isValid =
    v.ISO_TIMESTAMP_REGEX.test(text) && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
  return isValid ? new Date(text).toISOString() : null;
}

/** When something happened by the device's clock, which may be hours before the Outbox sends it. */
export const deviceTimeField = makeOptional(
  createParsedField(parseInstant, 'Give the time like 2027-03-25T09:30:00Z.'),
);

const filterEntries = {
  area: makeOptional(areaField),
  memberId: makeOptional(v.union([v.literal(UNASSIGNED), memberIdField], MEMBER_MESSAGE)),
};

export const roundQuerySchema = v.object(filterEntries);

export const calendarQuerySchema = v.object({
  ...filterEntries,
  month: createParsedField(
    (text) => (isDay(`${text}-01`) ? text : null),
    'Give the month like 2027-03.',
  ),
});

export const installmentListQuerySchema = v.object({
  ...pageEntries,
  ...filterEntries,
  dueDate: makeOptional(createDayField('the due date')),
  status: makeOptional(v.literal('overdue', 'The only status to filter by is overdue.')),
  dueFrom: makeOptional(createDayField('the start date')),
  dueTo: makeOptional(createDayField('the end date')),
  oldestOnly: flagField,
  planId: makeOptional(planIdField),
  customerId: makeOptional(customerIdField),
});

export const visitFormSchema = v.object({
  outcome: createChoiceField('what happened', VISIT_OUTCOME_LABELS),
  note: makeOptional(createTextField('the note', 300)),
  promisedDate: makeOptional(createDayField('the promised day')),
  promisedAmount: makeOptional(createAmountField('the promised amount')),
});

export const createVisitSchema = v.object({
  clientId: clientIdField,
  customerId: customerIdField,
  ...visitFormSchema.entries,
  visitedAt: deviceTimeField,
});

export const customerAssignmentSchema = v.object({
  area: makeOptional(areaField),
  memberId: makeOptional(memberIdField),
});

export const areaAssignmentSchema = v.object({
  area: areaField,
  memberId: v.nullable(memberIdField),
});
