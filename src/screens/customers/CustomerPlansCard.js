import { formatRupees } from '@qistwar/core/money.js';
import { getInstallmentTotal } from '@qistwar/core/schedule.js';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import { joinDetails } from '../../components/bidiText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { PlanProgress } from '../../components/plans/PlanProgress.js';
import { PlanStatusBadge } from '../../components/plans/PlanStatusBadge.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable';
import { View } from '../../components/View';

function PlanRow({ plan }) {
  const navigation = useNavigation();
  const installmentTotal = getInstallmentTotal(plan);
  const reference = joinDetails([
    plan.agreementNumber,
    plan.khataNumber && `Khata ${plan.khataNumber}`,
  ]);
  return (
    <Touchable
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      className="gap-2 rounded-lg py-3"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text className="font-medium">{plan.productName}</Text>
          {reference ? <Text variant="small">{reference}</Text> : null}
        </View>
        <PlanStatusBadge status={plan.status} closureKind={plan.closure?.kind} />
        <Icon name="chevron-forward" size={18} />
      </View>
      <PlanProgress plan={plan} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">
          {installmentTotal === 0
            ? 'Paid in full at the sale'
            : `${formatRupees(plan.paidAmount)} paid`}
        </Text>
        {plan.balance > 0 && <Text variant="label">{formatRupees(plan.balance)} left</Text>}
      </View>
    </Touchable>
  );
}

export function CustomerPlansCard({ customer }) {
  const plans = orderBy(customer.plans, [(plan) => plan.balance > 0, 'saleDate'], ['desc', 'desc']);
  return (
    <Card title="Plans">
      {plans.length === 0 ? (
        <Text variant="caption">{customer.isFromBook ? 'No open plans.' : 'No plans yet.'}</Text>
      ) : (
        <RowList className="-mb-3 -mt-2">
          {plans.map((plan) => (
            <PlanRow key={plan.id} plan={plan} />
          ))}
        </RowList>
      )}
    </Card>
  );
}
