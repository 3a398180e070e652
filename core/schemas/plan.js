import * as v from 'valibot';
import { normalizeDigits } from '../digits.js';
import {
  CATEGORY_LABELS,
  CLOSE_KIND_LABELS,
  CLOSURE_KIND_LABELS,
  PLAN_STATUS_LABELS,
} from '../labels.js';
import { MAX_MARKUP_PCT, MAX_MONTHS } from '../terms.js';
import { customerIdField } from './customer.js';
import {
  clientIdField,
  createAmountField,
  createChoiceField,
  createDayField,
  createIdField,
  createIntegerField,
  createParsedField,
  createTextField,
  makeOptional,
  memberIdField,
  paymentMethodField,
  reasonField,
} from './fields.js';
import { guarantorIdField, relationField } from './guarantor.js';
import { flagField, pageEntries } from './list.js';

export const MAX_GUARANTORS_PER_PLAN = 2;
const GUARANTOR_COUNT_MESSAGE = 'Choose one or two guarantors.';

function parseMarkupPct(text) {
  const match = /^(\d+(?:\.\d{0,2})?|\.\d{1,2}) ?%?$/.exec(
    normalizeDigits(text).replace('\u066b', '.'),
  );
  return match && Number(match[1]) <= MAX_MARKUP_PCT ? Number(match[1]) : null;
}

export const planIdField = createIdField('Choose a plan.');
export const markupPctField = createParsedField(
  parseMarkupPct,
  `Enter a markup from 0 to ${MAX_MARKUP_PCT}%, with at most two decimals.`,
);
const serialField = createTextField('the serial or IMEI', 60);

export const productEntries = {
  productName: createTextField('the product name', 120),
  category: createChoiceField('a category', CATEGORY_LABELS),
  serial: makeOptional(serialField),
  engineNumber: makeOptional(createTextField('the engine number', 40)),
  chassisNumber: makeOptional(createTextField('the chassis number', 40)),
  registrationNumber: makeOptional(createTextField('the registration number', 40)),
  khataNumber: makeOptional(createTextField('the khata number', 40)),
};

export const termEntries = {
  cashPrice: createAmountField('the cash price'),
  advance: createAmountField('the advance', 0),
  advanceMethod: makeOptional(paymentMethodField),
  markupPct: makeOptional(markupPctField),
  installmentAmount: makeOptional(createAmountField('the monthly amount')),
  months: createIntegerField('the months', 1, MAX_MONTHS),
  firstDueDate: createDayField('the first due date'),
  dueDay: makeOptional(createIntegerField('the due day', 1, 31)),
  saleDate: makeOptional(createDayField('the sale date')),
  openingAmount: makeOptional(createAmountField('the amount paid so far', 0)),
};

export const guarantorEntries = {
  guarantorIds: v.pipe(
    v.array(guarantorIdField, GUARANTOR_COUNT_MESSAGE),
    v.minLength(1, GUARANTOR_COUNT_MESSAGE),
    v.maxLength(MAX_GUARANTORS_PER_PLAN, GUARANTOR_COUNT_MESSAGE),
    v.check((ids) => new Set(ids).size === ids.length, 'Choose two different guarantors.'),
  ),
  /** The relation to this buyer by guarantor id, where it differs from the guarantor's profile. */
  guarantorRelations: v.optional(v.record(guarantorIdField, relationField)),
};

const editableEntries = { ...productEntries, ...termEntries, ...guarantorEntries };

export const createPlanSchema = v.object({
  clientId: clientIdField,
  customerId: customerIdField,
  ...editableEntries,
});

// Not an amount field, because a price with its markup can exceed MAX_AMOUNT.
const expectedAmountField = createIntegerField('the expected amount', 0, Number.MAX_SAFE_INTEGER);

/** The terms that determine a schedule and its balance. */
export const expectedTermEntries = {
  totalPayable: expectedAmountField,
  advance: expectedAmountField,
  openingAmount: expectedAmountField,
  months: termEntries.months,
  firstDueDate: termEntries.firstDueDate,
  dueDay: termEntries.dueDay,
};

export const updatePlanSchema = v.partial(
  v.object({ ...editableEntries, expectedTerms: v.object(expectedTermEntries) }),
);

export const referenceField = makeOptional(createTextField('the transaction reference', 60));

export const closePlanSchema = v.object({
  kind: createChoiceField('how the plan is closed', CLOSE_KIND_LABELS),
  reason: reasonField,
  payment: v.nullish(
    v.object({
      clientId: clientIdField,
      amount: createAmountField('the last payment'),
      method: paymentMethodField,
      reference: referenceField,
    }),
  ),
  itemValue: makeOptional(createAmountField("the item's value", 0)),
  expectedBalance: makeOptional(expectedAmountField),
});

export const cancelPlanSchema = v.object({
  reason: reasonField,
  refund: makeOptional(createAmountField('the refund', 0)),
  refundMethod: v.nullish(paymentMethodField, 'cash'),
  expectedBalance: makeOptional(expectedAmountField),
});

export const planListQuerySchema = v.object({
  ...pageEntries,
  customerId: makeOptional(customerIdField),
  status: makeOptional(createChoiceField('a status', PLAN_STATUS_LABELS)),
  category: makeOptional(productEntries.category),
  open: flagField,
  cancelled: flagField,
  hasAdvance: flagField,
  memberId: makeOptional(memberIdField),
  from: makeOptional(createDayField('the start date')),
  to: makeOptional(createDayField('the end date')),
  closureKind: makeOptional(createChoiceField('how the plan ended', CLOSURE_KIND_LABELS)),
  closedFrom: makeOptional(createDayField('the start date')),
  closedTo: makeOptional(createDayField('the end date')),
});

export const serialCheckQuerySchema = v.object({ serial: serialField });
