import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { CustomerDocument } from './CustomerDocument.js';

export function ClearanceLetterScreen({ route }) {
  const query = useQuery(`/plans/${route.params.planId}/clearance-letter`);
  return (
    <Screen title="Clearance letter" subtitle={query.data?.customerName} scroll={false}>
      {query.error?.code === 'plan_not_completed' ? (
        <EmptyState icon="ribbon-outline" title="Not cleared" message={query.error.message} />
      ) : (
        <CustomerDocument title="Clearance letter" query={query} />
      )}
    </Screen>
  );
}
