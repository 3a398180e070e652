import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { buildReceipt } from '@qistwar/core/receipt.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { DoubleTapGuard } from '../../components/DoubleTapGuard.js';
import { Money } from '../../components/Money.js';
import { Notice } from '../../components/Notice.js';
import { MessageButton } from '../../components/recovery/MessageButton.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { FocusStart } from './FocusStart.js';
import { OtherDuePlans } from './OtherDuePlans.js';

function DueSummary({ receipt: { overdue, nextDueDate, nextDueAmount } }) {
  if (!nextDueDate) return <Notice tone="success" icon="ribbon" title="This plan is paid off" />;
  if (overdue) {
    return <DetailRow label="Still overdue" value={formatRupees(overdue)} tone="danger" />;
  }
  return (
    <DetailRow label={`Next due ${formatDay(nextDueDate)}`} value={formatRupees(nextDueAmount)} />
  );
}

function ReceiptSummary({ receipt, isPending }) {
  return (
    <Card>
      <View className="items-center gap-1 py-1">
        <Avatar icon="checkmark" tone="success" size={56} className="mb-1" />
        <Money amount={receipt.amount} variant="display" />
        <Text variant="caption" className="text-center">
          {receipt.paidFor}
        </Text>
      </View>
      {isPending && (
        <Notice tone="warning" icon="cloud-upload" message="Saved on this device while offline." />
      )}
      <DetailRow label="New balance" value={formatRupees(receipt.balance)} isTotal />
      <DueSummary receipt={receipt} />
    </Card>
  );
}

export function PaymentSaved({ plan, payment }) {
  const navigation = useNavigation();
  const receipt = buildReceipt(plan, payment);

  return (
    <Screen title="Payment saved" subtitle={plan.customer.name} width="form">
      <FocusStart>
        <ReceiptSummary receipt={receipt} isPending={payment.isPending} />
      </FocusStart>
      <DoubleTapGuard className="gap-3">
        <MessageButton
          kind="receipt"
          customer={plan.customer}
          values={receipt}
          title="Send receipt on WhatsApp"
          size="regular"
        />
        <OtherDuePlans paidPlan={plan} />
        <View className="flex-row gap-3">
          <Button
            title="View receipt"
            variant="tint"
            onPress={() =>
              navigation.navigate('Receipt', { planId: plan.id, clientId: payment.clientId })
            }
            className="flex-1 px-2"
          />
          <Button
            title="Next payment"
            variant="tint"
            onPress={() => navigation.replaceParams({})}
            className="flex-1 px-2"
          />
        </View>
        <Button title="Done" onPress={navigation.goBack} />
      </DoubleTapGuard>
    </Screen>
  );
}
