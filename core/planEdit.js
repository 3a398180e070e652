import isMatch from 'lodash/isMatch.js';
import isNil from 'lodash/isNil.js';
import { createFieldError, RuleError } from './errors.js';
import { termEntries } from './schemas/plan.js';
import { resolvePlanTerms } from './terms.js';

const TERM_INPUT_FIELDS = Object.keys(termEntries);
const PRICING_FIELD_BY_BASIS = { markup: 'markupPct', installment: 'installmentAmount' };
const PRICING_FIELDS = Object.values(PRICING_FIELD_BY_BASIS);

/**
 * A plan holds both a markup and a monthly amount but is priced by one. The input's field wins; if
 * it gives both, the changed one; and otherwise the one that the plan was priced by.
 */
function selectPricingFields(plan, input) {
  const givenFields = PRICING_FIELDS.filter((field) => !isNil(input[field]));
  if (givenFields.length === 1) return givenFields;
  const changedFields = givenFields.filter((field) => input[field] !== plan[field]);
  return changedFields.length > 0 ? changedFields : [PRICING_FIELD_BY_BASIS[plan.pricingBasis]];
}

/** Pricing by the other field is a change even at the same value: 6 × 8,334 is not 50,000. */
export function hasTermChanges(plan, input) {
  const pricingField = PRICING_FIELD_BY_BASIS[plan.pricingBasis];
  if (!selectPricingFields(plan, input).includes(pricingField)) return true;
  return TERM_INPUT_FIELDS.some((field) => !isNil(input[field]) && input[field] !== plan[field]);
}

/** `expectedTerms`, if given, are those of the user's preview, which lacks any concurrent edit. */
function validateExpectedTerms(terms, expectedTerms = {}) {
  if (isMatch(terms, expectedTerms)) return;
  const message = 'Someone else has changed the terms of this plan. Go back and edit it again.';
  throw new RuleError('plan_changed', message);
}

/** Returns the terms of `plan` after a partial `input` is applied. Throws a RuleError. */
export function resolveEditedTerms(plan, input, today) {
  const pricingFields = selectPricingFields(plan, input);
  const fields = TERM_INPUT_FIELDS.filter(
    (field) => !PRICING_FIELDS.includes(field) || pricingFields.includes(field),
  );
  const merged = Object.fromEntries(fields.map((field) => [field, input[field] ?? plan[field]]));
  if (merged.cashPrice === null) {
    const message = 'Enter the cash price. The imported register did not give one.';
    throw createFieldError('invalid_input', 'cashPrice', message);
  }
  // A new first due date brings its own default due day.
  if (merged.firstDueDate !== plan.firstDueDate) merged.dueDay = input.dueDay;
  const terms = resolvePlanTerms(merged, today);
  validateExpectedTerms(terms, input.expectedTerms);
  return terms;
}
