import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { createLabelFormatter, formatFlagCell } from '../cells.js';
import { selectFilePath, selectMemberName, selectTime } from './expressions.js';

export const BUSINESS = {
  source: 'businesses t WHERE t.id = $1',
  sortKeys: ['t.id'],
  columns: [
    ['Name', 't.name'],
    ['City', 't.city'],
    ['Phone', 't.phone', formatPhone],
    ['Logo', selectFilePath('t.logo_file_id')],
    ['Default markup %', 't.default_markup_pct'],
    ['Agreement terms', 't.agreement_terms'],
    ['Reminder message', 't.reminder_template'],
    ['Overdue message', 't.overdue_template'],
    ['Guarantor message', 't.guarantor_template'],
    ['Receipt message', 't.receipt_template'],
  ],
};

export const TEAM = {
  source: 'members t WHERE t.business_id = $1',
  sortKeys: ['t.id'],
  columns: [
    ['Name', 't.name'],
    ['Email', '(SELECT email FROM users WHERE id = t.user_id AND t.active)'],
    ['Role', 't.role', createLabelFormatter(ROLE_LABELS)],
    ['In the team', 't.active', formatFlagCell],
    ['Joined', selectTime('t.created_at')],
  ],
};

export const ACTIVITY = {
  source: 'activity t WHERE t.business_id = $1',
  sortKeys: ['t.position'],
  columns: [
    ['When', selectTime('t.created_at')],
    ['Who', selectMemberName('t.member_id')],
    ['What', 't.summary'],
  ],
};
