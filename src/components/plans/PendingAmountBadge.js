import { formatRupees } from '@qistwar/core/money.js';
import { Badge } from '../Badge.js';

/** Marks a plan whose balance counts payments that are still in the Outbox. */
export function PendingAmountBadge({ plan, className }) {
  if (!plan.pendingAmount) return null;
  const label = `After ${formatRupees(plan.pendingAmount)} pending`;
  return <Badge tone="warning" icon="cloud-upload-outline" label={label} className={className} />;
}
