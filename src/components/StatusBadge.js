import { INSTALLMENT_STATUS_LABELS, PLAN_STATUS_LABELS } from '@qistwar/core/labels.js';
import { Badge } from './Badge.js';

const STATUS_LABELS = { ...PLAN_STATUS_LABELS, ...INSTALLMENT_STATUS_LABELS };

export const STATUS_TONES = {
  active: 'primary',
  completed: 'success',
  defaulted: 'danger',
  cancelled: 'neutral',
  pending: 'neutral',
  partial: 'warning',
  paid: 'success',
  overdue: 'danger',
};

/** The status of a plan or of an installment. */
export function StatusBadge({ status, className }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} className={className} />;
}
