import { formatDay } from '@qistwar/core/days.js';
import { PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { getInstallmentTotal } from '@qistwar/core/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Money } from '../../../components/Money.js';
import { Notice } from '../../../components/Notice.js';
import { UnsentAmountBadge } from '../../../components/offline/UnsentBadge.js';
import { describeDueAmount } from '../../../components/plans/describeDueAmount.js';
import { PlanProgress } from '../../../components/plans/PlanProgress.js';
import { CallButton } from '../../../components/recovery/CallButton.js';
import { CustomerMessageButton } from '../../../components/recovery/CustomerMessageButton.js';
import { StatusBadge } from '../../../components/StatusBadge.js';
import { Text } from '../../../components/Text.js';
import { View } from '../../../components/View';
import { describeEvent } from './describeEvent.js';

function StandingNotice({ plan }) {
  const { closure } = plan;
  if (closure) {
    const title = `${PLAN_EVENT_LABELS[closure.kind]} on ${formatDay(closure.date)}`;
    return (
      <Notice tone="neutral" icon="lock-closed" title={title} message={describeEvent(closure)} />
    );
  }
  if (plan.balance === 0) return <Notice tone="success" title="Paid off" />;
  const { text, tone } = describeDueAmount(plan);
  return <Notice tone={tone} icon="calendar" title={text} />;
}

export function BalanceCard({ plan }) {
  const navigation = useNavigation();
  const { customer } = plan;
  const installmentTotal = getInstallmentTotal(plan);
  return (
    <Card bodyClassName="pb-1">
      <View>
        <View className="flex-row items-center justify-between">
          <Text variant="caption">Balance</Text>
          <StatusBadge status={plan.status} />
        </View>
        <Money
          amount={plan.balance}
          variant="display"
          role="heading"
          aria-level={2}
          aria-label={`Balance ${formatRupees(plan.balance)}`}
        />
      </View>
      <UnsentAmountBadge amount={plan.pendingAmount} />
      {installmentTotal > 0 && (
        <View className="gap-1.5">
          <PlanProgress plan={plan} />
          <Text variant="caption">
            {formatRupees(plan.paidAmount)} paid of {formatRupees(installmentTotal)}
          </Text>
        </View>
      )}
      <StandingNotice plan={plan} />
      <ListRow
        title={customer.name}
        subtitle={formatPhone(customer.mobile)}
        action={
          <>
            <CallButton mobile={customer.mobile} name={customer.name} isCompact />
            <CustomerMessageButton customer={customer} isCompact />
          </>
        }
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        className="mt-1 border-t border-line"
      />
    </Card>
  );
}
