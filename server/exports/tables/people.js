import { formatCnic } from '@qistwar/core/cnic.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { selectFilePath, selectMemberName, selectTime } from './expressions.js';

const PERSON_COLUMNS = [
  ['Name', 't.name'],
  ["Father's name", 't.father_name'],
  ['CNIC', 't.cnic', formatCnic],
  ['Mobile', 't.mobile', formatPhone],
  ['Other phone', 't.alt_phone', formatPhone],
  ['Address', 't.address'],
  ['Occupation', 't.occupation'],
  ['Monthly income', 't.monthly_income'],
];

/** Adds the columns that name a person's photos in the archive. */
export function addPhotoColumns(table) {
  const photoColumns = [
    ['CNIC front', selectFilePath('t.cnic_front_file_id')],
    ['CNIC back', selectFilePath('t.cnic_back_file_id')],
  ];
  return { ...table, columns: [...table.columns, ...photoColumns] };
}

export const CUSTOMERS = {
  source: `customers t
    JOIN accounts a ON a.business_id = $1 AND a.customer_id = t.id
    LEFT JOIN blacklist_entries b ON b.business_id = $1 AND b.customer_id = t.id
    WHERE t.business_id = $1`,
  sortKeys: ['t.sort_name', 't.id'],
  columns: [
    ...PERSON_COLUMNS,
    ['Area', 't.area'],
    ['Assigned to', selectMemberName('t.assigned_member_id')],
    ['Balance', 'a.balance'],
    ['Overdue', 'a.arrears'],
    ['Next due date', 'a.next_due_date'],
    ['Risk score', 'a.risk_score'],
    ['Blacklist reason', 'b.reason'],
    ['Added', selectTime('t.created_at')],
    ['Customer ID', 't.id'],
  ],
};

export const GUARANTORS = {
  source: 'guarantors t WHERE t.business_id = $1',
  sortKeys: ['t.sort_name', 't.id'],
  columns: [...PERSON_COLUMNS, ['Relation', 't.relation'], ['Guarantor ID', 't.id']],
};

export const CUSTOMER_GUARANTORS = {
  source: 'customer_guarantors t WHERE t.business_id = $1',
  sortKeys: ['t.customer_id', 't.guarantor_id'],
  columns: [
    ['Customer ID', 't.customer_id'],
    ['Guarantor ID', 't.guarantor_id'],
    ['Relation', 't.relation'],
  ],
};

export const BLACKLIST = {
  source: 'blacklist_entries t WHERE t.business_id = $1',
  sortKeys: ['t.customer_id'],
  columns: [
    ['Name', 't.name'],
    ['CNIC', 't.cnic', formatCnic],
    ['Reason', 't.reason'],
    ['Added by', selectMemberName('t.created_by')],
    ['Added', selectTime('t.created_at')],
    ['Customer ID', 't.customer_id'],
  ],
};
