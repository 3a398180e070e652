import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { CustomerPaymentRow } from './CustomerPaymentRow.js';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

export function CustomerPaymentsCard({ customer }) {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (customer.plans.length === 0) return null;

  const payments = orderBy(
    customer.plans.flatMap((plan) => plan.payments),
    ['date', 'createdAt'],
    ['desc', 'desc'],
  );
  const hasSeveralPlans = customer.plans.length > 1;

  return (
    <Card
      title="Payment history"
      action={
        <Button
          variant="ghost"
          size="small"
          icon="document-text-outline"
          title="Statement"
          className="-mr-2"
          onPress={() => navigation.navigate('Statement', { customerId: customer.id })}
        />
      }
    >
      {payments.length === 0 ? (
        <Text variant="caption">
          {customer.isFromBook ? 'Earlier payments show when you are online.' : 'No payments yet.'}
        </Text>
      ) : (
        <RowList className="-mb-3 -mt-2">
          {payments.slice(0, rowCount).map((payment) => (
            <CustomerPaymentRow
              key={payment.id}
              payment={payment}
              productName={hasSeveralPlans && payment.productName}
            />
          ))}
        </RowList>
      )}
      {payments.length > rowCount && (
        <Button
          variant="secondary"
          size="small"
          title="Show earlier payments"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}
