import { formatDay } from '@qistwar/core/days.js';
import { CATEGORY_LABELS, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';

/** How each field of a plan is named and formatted in summaries and in the plan's history. */
export const PLAN_FIELDS = {
  productName: { label: 'Product name', format: String },
  category: { label: 'Category', format: (category) => CATEGORY_LABELS[category] },
  serial: { label: 'Serial or IMEI', format: String },
  engineNumber: { label: 'Engine number', format: String },
  chassisNumber: { label: 'Chassis number', format: String },
  registrationNumber: { label: 'Registration number', format: String },
  khataNumber: { label: 'Khata number', format: String },
  cashPrice: { label: 'Cash price', format: formatRupees },
  advance: { label: 'Advance', format: formatRupees },
  advanceMethod: { label: 'Advance paid by', format: (method) => PAYMENT_METHOD_LABELS[method] },
  markupPct: { label: 'Markup', format: (markupPct) => `${markupPct}%` },
  months: { label: 'Months', format: String },
  installmentAmount: { label: 'Monthly amount', format: formatRupees },
  totalPayable: { label: 'Total payable', format: formatRupees },
  saleDate: { label: 'Sale date', format: formatDay },
  firstDueDate: { label: 'First due date', format: formatDay },
  dueDay: { label: 'Due day', format: String },
  openingAmount: { label: 'Paid before entry', format: formatRupees },
  guarantors: { label: 'Guarantors', format: String },
};

/** Returns null for a field that has no value. */
export function formatPlanField(fieldName, value) {
  return (value ?? '') === '' ? null : PLAN_FIELDS[fieldName].format(value);
}
