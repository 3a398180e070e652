import { PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import { Badge } from '../Badge.js';
import { STATUS_TONES, StatusBadge } from '../StatusBadge.js';

/** A closed plan is labelled by how it was closed, such as "Repossessed". */
export function PlanStatusBadge({ status, closureKind }) {
  if (!closureKind) return <StatusBadge status={status} />;
  return <Badge label={PLAN_EVENT_LABELS[closureKind]} tone={STATUS_TONES[status]} />;
}
