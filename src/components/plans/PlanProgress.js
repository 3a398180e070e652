import { getInstallmentTotal } from '@qistwar/core/schedule.js';
import { ProgressBar } from '../ProgressBar.js';
import { STATUS_TONES } from '../StatusBadge.js';

export function PlanProgress({ plan }) {
  const installmentTotal = getInstallmentTotal(plan);
  const paidShare = installmentTotal === 0 ? 1 : plan.paidAmount / installmentTotal;
  return <ProgressBar label="Share paid" value={paidShare} tone={STATUS_TONES[plan.status]} />;
}
