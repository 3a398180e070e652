import * as v from 'valibot';
import { customerIdField } from './customer.js';
import {
  clientIdField,
  createAmountField,
  createDayField,
  createTextField,
  makeOptional,
  memberIdField,
  paymentMethodField,
  reasonField,
} from './fields.js';
import { pageEntries } from './list.js';
import { planIdField, referenceField } from './plan.js';

const paymentFormSchema = v.object({
  amount: createAmountField('the amount'),
  date: createDayField('the payment date'),
  method: paymentMethodField,
  note: makeOptional(createTextField('the note', 300)),
  reference: referenceField,
});

export const createPaymentSchema = v.object({
  clientId: clientIdField,
  planId: planIdField,
  ...paymentFormSchema.entries,
});

export const deletePaymentSchema = v.object({ reason: reasonField });

export const paymentListQuerySchema = v.object({
  ...pageEntries,
  planId: makeOptional(planIdField),
  customerId: makeOptional(customerIdField),
  memberId: makeOptional(memberIdField),
  method: makeOptional(paymentMethodField),
  reference: referenceField,
  from: makeOptional(createDayField('the start date')),
  to: makeOptional(createDayField('the end date')),
});
