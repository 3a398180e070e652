import { formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../components/bidiText.js';
import { Card } from '../../components/Card.js';
import { Money } from '../../components/Money.js';
import { DeletionNote } from '../../components/plans/PaymentRow.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

/** A row of GET /payments, which opens its plan. */
export function PaymentCard({ payment }) {
  const { planId, date, method, deletedAt } = payment;
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('PlanDetail', { planId })}
      bodyClassName="gap-0.5 py-3"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {payment.customerName}
        </Text>
        <Money
          amount={payment.amount}
          variant="strong"
          className={deletedAt ? 'text-muted line-through' : 'text-success'}
        />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {payment.productName}
      </Text>
      <Text variant="small">
        {joinDetails([
          formatDay(date),
          PAYMENT_METHOD_LABELS[method],
          payment.reference,
          payment.receivedByName,
        ])}
      </Text>
      {deletedAt ? <DeletionNote payment={payment} /> : null}
    </Card>
  );
}
