import dropRightWhile from 'lodash/dropRightWhile.js';
import { buildSearchText, normalizeIdentifier } from '../search.js';

// A book account is `{ customer, guarantors, plans, followUp? }`: the customer's contact details,
// the guarantors linked to the customer, and the open plans, each with its own guarantors. It holds
// no photo, income or payment history, so one format serves every role.
//
// It travels and is stored packed: a customer without its null fields, and each plan and guarantor
// as an array in the order below. A field appended to a list reads as null from older data. Any
// other change needs a new BOOK_VERSION.

export const BOOK_VERSION = 1;

export const BOOK_CUSTOMER_FIELDS = [
  'id',
  'name',
  'fatherName',
  'cnic',
  'mobile',
  'altPhone',
  'address',
  'area',
  'assignedMemberId',
  'riskScore',
  'blacklistReason',
];

const BOOK_GUARANTOR_FIELDS = ['name', 'relation', 'mobile', 'id'];

// The fields that are often null come last, where packing drops them.
export const BOOK_PLAN_FIELDS = [
  'id',
  'guarantors',
  'status',
  'advanceMethod',
  'pricingBasis',
  'category',
  'productName',
  'cashPrice',
  'advance',
  'markupPct',
  'totalPayable',
  'months',
  'installmentAmount',
  'paidAmount',
  'openingAmount',
  'saleDate',
  'firstDueDate',
  'dueDay',
  'agreementNumber',
  'serial',
  'khataNumber',
  'registrationNumber',
];

function packValues(record, fields) {
  const values = fields.map((field) => record[field] ?? null);
  return dropRightWhile(values, (value) => value === null);
}

function buildRecord(fields, getValue) {
  const record = {};
  fields.forEach((field, index) => {
    record[field] = getValue(field, index) ?? null;
  });
  return record;
}

const unpackValues = (values, fields) => buildRecord(fields, (_, index) => values[index]);

const packGuarantor = (guarantor) => packValues(guarantor, BOOK_GUARANTOR_FIELDS);
const unpackGuarantor = (values) => unpackValues(values, BOOK_GUARANTOR_FIELDS);

function packPlan(plan) {
  return packValues({ ...plan, guarantors: plan.guarantors.map(packGuarantor) }, BOOK_PLAN_FIELDS);
}

function unpackPlan(values, customerId) {
  const plan = unpackValues(values, BOOK_PLAN_FIELDS);
  return Object.assign(plan, { customerId, guarantors: plan.guarantors.map(unpackGuarantor) });
}

export function packAccount({ customer, guarantors, plans, followUp }) {
  const setFields = BOOK_CUSTOMER_FIELDS.filter((field) => customer[field] !== null);
  return {
    customer: buildRecord(setFields, (field) => customer[field]),
    guarantors: guarantors.map(packGuarantor),
    plans: plans.map(packPlan),
    ...(followUp && { followUp }),
  };
}

/** The inverse of packAccount. It also derives the keys that every search needs. */
export function unpackAccount(packed) {
  const customer = buildRecord(BOOK_CUSTOMER_FIELDS, (field) => packed.customer[field]);
  customer.blacklisted = customer.blacklistReason !== null;
  const plans = packed.plans.map((values) => unpackPlan(values, customer.id));
  return {
    customer,
    guarantors: packed.guarantors.map(unpackGuarantor),
    plans,
    followUp: packed.followUp,
    searchText: buildSearchText(customer, plans),
    khataKeys: plans.map((plan) => normalizeIdentifier(plan.khataNumber ?? '')),
    sortName: customer.name.toLowerCase(),
  };
}
