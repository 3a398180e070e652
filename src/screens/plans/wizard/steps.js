import { createPlanSchema, guarantorEntries, productEntries } from '@qistwar/core/schemas/plan.js';
import { resolvePlanTerms } from '@qistwar/core/terms.js';
import * as v from 'valibot';
import { GuarantorFields } from '../form/GuarantorFields.js';
import { termsSchema } from '../form/previewTerms.js';
import { ProductFields } from '../form/ProductFields.js';
import { TermFields } from '../form/TermFields.js';
import { CustomerStep } from './CustomerStep.js';
import { ReviewStep } from './ReviewStep.js';

/** Next parses the form with the step's `schema`, then calls its `validate(input, today)`, if any. */
export const STEPS = [
  {
    name: 'customer',
    title: 'Customer',
    Body: CustomerStep,
    schema: v.pick(createPlanSchema, ['customerId']),
  },
  { name: 'product', title: 'Product', Body: ProductFields, schema: v.object(productEntries) },
  {
    name: 'terms',
    title: 'Terms',
    Body: TermFields,
    schema: termsSchema,
    validate: resolvePlanTerms,
  },
  {
    name: 'guarantors',
    title: 'Guarantors',
    Body: GuarantorFields,
    schema: v.object(guarantorEntries),
  },
  { name: 'review', title: 'Review', Body: ReviewStep, schema: createPlanSchema },
];
