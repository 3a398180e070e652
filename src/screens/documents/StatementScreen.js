import { formatRupees } from '@qistwar/core/money.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { CustomerDocument } from './CustomerDocument.js';

export function StatementScreen({ route }) {
  const { customerId } = route.params;
  const query = useQuery(`/customers/${customerId}/statement`);
  const pendingAmount = useQuery(`/customers/${customerId}`).data?.pendingAmount;
  return (
    <Screen
      title="Statement"
      subtitle={query.data?.customerName}
      scroll={false}
      toolbar={
        query.data &&
        pendingAmount > 0 && (
          <Notice
            tone="warning"
            message={`${formatRupees(pendingAmount)} is not sent yet, so it is not on this statement.`}
          />
        )
      }
    >
      <CustomerDocument title="Statement" query={query} />
    </Screen>
  );
}
