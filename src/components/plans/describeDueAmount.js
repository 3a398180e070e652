import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';

/** Returns `{ text, tone }` for the most urgent amount that an open plan is owed. */
export function describeDueAmount({ arrears, amountDue, nextDueDate, nextDueAmount }) {
  if (arrears > 0) return { text: `${formatRupees(arrears)} overdue`, tone: 'danger' };
  if (amountDue > 0) return { text: `${formatRupees(amountDue)} due today`, tone: 'warning' };
  return { text: `${formatRupees(nextDueAmount)} due ${formatDay(nextDueDate)}`, tone: 'primary' };
}
