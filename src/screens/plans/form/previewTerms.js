import { RuleError } from '@qistwar/core/errors.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import { termEntries } from '@qistwar/core/schemas/plan.js';
import { calculateTerms, resolvePlanTerms } from '@qistwar/core/terms.js';
import * as v from 'valibot';
import { convertValuesToInput } from './planValues.js';

export const termsSchema = v.object(termEntries);
const pricingSchema = v.pick(termsSchema, [
  'cashPrice',
  'advance',
  'markupPct',
  'installmentAmount',
  'months',
]);

function calculateOrNull(calculate) {
  try {
    return calculate();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** Returns the terms that a plan form's `values` describe. Throws a RuleError. */
export const resolveFormTerms = (values, today) =>
  resolvePlanTerms(parseInput(termsSchema, convertValuesToInput(values)), today);

/** Prices `values` whatever their dates, or returns null while the amounts are invalid. */
export const previewPricing = (values) =>
  calculateOrNull(() => calculateTerms(parseInput(pricingSchema, convertValuesToInput(values))));

/** Returns the plan that saving `values` would give, or null while its terms are invalid. */
export const previewPlan = (values, today) =>
  calculateOrNull(() =>
    replayPlan({ ...resolveFormTerms(values, today), payments: [], events: [] }, today),
  );
