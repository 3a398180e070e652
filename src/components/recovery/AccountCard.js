import { formatCount } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { Badge } from '../Badge.js';
import { Card } from '../Card.js';
import { Money } from '../Money.js';
import { UnsentAmountBadge } from '../offline/UnsentBadge.js';
import { RiskBadge } from '../RiskBadge.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { formatRelativeDay } from './relativeDay.js';

export function describeLateness({ daysLate, dueDate }, today) {
  return daysLate > 0
    ? { tone: 'danger', label: `${formatCount(daysLate, 'day')} late` }
    : { tone: 'warning', label: `Due ${formatRelativeDay(dueDate, today)}` };
}

/** The frame of a card in the recovery lists. It opens the customer; `status` is `{ label, tone }`. */
export function AccountCard({ customer, amount, amountTone, status, caption, footer, children }) {
  const navigation = useNavigation();
  return (
    <View role="group" aria-label={customer.name}>
      <Card
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        bodyClassName="gap-2 pb-3"
        footer={footer}
      >
        <View className="flex-row items-start gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {customer.name}
          </Text>
          <Money amount={amount} variant="heading" tone={amountTone} className="font-bold" />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge {...status} />
          <RiskBadge band={customer.riskBand} />
          {customer.blacklisted && <Badge label="Blacklisted" tone="danger" icon="ban" />}
          <UnsentAmountBadge amount={customer.pendingAmount} />
        </View>
        <View className="gap-1">
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {children}
        </View>
      </Card>
    </View>
  );
}
