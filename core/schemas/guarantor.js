import * as v from 'valibot';
import { personEntries } from './customer.js';
import { clientIdField, createIdField, createTextField, makeOptional } from './fields.js';

export const guarantorIdField = createIdField('Choose a guarantor.');
export const relationField = createTextField('the relation', 60);

export const guarantorFormSchema = v.object({ ...personEntries, relation: relationField });

export const createGuarantorSchema = v.object({
  clientId: v.optional(clientIdField),
  ...guarantorFormSchema.entries,
});

export const updateGuarantorSchema = v.partial(guarantorFormSchema);

export const linkGuarantorSchema = v.object({
  guarantorId: guarantorIdField,
  relation: makeOptional(relationField),
});
