import uniqBy from 'lodash/uniqBy.js';
import { countDaysBetween, getBusinessDay } from '../days.js';

// A reminder is `{ kind, customer, installmentId, values, mobile? }`. Its figures cover the whole
// account, so that a customer with two plans needs one message.

function getArrearsValues(customer, today) {
  return {
    amount: customer.arrears,
    balance: customer.balance,
    dueDate: customer.nextDueDate,
    daysLate: countDaysBetween(customer.nextDueDate, today),
  };
}

/** Returns the reminder for an unpaid installment row. */
export function buildReminder({ id, dueDate, dayTotal, customer }, today) {
  const reminder = { customer, installmentId: id };
  if (dueDate < today && customer.arrears > 0) {
    return { ...reminder, kind: 'overdue', values: getArrearsValues(customer, today) };
  }
  const values = { amount: dayTotal, balance: customer.balance, dueDate };
  return { ...reminder, kind: 'due', values };
}

/** Returns the notice to `guarantor` about an overdue installment row. */
export function buildGuarantorNotice({ id, customer }, guarantor, today) {
  return {
    kind: 'guarantor',
    customer,
    installmentId: id,
    mobile: guarantor.mobile,
    values: { ...getArrearsValues(customer, today), guarantor: guarantor.name },
  };
}

function isRemindedOn({ lastRemindedAt }, day) {
  return Boolean(lastRemindedAt) && getBusinessDay(lastRemindedAt) >= day;
}

/** Returns the first row of each customer who has not been reminded today. */
export function listRowsToRemind(rows, today) {
  return uniqBy(rows, 'customer.id').filter((row) => !isRemindedOn(row, today));
}
