import { formatDateTime, formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { formatReceiptReference } from '@qistwar/core/receipt.js';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Money } from '../../components/Money.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

function listDetails(heldPayment) {
  const { method, reference, appliedAmount, returnedAmount, resolvedAt } = heldPayment;
  const details = [
    { label: 'Taken by', value: heldPayment.receivedByName },
    { label: 'Date', value: formatDay(heldPayment.date) },
    { label: 'Method', value: joinDetails([PAYMENT_METHOD_LABELS[method], reference]) },
    { label: 'Receipt', value: formatReceiptReference(heldPayment.clientId) },
    { label: 'Note', value: heldPayment.note },
    { label: 'Applied to a plan', value: appliedAmount > 0 && formatRupees(appliedAmount) },
    { label: 'Returned', value: returnedAmount > 0 && formatRupees(returnedAmount) },
    { label: 'Resolved by', value: heldPayment.resolvedByName },
    { label: 'Resolved on', value: resolvedAt && formatDateTime(resolvedAt) },
    { label: "Owner's note", value: heldPayment.resolutionNote },
  ];
  return details.filter(({ value }) => value);
}

function ResolutionBadge({ isResolved }) {
  return isResolved ? (
    <Badge label="Resolved" tone="success" />
  ) : (
    <Badge label="With the owner" tone="warning" />
  );
}

export function HeldPaymentCard({ heldPayment, onResolve }) {
  const { customerName, productName } = heldPayment;
  const isResolved = heldPayment.status === 'resolved';
  return (
    <Card
      footer={
        <>
          <Money amount={heldPayment.amount} variant="heading" className="flex-1" />
          {onResolve ? (
            <Button size="small" title="Resolve" onPress={onResolve} />
          ) : (
            <ResolutionBadge isResolved={isResolved} />
          )}
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={customerName ?? ''} />
        <View className="flex-1">
          <Text variant="strong">{customerName ?? 'A plan that no longer exists'}</Text>
          {productName ? <Text variant="caption">{productName}</Text> : null}
        </View>
      </View>
      <Notice tone={isResolved ? 'neutral' : 'warning'} message={heldPayment.reason} />
      {listDetails(heldPayment).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
