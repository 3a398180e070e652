import { formatDateTime, formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { joinDetails } from '../../components/bidiText.js';
import { PAYMENT_METHOD_ICONS } from '../../components/form/PaymentMethodField.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

/** A payment in a customer's history. It opens its receipt, or its plan when it was deleted. */
export function CustomerPaymentRow({ payment, productName }) {
  const navigation = useNavigation();
  const { planId, clientId, method } = payment;
  const isDeleted = Boolean(payment.deletedAt);

  function openPayment() {
    if (isDeleted) navigation.navigate('PlanDetail', { planId });
    else navigation.navigate('Receipt', { planId, clientId });
  }

  return (
    <Touchable onPress={openPayment} className="flex-row gap-3 rounded-lg py-3">
      <Avatar
        icon={PAYMENT_METHOD_ICONS[method]}
        tone={isDeleted ? 'neutral' : 'success'}
        size={40}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Money
            amount={payment.amount}
            variant="strong"
            className={isDeleted ? 'text-muted line-through' : ''}
          />
          <Text variant="caption">{formatDay(payment.date)}</Text>
        </View>
        <Text variant="caption">
          {joinDetails([PAYMENT_METHOD_LABELS[method], payment.receivedByName, productName])}
        </Text>
        {payment.isPending && (
          <Badge label="Pending" tone="warning" icon="cloud-upload-outline" className="pt-1" />
        )}
        {isDeleted && (
          <Text variant="caption" tone="danger">
            Deleted by {payment.deletedByName} on {formatDateTime(payment.deletedAt)}:{' '}
            {payment.deleteReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
