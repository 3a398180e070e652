import { EmptyState } from '../../components/EmptyState.js';
import { CustomerDetail } from './CustomerDetail.js';

/** The pane beside the customer list in a wide window. */
export function CustomerPane({ customerId, onDeleted }) {
  if (customerId) {
    return <CustomerDetail key={customerId} customerId={customerId} onDeleted={onDeleted} />;
  }
  return (
    <EmptyState
      icon="person-outline"
      tone="neutral"
      title="Choose a customer"
      message="Type to search, move with ↑ and ↓, and press Enter to open. Ctrl+K returns to this search from any page."
    />
  );
}
