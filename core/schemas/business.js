import * as v from 'valibot';
import { createTextField, makeOptional, phoneField, photoField } from './fields.js';
import { templateEntries } from './message.js';
import { markupPctField } from './plan.js';

const MAX_AGREEMENT_TERMS_LENGTH = 8000;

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

export const updateBusinessSchema = v.partial(
  v.object({
    ...businessProfileSchema.entries,
    ...defaultMarkupSchema.entries,
    ...agreementTermsSchema.entries,
    ...templateEntries,
  }),
);
