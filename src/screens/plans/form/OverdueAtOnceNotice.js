import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { Notice } from '../../../components/Notice.js';

/** Warns that a previewed plan has unpaid due dates in the past. */
export function OverdueAtOnceNotice({ preview }) {
  if (!preview?.arrears) return null;
  const overdueCount = preview.installments.filter(({ status }) => status === 'overdue').length;
  const consequence = preview.status === 'defaulted' ? ', so the plan starts as defaulted' : '';
  return (
    <Notice
      tone="warning"
      title={`${formatRupees(preview.arrears)} will be overdue at once`}
      message={`${formatCount(overdueCount, 'installment')} fell due before today${consequence}.`}
    />
  );
}
