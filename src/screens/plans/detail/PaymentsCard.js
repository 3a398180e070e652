import { formatRupees } from '@qistwar/core/money.js';
import { isPlanActionAllowed } from '@qistwar/core/planLifecycle.js';
import { useState } from 'react';
import { Card } from '../../../components/Card.js';
import { PaymentList } from '../../../components/plans/PaymentList.js';
import { Text } from '../../../components/Text.js';
import { usePermission } from '../../../hooks/usePermission.js';
import { DeletePaymentDialog } from '../actions/DeletePaymentDialog.js';

function describeNoPayments({ isFromBook, openingAmount }) {
  if (isFromBook) return 'Earlier payments show when you are online.';
  if (openingAmount === 0) return 'No payments yet.';
  return `None since the ${formatRupees(openingAmount)} paid before this plan was entered.`;
}

export function PaymentsCard({ plan }) {
  const canDeleteRecords = usePermission('deleteRecords');
  const [paymentToDelete, setPaymentToDelete] = useState(null);
  const canDelete =
    canDeleteRecords && !plan.isFromBook && isPlanActionAllowed(plan, 'deletePayment');
  if (plan.installments.length === 0) return null;

  return (
    <Card title="Payments">
      {plan.payments.length === 0 ? (
        <Text variant="caption">{describeNoPayments(plan)}</Text>
      ) : (
        <PaymentList
          payments={plan.payments}
          onDelete={canDelete ? setPaymentToDelete : undefined}
        />
      )}
      {paymentToDelete && (
        <DeletePaymentDialog
          plan={plan}
          payment={paymentToDelete}
          onClose={() => setPaymentToDelete(null)}
        />
      )}
    </Card>
  );
}
