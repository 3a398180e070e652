import * as v from 'valibot';
import { HANDOVER_STATUS_LABELS } from '../cash/handovers.js';
import {
  clientIdField,
  createAmountField,
  createChoiceField,
  createDayField,
  makeOptional,
  memberIdField,
  reasonField,
} from './fields.js';
import { flagField, pageEntries } from './list.js';

const dateField = makeOptional(createDayField('the day'));

export const createHandoverSchema = v.object({
  clientId: clientIdField,
  amount: createAmountField('the amount'),
  memberId: makeOptional(memberIdField),
  isReturn: v.optional(v.boolean('Use true or false.'), false),
});

export const rejectHandoverSchema = v.object({ reason: makeOptional(reasonField) });

export const handoverListQuerySchema = v.object({
  ...pageEntries,
  status: makeOptional(createChoiceField('a status', HANDOVER_STATUS_LABELS)),
});

export const cashEntryListQuerySchema = v.object({
  ...pageEntries,
  date: dateField,
  memberId: makeOptional(memberIdField),
  unverified: flagField,
});

export const daySheetQuerySchema = v.object({ date: dateField });
