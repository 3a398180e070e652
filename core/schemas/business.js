import * as v from 'valibot';
import { createTextField, makeOptional, phoneField, photoField } from './fields.js';
import { markupPctField } from './plan.js';

export const MAX_AGREEMENT_TERMS_LENGTH = 8000;
export const MAX_TEMPLATE_LENGTH = 1000;

const templateField = createTextField('the message', MAX_TEMPLATE_LENGTH, { isMultiline: true });

export const createBusinessSchema = v.object({
  name: createTextField('the business name', 100),
  city: createTextField('the city', 60),
  phone: phoneField,
});

export const businessProfileSchema = v.object({
  ...createBusinessSchema.entries,
  logoUrl: makeOptional(photoField),
});

export const defaultMarkupSchema = v.object({ defaultMarkupPct: markupPctField });

export const agreementTermsSchema = v.object({
  agreementTerms: createTextField('the terms', MAX_AGREEMENT_TERMS_LENGTH, { isMultiline: true }),
});

export const messageTemplatesSchema = v.object({
  reminderTemplate: templateField,
  overdueTemplate: templateField,
  guarantorTemplate: templateField,
  receiptTemplate: templateField,
});

export const updateBusinessSchema = v.partial(
  v.object({
    ...businessProfileSchema.entries,
    ...defaultMarkupSchema.entries,
    ...agreementTermsSchema.entries,
    ...messageTemplatesSchema.entries,
  }),
);
