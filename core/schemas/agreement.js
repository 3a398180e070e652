import * as v from 'valibot';
import { customerIdField } from './customer.js';
import { makeOptional, photoField } from './fields.js';
import { pageEntries } from './list.js';
import { planIdField } from './plan.js';

export const signAgreementSchema = v.object({
  signedPhotoUrl: v.nonNullish(v.nullish(photoField), 'Add a photo of the signed copy.'),
});

export const agreementListQuerySchema = v.object({
  ...pageEntries,
  planId: makeOptional(planIdField),
  customerId: makeOptional(customerIdField),
});
