import { formatCnic } from '@qistwar/core/cnic.js';
import {
  CATEGORY_LABELS,
  PAYMENT_METHOD_LABELS,
  PLAN_EVENT_LABELS,
  PLAN_STATUS_LABELS,
} from '@qistwar/core/labels.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { createLabelFormatter, formatFlagCell, formatIdentifierCell } from '../cells.js';
import { joinById, selectFilePath, selectMemberName, selectTime } from './expressions.js';

/** Says whose sale a row is about, for a query on `plans p` and `customers c`. */
export const SALE_COLUMNS = [
  ['Customer', 'c.name'],
  ['CNIC', 'c.cnic', formatCnic],
  ['Mobile', 'c.mobile', formatPhone],
  ['Khata number', 'p.khata_number', formatIdentifierCell],
  ['Product', 'p.product_name'],
];

export const PLANS = {
  source: `plans p ${joinById('customers', 'c', 'p.customer_id')} WHERE p.business_id = $1`,
  sortKeys: ['p.sale_date', 'p.entry_number'],
  columns: [
    ['Sale date', 'p.sale_date'],
    ['Agreement', '(SELECT number FROM agreements WHERE business_id = $1 AND plan_id = p.id)'],
    ...SALE_COLUMNS,
    ['Category', 'p.category', createLabelFormatter(CATEGORY_LABELS)],
    ['Serial or IMEI', 'p.serial', formatIdentifierCell],
    ['Engine number', 'p.engine_number', formatIdentifierCell],
    ['Chassis number', 'p.chassis_number', formatIdentifierCell],
    ['Registration number', 'p.registration_number', formatIdentifierCell],
    ['Cash price', 'p.cash_price'],
    ['Markup %', 'p.markup_pct'],
    ['Total price', 'p.total_payable'],
    ['Advance', 'p.advance'],
    ['Advance method', 'p.advance_method', createLabelFormatter(PAYMENT_METHOD_LABELS)],
    ['Months', 'p.months'],
    ['Installment', 'p.installment_amount'],
    ['First due date', 'p.first_due_date'],
    ['Due day', 'p.due_day'],
    ['Opening amount', 'p.opening_amount'],
    ['Collected', 'p.paid_amount - p.opening_amount'],
    ['Given up', 'p.forgiven_amount'],
    ['Balance', 'p.balance'],
    ['Status', 'p.status', createLabelFormatter(PLAN_STATUS_LABELS)],
    ['Closed as', 'p.closure_kind', createLabelFormatter(PLAN_EVENT_LABELS)],
    ['Closed on', 'p.closed_on'],
    ['Imported', 'p.import_id IS NOT NULL', formatFlagCell],
    ['Entered by', selectMemberName('p.created_by')],
    ['Plan ID', 'p.id'],
    ['Customer ID', 'p.customer_id'],
  ],
};

export const PLAN_GUARANTORS = {
  source: 'plan_guarantors t WHERE t.business_id = $1',
  sortKeys: ['t.plan_id', 't.guarantor_id'],
  columns: [
    ['Plan ID', 't.plan_id'],
    ['Guarantor ID', 't.guarantor_id'],
    ['Relation', 't.relation'],
  ],
};

export const INSTALLMENTS = {
  source: 'installments t WHERE t.business_id = $1',
  sortKeys: ['t.plan_id', 't.seq'],
  batchSize: 800,
  columns: [
    ['Plan ID', 't.plan_id'],
    ['Number', 't.seq'],
    ['Due date', 't.due_date'],
    ['Amount', 't.amount'],
    ['Paid', 't.paid'],
    ['Still owed', 't.outstanding'],
  ],
};

export const PLAN_EVENTS = {
  source: 'plan_events t WHERE t.business_id = $1',
  sortKeys: ['t.plan_id', 't.entry_number'],
  columns: [
    ['Plan ID', 't.plan_id'],
    ['Date', 't.date'],
    ['Event', 't.kind', createLabelFormatter(PLAN_EVENT_LABELS)],
    ['Reason', 't.reason'],
    ['Amount', 't.amount'],
    ['Item value', 't.item_value'],
    ['Refund', 't.refund'],
    ['Refund method', 't.refund_method', createLabelFormatter(PAYMENT_METHOD_LABELS)],
    ['Changes', 't.changes::text'],
    ['By', selectMemberName('t.created_by')],
  ],
};

export const AGREEMENTS = {
  source: 'agreements t WHERE t.business_id = $1',
  sortKeys: ['t.number'],
  columns: [
    ['Agreement', 't.number'],
    ['Made', selectTime('t.generated_at')],
    ['Signed', selectTime('t.signed_at')],
    ['Signed copy', selectFilePath('t.signed_photo_file_id')],
    ['PDF', selectFilePath('t.pdf_file_id')],
    ['Plan ID', 't.plan_id'],
  ],
};
