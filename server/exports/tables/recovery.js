import { formatPhone } from '@qistwar/core/phone.js';
import { VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { createLabelFormatter } from '../cells.js';
import { selectMemberName, selectTime } from './expressions.js';

export const REMINDERS = {
  source: 'reminders t WHERE t.business_id = $1',
  sortKeys: ['t.entry_number'],
  columns: [
    ['Sent', selectTime('t.sent_at')],
    ['Sent by', selectMemberName('t.sent_by')],
    ['Kind', 't.kind'],
    ['Channel', 't.channel'],
    ['Mobile', 't.mobile', formatPhone],
    ['Message', 't.text'],
    ['Customer ID', 't.customer_id'],
  ],
};

export const VISITS = {
  source: 'visits t WHERE t.business_id = $1',
  sortKeys: ['t.customer_id', 't.visited_at', 't.entry_number'],
  columns: [
    ['Visited', selectTime('t.visited_at')],
    ['Visited by', selectMemberName('t.visited_by')],
    ['Outcome', 't.outcome', createLabelFormatter(VISIT_OUTCOME_LABELS)],
    ['Note', 't.note'],
    ['Promised date', 't.promised_date'],
    ['Promised amount', 't.promised_amount'],
    ['Customer ID', 't.customer_id'],
  ],
};
