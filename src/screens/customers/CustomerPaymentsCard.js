import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { PaymentList } from '../../components/plans/PaymentList.js';
import { Text } from '../../components/Text.js';

function describeEmptyHistory({ plans, isFromBook }) {
  if (isFromBook) return 'Earlier payments show when you are online.';
  const openingAmount = sumBy(plans, 'openingAmount');
  if (openingAmount === 0) return 'No payments yet.';
  return `${formatRupees(openingAmount)} was paid before Qistwar, and nothing since.`;
}

export function CustomerPaymentsCard({ customer }) {
  const navigation = useNavigation();
  if (customer.plans.length === 0) return null;
  const payments = customer.plans.flatMap((plan) => plan.payments);

  return (
    <Card
      title="Payment history"
      action={
        <Button
          variant="ghost"
          size="small"
          icon="document-text-outline"
          title="Statement"
          className="-mr-3"
          onPress={() => navigation.navigate('Statement', { customerId: customer.id })}
        />
      }
    >
      {payments.length === 0 ? (
        <Text variant="caption">{describeEmptyHistory(customer)}</Text>
      ) : (
        <PaymentList payments={payments} showsProduct={customer.plans.length > 1} />
      )}
    </Card>
  );
}
