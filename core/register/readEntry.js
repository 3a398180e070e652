import { addMonths, getDayOfMonth } from '../days.js';
import { RuleError } from '../errors.js';
import { formatRupees } from '../money.js';
import { validateGuarantor } from '../saleEligibility.js';
import { resolvePlanDates } from '../terms.js';
import { deriveOpeningAmount } from './deriveOpeningAmount.js';
import { deriveTerms, isAdvanceUndetermined } from './deriveTerms.js';
import { BALANCE_FIELDS, GUARANTOR_FIELDS } from './fields.js';
import { findWarning } from './findWarning.js';
import { readCell } from './readCell.js';

const UNNAMED_PRODUCT = 'Item from register';
const MIN_LIKELY_PRICE = 500;

const REQUIREMENTS = [
  { fields: ['name'], message: 'The customer name is missing.' },
  { fields: ['mobile'], message: 'The mobile number is missing.' },
  { fields: ['saleDate', 'firstDueDate'], message: 'The sale date is missing.' },
  { fields: BALANCE_FIELDS, message: 'The balance, or what was paid, is missing.' },
];

// These fields are not saved, and are not needed where the row has one of the listed ones.
const BETTER_FIELDS_BY_FIELD = {
  markupPct: ['totalPayable'],
  markupAmount: ['totalPayable'],
  paidCount: ['balance', 'paidAmount'],
  remainingCount: ['balance', 'paidAmount'],
};

const isNeeded = (field, cellsByField) =>
  field !== 'status' && !BETTER_FIELDS_BY_FIELD[field]?.some((better) => better in cellsByField);

/** Returns the row's values by field, or throws a RuleError that names every faulty cell. */
function readValues(cellsByField, dateOrders) {
  const values = {};
  const problemByField = {};
  for (const [field, cell] of Object.entries(cellsByField)) {
    const { value, problem } = readCell(field, cell, dateOrders);
    if (problem && isNeeded(field, cellsByField)) problemByField[field] = problem;
    else values[field] = value;
  }
  const isAbsent = (field) => values[field] === undefined && !problemByField[field];
  const problems = [
    ...REQUIREMENTS.filter(({ fields }) => fields.every(isAbsent)).map(({ message }) => message),
    ...Object.values(problemByField),
  ];
  const isUnnamed = ({ name, cnic, mobile }) => isAbsent(name) && (values[cnic] || values[mobile]);
  if (GUARANTOR_FIELDS.some(isUnnamed)) problems.push("The guarantor's name is missing.");
  if (problems.length > 0) throw new RuleError('invalid_row', problems.join(' '));
  return values;
}

function deriveDates({ saleDate, firstDueDate, dueDay }, today) {
  if (firstDueDate) return resolvePlanDates({ saleDate, firstDueDate, dueDay }, today);
  // A sale on 31/01 falls due on 28/02 and then on 31/03 again.
  const dayOfMonth = dueDay ?? getDayOfMonth(saleDate);
  const dates = { saleDate, firstDueDate: addMonths(saleDate, 1, dayOfMonth), dueDay: dayOfMonth };
  return resolvePlanDates(dates, today);
}

function validatePriceScale({ totalPayable }) {
  if (totalPayable >= MIN_LIKELY_PRICE) return;
  const message = `The total price is only ${formatRupees(totalPayable)}. Write the amounts in rupees, not in thousands.`;
  throw new RuleError('invalid_terms', message);
}

function buildCustomer(values) {
  return {
    name: values.name,
    fatherName: values.fatherName ?? null,
    cnic: values.cnic ?? null,
    mobile: values.mobile.mobile,
    altPhone:
      values.altPhone?.mobile ?? values.altPhone?.altPhone ?? values.mobile.altPhone ?? null,
    address: values.address ?? null,
    occupation: values.occupation ?? null,
    area: values.area ?? null,
  };
}

function buildGuarantors(values) {
  return GUARANTOR_FIELDS.filter((fields) => values[fields.name]).map((fields) => ({
    name: values[fields.name],
    fatherName: values[fields.fatherName] ?? null,
    cnic: values[fields.cnic] ?? null,
    mobile: values[fields.mobile]?.mobile ?? null,
    altPhone: values[fields.mobile]?.altPhone ?? null,
    address: values[fields.address] ?? null,
    relation: values[fields.relation] ?? null,
  }));
}

function buildProduct(values) {
  return {
    productName: values.productName ?? UNNAMED_PRODUCT,
    category: values.category ?? 'other',
    serial: values.serial ?? null,
    engineNumber: values.engineNumber ?? null,
    chassisNumber: values.chassisNumber ?? null,
    registrationNumber: values.registrationNumber ?? null,
    khataNumber: values.khataNumber ?? null,
  };
}

/**
 * Reads one account row into `{ customer, agentName, guarantors, plan, warning }`, or throws a
 * RuleError. `settings` is `{ today, dateOrders, hasNoAdvance, paidIncludesAdvance }`.
 * `onQuestion(optionName)` is called for each option on which this row's result depends.
 */
export function readEntry(cellsByField, settings, onQuestion) {
  const values = readValues(cellsByField, settings.dateOrders);
  if (isAdvanceUndetermined(values)) {
    onQuestion('hasNoAdvance');
    if (settings.hasNoAdvance) values.advance = 0;
  }
  const terms = deriveTerms(values);
  validatePriceScale(terms);
  const usesPaidAmount = values.balance === undefined && values.paidAmount !== undefined;
  if (usesPaidAmount && terms.advance > 0) onQuestion('paidIncludesAdvance');
  const dates = deriveDates(values, settings.today);
  const openingAmount = deriveOpeningAmount(values, terms, settings.paidIncludesAdvance);
  const plan = Object.assign(buildProduct(values), terms, dates, { openingAmount });

  const customer = buildCustomer(values);
  const guarantors = buildGuarantors(values);
  for (const guarantor of guarantors) validateGuarantor(guarantor, customer);
  const agentName = values.agentName ?? null;
  return { customer, agentName, guarantors, plan, warning: findWarning(values, plan) };
}
