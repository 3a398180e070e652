import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Money } from '../../components/Money.js';
import { UnsentAmountBadge } from '../../components/offline/UnsentBadge.js';
import { describeDueAmount } from '../../components/plans/describeDueAmount.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

export function OpenPlanCard({ plan, onPress }) {
  const due = describeDueAmount(plan);
  return (
    <Card onPress={onPress} bodyClassName="flex-row items-center gap-2 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {plan.productName}
          </Text>
          <Money amount={plan.balance} variant="strong" />
        </View>
        <View className="flex-row gap-3">
          <Text variant="label" tone={due.tone} className="flex-1">
            {due.text}
          </Text>
          <Text variant="caption">Balance</Text>
        </View>
        <UnsentAmountBadge amount={plan.pendingAmount} className="pt-1" />
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}
