/** What a column can hold. Each label, used as a heading, is read back as its field. */
export const FIELD_LABELS_BY_GROUP = {
  Customer: {
    name: 'Customer name',
    fatherName: "Father's name",
    cnic: 'CNIC',
    mobile: 'Mobile',
    altPhone: 'Alternate phone',
    address: 'Address',
    occupation: 'Occupation',
    area: 'Area',
    agentName: 'Recovery agent',
  },
  Sale: {
    khataNumber: 'Khata number',
    productName: 'Product',
    category: 'Category',
    serial: 'Serial or IMEI',
    engineNumber: 'Engine number',
    chassisNumber: 'Chassis number',
    registrationNumber: 'Registration number',
    saleDate: 'Sale date',
    firstDueDate: 'First due date',
    dueDay: 'Due day',
    status: 'Status',
  },
  Money: {
    cashPrice: 'Cash price',
    markupPct: 'Markup %',
    markupAmount: 'Markup in rupees',
    totalPayable: 'Total price',
    advance: 'Advance',
    months: 'Months',
    installmentAmount: 'Monthly installment',
    paidAmount: 'Paid so far',
    balance: 'Balance',
    paidCount: 'Installments paid',
    remainingCount: 'Installments left',
  },
  Guarantors: {
    guarantor1Name: 'Guarantor 1 name',
    guarantor1FatherName: "Guarantor 1 father's name",
    guarantor1Cnic: 'Guarantor 1 CNIC',
    guarantor1Mobile: 'Guarantor 1 mobile',
    guarantor1Address: 'Guarantor 1 address',
    guarantor1Relation: 'Guarantor 1 relation',
    guarantor2Name: 'Guarantor 2 name',
    guarantor2FatherName: "Guarantor 2 father's name",
    guarantor2Cnic: 'Guarantor 2 CNIC',
    guarantor2Mobile: 'Guarantor 2 mobile',
    guarantor2Address: 'Guarantor 2 address',
    guarantor2Relation: 'Guarantor 2 relation',
  },
};

export const FIELD_LABELS = Object.assign({}, ...Object.values(FIELD_LABELS_BY_GROUP));

export const UNUSED_COLUMN_LABEL = 'Not imported';

/** For each of a plan's two guarantors, the column field behind each profile field. */
export const GUARANTOR_FIELDS = [1, 2].map((number) => ({
  name: `guarantor${number}Name`,
  fatherName: `guarantor${number}FatherName`,
  cnic: `guarantor${number}Cnic`,
  mobile: `guarantor${number}Mobile`,
  address: `guarantor${number}Address`,
  relation: `guarantor${number}Relation`,
}));

export const DATE_FIELDS = ['saleDate', 'firstDueDate'];

/** Any one of these tells how much is still owed. */
export const BALANCE_FIELDS = ['balance', 'paidAmount', 'paidCount', 'remainingCount'];

export const FIGURE_FIELDS = [
  'cashPrice',
  'markupAmount',
  'totalPayable',
  'advance',
  'months',
  'installmentAmount',
  ...BALANCE_FIELDS,
];

/** Returns, in users' words, what no row could be imported without. */
export function listMissingColumns(columns) {
  const hasAny = (...fields) => columns.some((column) => fields.includes(column.field));
  const terms = [
    hasAny('totalPayable', 'cashPrice'),
    hasAny('months'),
    hasAny('installmentAmount'),
  ];
  return [
    !hasAny('name') && 'the customer name',
    !hasAny('mobile') && 'the mobile number',
    !hasAny(...DATE_FIELDS) && 'the sale date or first due date',
    !hasAny(...BALANCE_FIELDS) && 'the balance or what was paid',
    terms.filter(Boolean).length < 2 && 'at least two of total price, months and installment',
  ].filter(Boolean);
}

/** Applies the owner's `[{ index, field }]`. A field moves: no two columns ever hold the same one. */
export function correctColumns(columns, corrections) {
  const corrected = columns.map((column) => ({ ...column }));
  for (const { index, field } of corrections) {
    for (const column of corrected) {
      if (column.index === index) column.field = field;
      else if (column.field === field) column.field = null;
    }
  }
  return corrected;
}
