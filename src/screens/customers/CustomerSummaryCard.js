import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ProfileHeader } from '../../components/customers/ProfileHeader.js';
import { Money } from '../../components/Money.js';
import { UnsentAmountBadge } from '../../components/offline/UnsentBadge.js';
import { CallButton } from '../../components/recovery/CallButton.js';
import { CustomerMessageButton } from '../../components/recovery/CustomerMessageButton.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePermission } from '../../hooks/usePermission.js';

function BalanceFigure({ customer: { balance, arrears, nextDueDate, pendingAmount } }) {
  return (
    <View className="border-t border-line pt-3">
      <Text variant="caption">Balance</Text>
      <Money amount={balance} variant="display" />
      {arrears > 0 && (
        <Text variant="label" tone="danger">
          {formatRupees(arrears)} overdue since {formatDay(nextDueDate)}
        </Text>
      )}
      {arrears === 0 && nextDueDate && (
        <Text variant="caption">Next due {formatDay(nextDueDate)}</Text>
      )}
      <UnsentAmountBadge amount={pendingAmount} className="pt-1.5" />
    </View>
  );
}

export function CustomerSummaryCard({ customer }) {
  const navigation = useNavigation();
  const canEdit = usePermission('editAccounts') && !customer.isPending;
  const canSell = canEdit && !customer.blacklisted;
  const hasBalance = customer.balance > 0;
  const openScreen = (name) => navigation.navigate(name, { customerId: customer.id });

  return (
    <Card>
      <ProfileHeader
        person={customer}
        onEdit={canEdit ? () => openScreen('CustomerForm') : undefined}
      />
      <BalanceFigure customer={customer} />
      <View className="flex-row flex-wrap gap-2">
        {(hasBalance || canSell) && (
          <View className="grow basis-64 flex-row gap-2">
            {hasBalance && (
              <Button
                title="Record payment"
                onPress={() => openScreen('RecordPayment')}
                className="shrink grow"
              />
            )}
            {canSell && (
              <Button
                title="New sale"
                variant={hasBalance ? 'tint' : 'primary'}
                onPress={() => openScreen('NewPlan')}
                className="shrink grow"
              />
            )}
          </View>
        )}
        <View className="grow basis-64 flex-row gap-2">
          <CallButton
            mobile={customer.mobile}
            name={customer.name}
            size="regular"
            className="flex-1"
          />
          <CustomerMessageButton customer={customer} size="regular" className="flex-1" />
        </View>
      </View>
    </Card>
  );
}
