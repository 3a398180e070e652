import { addMonths, getDayOfMonth } from '../days.js';
import { RuleError } from '../errors.js';
import { formatRupees } from '../money.js';
import { validateGuarantor } from '../saleEligibility.js';
import { getInstallmentTotal } from '../schedule.js';
import { resolvePlanDates } from '../terms.js';
import { deriveTerms, isAdvanceUndetermined } from './deriveTerms.js';
import { GUARANTOR_FIELDS } from './fields.js';
import { readCell } from './readCell.js';

const UNNAMED_PRODUCT = 'Item from register';

const REQUIREMENTS = [
  { fields: ['name'], message: 'The customer name is missing.' },
  { fields: ['mobile'], message: 'The mobile number is missing.' },
  { fields: ['saleDate', 'firstDueDate'], message: 'The sale date is missing.' },
  { fields: ['balance', 'paidAmount'], message: 'The balance, or what was paid, is missing.' },
];

/** Returns the row's values by field, or throws a RuleError that names every faulty cell. */
function readValues(cellsByField, dateOrders) {
  const values = {};
  const problemByField = {};
  for (const [field, cell] of Object.entries(cellsByField)) {
    const { value, problem } = readCell(field, cell, dateOrders);
    if (problem) problemByField[field] = problem;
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

function deriveOpeningAmount({ balance, paidAmount }, terms, paidIncludesAdvance) {
  const installmentTotal = getInstallmentTotal(terms);
  const createExcessError = (subject, amount) =>
    new RuleError(
      'invalid_balance',
      `${subject} ${formatRupees(amount)} is more than the total price less the advance, ${formatRupees(installmentTotal)}.`,
    );
  if (balance > installmentTotal) throw createExcessError('The balance', balance);
  if (balance !== undefined) return installmentTotal - balance;

  const openingAmount = paidIncludesAdvance ? paidAmount - terms.advance : paidAmount;
  if (openingAmount > installmentTotal) throw createExcessError('The amount paid', openingAmount);
  if (openingAmount < 0) {
    const message = `The amount paid ${formatRupees(paidAmount)} is less than the advance that it should include.`;
    throw new RuleError('invalid_balance', message);
  }
  return openingAmount;
}

function findWarning({ paidAmount, balance }, plan) {
  const { openingAmount, advance, months, installmentAmount } = plan;
  if (paidAmount !== undefined && ![openingAmount, openingAmount + advance].includes(paidAmount)) {
    return `The amount paid ${formatRupees(paidAmount)} does not fit the balance ${formatRupees(balance)}. The balance is used.`;
  }
  const lastAmount = getInstallmentTotal(plan) - installmentAmount * (months - 1);
  return lastAmount > 0 && Math.abs(lastAmount - installmentAmount) > months
    ? `The last installment is ${formatRupees(lastAmount)}, so that the total price is met exactly.`
    : null;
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
  if (values.balance === undefined && terms.advance > 0) onQuestion('paidIncludesAdvance');
  const dates = deriveDates(values, settings.today);
  const openingAmount = deriveOpeningAmount(values, terms, settings.paidIncludesAdvance);
  const plan = Object.assign(buildProduct(values), terms, dates, { openingAmount });

  const customer = buildCustomer(values);
  const guarantors = buildGuarantors(values);
  for (const guarantor of guarantors) validateGuarantor(guarantor, customer);
  const agentName = values.agentName ?? null;
  return { customer, agentName, guarantors, plan, warning: findWarning(values, plan) };
}
