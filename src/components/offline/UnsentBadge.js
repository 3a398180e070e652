import { formatRupees } from '@qistwar/core/money.js';
import { Badge } from '../Badge.js';

const BADGE_PROPS = { tone: 'warning', icon: 'cloud-upload' };

/** Marks a record that is still in the Outbox. */
export function UnsentBadge({ className }) {
  return <Badge {...BADGE_PROPS} label="Not sent yet" className={className} />;
}

/** Marks a balance that counts `amount` of payments still in the Outbox. Renders nothing for 0. */
export function UnsentAmountBadge({ amount, className }) {
  if (!amount) return null;
  const label = `${formatRupees(amount)} paid, not sent yet`;
  return <Badge {...BADGE_PROPS} label={label} className={className} />;
}
