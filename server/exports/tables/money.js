import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatReceiptReference } from '@qistwar/core/receipt.js';
import startCase from 'lodash/startCase.js';
import { createLabelFormatter, formatFlagCell, formatIdentifierCell } from '../cells.js';
import { joinById, selectMemberName, selectTime } from './expressions.js';
import { SALE_COLUMNS } from './plans.js';

const METHOD_COLUMNS = [
  ['Method', 'y.method', createLabelFormatter(PAYMENT_METHOD_LABELS)],
  ['Transaction reference', 'y.reference', formatIdentifierCell],
];

// A deleted payment's amount is in a column of its own, so that Amount adds up to the collections.
export const PAYMENTS = {
  source: `payments y ${joinById('plans', 'p', 'y.plan_id')}
    ${joinById('customers', 'c', 'p.customer_id')} WHERE y.business_id = $1`,
  sortKeys: ['y.date', 'y.entry_number'],
  columns: [
    ['Date', 'y.date'],
    ['Receipt', 'y.client_id', formatReceiptReference],
    ...SALE_COLUMNS,
    ['Amount', 'CASE WHEN y.deleted_at IS NULL THEN y.amount END'],
    ...METHOD_COLUMNS,
    ['Note', 'y.note'],
    ['Received by', selectMemberName('y.received_by')],
    ['Entered', selectTime('y.created_at')],
    ['Deleted amount', 'CASE WHEN y.deleted_at IS NOT NULL THEN y.amount END'],
    ['Deleted', selectTime('y.deleted_at')],
    ['Deleted by', selectMemberName('y.deleted_by')],
    ['Reason for deleting', 'y.delete_reason'],
    ['Plan ID', 'y.plan_id'],
  ],
};

export const HELD_PAYMENTS = {
  source: 'held_payments y WHERE y.business_id = $1',
  sortKeys: ['y.entry_number'],
  columns: [
    ['Date', 'y.date'],
    ['Receipt', 'y.client_id', formatReceiptReference],
    ['Amount', 'y.amount'],
    ...METHOD_COLUMNS,
    ['Note', 'y.note'],
    ['Received by', selectMemberName('y.received_by')],
    ['Why it was held', 'y.reason'],
    ['Resolved', selectTime('y.resolved_at')],
    ['Resolved by', selectMemberName('y.resolved_by')],
    ['Applied', 'y.applied_amount'],
    ['Returned', 'y.returned_amount'],
    ['Resolution note', 'y.resolution_note'],
    ['Plan ID', 'y.plan_id'],
  ],
};

export const CASH_ENTRIES = {
  source: 'cash_entries y WHERE y.business_id = $1',
  sortKeys: ['y.entered_on', 'y.entry_number'],
  columns: [
    ['Entered', selectTime('y.created_at')],
    ['Date', 'y.date'],
    ['Team member', selectMemberName('y.member_id')],
    ['Kind', 'y.kind', startCase],
    ['Amount', 'y.amount'],
    ...METHOD_COLUMNS,
    ['Plan ID', 'y.plan_id'],
  ],
};

export const HANDOVERS = {
  source: 'handovers t WHERE t.business_id = $1',
  sortKeys: ['t.entry_number'],
  columns: [
    ['Handed over', selectTime('t.created_at')],
    ['Team member', selectMemberName('t.member_id')],
    ['Amount', 't.amount'],
    ['Given back by the shop', 't.is_return', formatFlagCell],
    ['Status', 't.status', startCase],
    ['Reason for rejecting', 't.reject_reason'],
    ['Decided by', selectMemberName('t.decided_by')],
    ['Decided', selectTime('t.decided_at')],
  ],
};
