import * as v from 'valibot';
import {
  createAmountField,
  createIdField,
  createTextField,
  makeOptional,
  reasonField,
} from './fields.js';
import { pageEntries } from './list.js';
import { createPaymentSchema } from './payment.js';
import { planIdField } from './plan.js';

export const holdPaymentSchema = v.object({
  ...createPaymentSchema.entries,
  businessId: createIdField('businessId must be a UUID.'),
  reason: reasonField,
});

export const resolveHeldPaymentSchema = v.pipe(
  v.object({
    appliedAmount: createAmountField('the amount to apply', 0),
    planId: makeOptional(planIdField),
    note: makeOptional(createTextField('the note', 300)),
  }),
  v.forward(
    v.check(({ appliedAmount, planId }) => !appliedAmount || Boolean(planId), 'Choose a plan.'),
    ['planId'],
  ),
);

export const heldPaymentListQuerySchema = v.object({
  ...pageEntries,
  status: makeOptional(v.picklist(['held', 'resolved'], 'The status is held or resolved.')),
});
