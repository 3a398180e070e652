import { PLAN_STATUS_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { View } from '../../../components/View';
import { useToday } from '../../../hooks/useToday.js';

/** Returns `plan` as it would be after an event of `kind` today. */
export function usePlanAfterEvent(plan, kind) {
  const today = useToday();
  return replayPlan({ ...plan, events: [...plan.events, { kind, date: today }] }, today);
}

/** What an action does to a plan. `children` are the rows that lead from one balance to the other. */
export function PlanEffect({ before, after, children }) {
  return (
    <View
      role="group"
      aria-label="Effect"
      aria-live="polite"
      className="gap-2 rounded-xl border border-line bg-page p-3"
    >
      <DetailRow label="Balance now" value={formatRupees(before.balance)} />
      {children}
      {after.arrears > 0 && (
        <DetailRow label="Overdue after" value={formatRupees(after.arrears)} tone="danger" />
      )}
      {after.status !== before.status && (
        <DetailRow label="Status after" value={PLAN_STATUS_LABELS[after.status]} />
      )}
      <DetailRow
        label="Balance after"
        value={formatRupees(after.balance)}
        isTotal
        className="pt-2"
      />
    </View>
  );
}
