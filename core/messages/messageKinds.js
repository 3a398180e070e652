const COMMON_PLACEHOLDERS = ['name', 'amount', 'balance', 'business', 'phone'];

/** Each kind of message: the Business field that stores its template, and its placeholders. */
export const MESSAGE_KINDS = {
  due: {
    label: 'Due reminder',
    templateField: 'reminderTemplate',
    placeholders: [...COMMON_PLACEHOLDERS, 'dueDate'],
  },
  overdue: {
    label: 'Overdue reminder',
    templateField: 'overdueTemplate',
    placeholders: [...COMMON_PLACEHOLDERS, 'dueDate', 'daysLate'],
  },
  guarantor: {
    label: 'Guarantor notice',
    templateField: 'guarantorTemplate',
    placeholders: [...COMMON_PLACEHOLDERS, 'dueDate', 'daysLate', 'guarantor'],
  },
  receipt: {
    label: 'Receipt',
    templateField: 'receiptTemplate',
    placeholders: [
      ...COMMON_PLACEHOLDERS,
      'date',
      'reference',
      'paidFor',
      'overdue',
      'nextDueDate',
      'nextDueAmount',
    ],
  },
};

/** The kinds that ask the customer to pay, and so count as "last reminded". */
export const CUSTOMER_REMINDER_KINDS = ['due', 'overdue'];

export const MESSAGE_CHANNEL_LABELS = { whatsapp: 'WhatsApp', sms: 'SMS', copy: 'Copied' };
