import { formatDateTime, formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../Avatar.js';
import { joinDetails } from '../bidiText.js';
import { PAYMENT_METHOD_ICONS } from '../form/PaymentMethodField.js';
import { Icon } from '../Icon.js';
import { IconButton } from '../IconButton.js';
import { Money } from '../Money.js';
import { UnsentBadge } from '../offline/UnsentBadge.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable';
import { View } from '../View';

export function DeletionNote({ payment }) {
  return (
    <Text variant="small" tone="danger" className="pt-1">
      Deleted by {payment.deletedByName} on {formatDateTime(payment.deletedAt)}:{' '}
      {payment.deleteReason}
    </Text>
  );
}

function PaymentDetails({ payment, productName }) {
  const { method, deletedAt } = payment;
  const remarks = joinDetails([payment.reference, payment.note]);
  return (
    <>
      <Avatar
        icon={PAYMENT_METHOD_ICONS[method]}
        tone={deletedAt ? 'neutral' : 'success'}
        size={40}
        className="self-start"
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Money
            amount={payment.amount}
            variant="strong"
            className={deletedAt ? 'text-muted line-through' : ''}
          />
          {payment.isPending && <UnsentBadge />}
        </View>
        <Text variant="caption">
          {joinDetails([formatDay(payment.date), PAYMENT_METHOD_LABELS[method]])}
        </Text>
        <Text variant="small">{joinDetails([payment.receivedByName, productName, remarks])}</Text>
        {deletedAt ? <DeletionNote payment={payment} /> : null}
      </View>
    </>
  );
}

/** A payment, which opens its receipt unless it is deleted. `onDelete` adds a Delete button. */
export function PaymentRow({ payment, productName, onDelete }) {
  const navigation = useNavigation();
  const { planId, clientId } = payment;
  const details = <PaymentDetails payment={payment} productName={productName} />;
  if (payment.deletedAt) return <View className="flex-row gap-3 py-3">{details}</View>;

  return (
    <View className="flex-row items-center gap-1">
      <Touchable
        onPress={() => navigation.navigate('Receipt', { planId, clientId })}
        className="flex-1 flex-row items-center gap-3 rounded-lg py-3"
      >
        {details}
        <Icon name="receipt-outline" tone="primary" />
      </Touchable>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label={`Delete the payment of ${formatRupees(payment.amount)}`}
          onPress={onDelete}
          className="-mr-2.5 ml-1"
        />
      )}
    </View>
  );
}
