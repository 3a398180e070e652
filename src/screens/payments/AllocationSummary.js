import { allocatePayment } from '@qistwar/core/allocation.js';
import { formatRupees } from '@qistwar/core/money.js';
import { describeAllocations } from '@qistwar/core/receipt.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Icon } from '../../components/Icon.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

/** One row for consecutive `allocations`, so that paying off 60 months takes one line. */
function AllocationRow({ allocations }) {
  if (allocations.length === 0) return null;
  const { remaining } = allocations.at(-1);
  const tone = remaining === 0 ? 'success' : 'warning';
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={remaining === 0 ? 'checkmark-circle' : 'contrast'} tone={tone} />
      <View className="flex-1">
        <Text variant="label">{describeAllocations(allocations)}</Text>
        <Text variant="small" tone={tone}>
          {remaining === 0 ? 'Paid in full' : `${formatRupees(remaining)} still to pay`}
        </Text>
      </View>
      <Money amount={sumBy(allocations, 'amount')} variant="label" />
    </View>
  );
}

export function AllocationSummary({ plan, amount }) {
  const allocations = allocatePayment(plan.installments, plan.paidAmount, amount);
  const [completed, partial] = partition(allocations, { remaining: 0 });
  return (
    <View
      role="group"
      aria-label="Allocation"
      aria-live="polite"
      className="gap-3 border-t border-line pt-3"
    >
      <AllocationRow allocations={completed} />
      <AllocationRow allocations={partial} />
      <DetailRow label="Balance after" value={formatRupees(plan.balance - amount)} isTotal />
    </View>
  );
}
