import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.js';

/** Replaces the page of a customer who was added offline and then refused by the server. */
export function RefusedCustomerState({ outboxItem }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This customer was not accepted"
      message={outboxItem.lastError}
      actionLabel="Correct their details"
      onAction={() => navigation.navigate('CustomerForm', { outboxItemId: outboxItem.id })}
    />
  );
}
