import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { UnsentAmountBadge } from '../../components/offline/UnsentBadge.js';
import { formatInstallmentTerms } from '../../components/plans/formatInstallmentTerms.js';
import { PlanProgress } from '../../components/plans/PlanProgress.js';
import { PlanStatusBadge } from '../../components/plans/PlanStatusBadge.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { CATEGORY_ICONS } from './categoryIcons.js';

function describeBalance({ balance, forgivenAmount, status }) {
  if (balance > 0) return `${formatRupees(balance)} left`;
  const isForgiven = forgivenAmount > 0 && status !== 'cancelled';
  return isForgiven ? `${formatRupees(forgivenAmount)} given up` : 'Nothing owed';
}

export function PlanCard({ plan, amountText = describeBalance(plan), isSelected, onPress }) {
  return (
    <Card
      onPress={onPress}
      isSelected={isSelected}
      aria-current={isSelected}
      bodyClassName="gap-2.5 py-3"
    >
      <View className="flex-row items-center gap-3">
        <Avatar icon={CATEGORY_ICONS[plan.category]} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {plan.customerName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {plan.productName}
          </Text>
        </View>
      </View>
      <PlanProgress plan={plan} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong" className="font-bold">
            {amountText}
          </Text>
          <Text variant="small">
            {formatInstallmentTerms(plan)} · {formatDay(plan.saleDate)}
          </Text>
        </View>
        <PlanStatusBadge status={plan.status} closureKind={plan.closureKind} />
      </View>
      <UnsentAmountBadge amount={plan.pendingAmount} />
    </Card>
  );
}
