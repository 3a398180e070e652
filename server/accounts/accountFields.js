export const PERSON_FIELDS = [
  'id',
  'name',
  'fatherName',
  'cnic',
  'mobile',
  'altPhone',
  'address',
  'occupation',
  'monthlyIncome',
  'cnicFrontFileId',
  'cnicBackFileId',
  'createdAt',
  'updatedAt',
];
export const CUSTOMER_FIELDS = [
  ...PERSON_FIELDS,
  'clientId',
  'area',
  'assignedMemberId',
  'createdBy',
];

export const PRODUCT_FIELDS = [
  'productName',
  'category',
  'serial',
  'engineNumber',
  'chassisNumber',
  'registrationNumber',
  'khataNumber',
];
export const TERM_FIELDS = [
  'cashPrice',
  'advance',
  'advanceMethod',
  'markupPct',
  'pricingBasis',
  'months',
  'totalPayable',
  'installmentAmount',
  'saleDate',
  'firstDueDate',
  'dueDay',
  'openingAmount',
];
/** The terms from which core derives a plan's installments. */
export const SCHEDULE_FIELDS = [
  'advance',
  'totalPayable',
  'months',
  'installmentAmount',
  'firstDueDate',
  'dueDay',
];
export const PLAN_FIELDS = [
  'id',
  'clientId',
  'customerId',
  ...PRODUCT_FIELDS,
  ...TERM_FIELDS,
  'importId',
  'createdBy',
  'createdAt',
];
export const PAYMENT_FIELDS = [
  'id',
  'clientId',
  'planId',
  'amount',
  'date',
  'method',
  'note',
  'reference',
  'receivedBy',
  'createdAt',
  'deletedAt',
  'deletedBy',
  'deleteReason',
];
const EVENT_FIELDS = [
  'kind',
  'date',
  'reason',
  'amount',
  'itemValue',
  'refund',
  'refundMethod',
  'changes',
  'createdBy',
  'createdAt',
];

/** `replay` is enough to replay an account, save its figures and take a payment. */
export const ACCOUNT_FIELD_SETS = {
  all: {
    customer: CUSTOMER_FIELDS,
    includesBlacklist: true,
    plan: PLAN_FIELDS,
    payment: PAYMENT_FIELDS,
    event: EVENT_FIELDS,
  },
  replay: {
    customer: ['id', 'name'],
    includesBlacklist: false,
    plan: ['id', 'customerId', 'productName', 'saleDate', 'openingAmount', ...SCHEDULE_FIELDS],
    payment: ['amount', 'date', 'deletedAt'],
    event: ['kind', 'date'],
  },
};
