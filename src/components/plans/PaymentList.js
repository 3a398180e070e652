import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { Button } from '../Button.js';
import { RowList } from '../RowList.js';
import { PaymentRow } from './PaymentRow.js';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

/** The latest payments, with a button for earlier ones. `onDelete(payment)` is optional. */
export function PaymentList({ payments, showsProduct = false, onDelete }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const latestPayments = sortBy(payments, ['date', 'createdAt']).reverse().slice(0, rowCount);
  return (
    <>
      <RowList className="-mb-3 -mt-2">
        {latestPayments.map((payment) => (
          <PaymentRow
            key={payment.clientId}
            payment={payment}
            productName={showsProduct && payment.productName}
            onDelete={onDelete && (() => onDelete(payment))}
          />
        ))}
      </RowList>
      {payments.length > rowCount && (
        <Button
          variant="secondary"
          size="small"
          title="Show earlier payments"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
