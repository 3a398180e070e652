import * as v from 'valibot';
import { RISK_BAND_LABELS } from '../labels.js';
import {
  clientIdField,
  cnicField,
  createAmountField,
  createChoiceField,
  createIdField,
  createTextField,
  makeOptional,
  mobileField,
  phoneField,
  photoField,
  reasonField,
} from './fields.js';
import { flagField, pageEntries, searchField } from './list.js';

export const customerIdField = createIdField('Choose a customer.');
export const areaField = createTextField('the area', 60);

/** The profile fields that customers and guarantors share. */
export const personEntries = {
  name: createTextField('the name', 100),
  fatherName: createTextField("the father's name", 100),
  cnic: cnicField,
  mobile: mobileField,
  altPhone: makeOptional(phoneField),
  address: createTextField('the address', 300),
  occupation: makeOptional(createTextField('the occupation', 100)),
  monthlyIncome: makeOptional(createAmountField('the monthly income', 0)),
  cnicFrontUrl: makeOptional(photoField),
  cnicBackUrl: makeOptional(photoField),
};

export const customerFormSchema = v.object({ ...personEntries, area: makeOptional(areaField) });

export const createCustomerSchema = v.object({
  clientId: clientIdField,
  ...customerFormSchema.entries,
});

export const updateCustomerSchema = v.partial(customerFormSchema);

/** `formSchema` for editing `person`: a field that an imported profile lacks may stay blank. */
export function createProfileEditSchema(formSchema, person) {
  const entries = Object.entries(formSchema.entries).map(([name, field]) => [
    name,
    person[name] ? field : makeOptional(field),
  ]);
  return v.object(Object.fromEntries(entries));
}

export const customerListQuerySchema = v.object({
  ...pageEntries,
  q: searchField,
  band: makeOptional(createChoiceField('a risk band', RISK_BAND_LABELS)),
  blacklisted: flagField,
});

export const cnicCheckQuerySchema = v.object({ cnic: cnicField });

export const blacklistSchema = v.object({ customerId: customerIdField, reason: reasonField });
