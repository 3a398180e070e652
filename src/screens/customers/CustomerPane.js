import { EmptyState } from '../../components/EmptyState.js';
import { View } from '../../components/View';
import { CustomerDetail } from './CustomerDetail.js';

/** The pane beside the customer list in a wide window. */
export function CustomerPane({ ref, customerId, onDeleted, onEscape }) {
  function handleKeyDown({ key, target, currentTarget }) {
    // Key events of the pane's dialogs also bubble here, through their portals.
    if (key === 'Escape' && currentTarget.contains(target)) onEscape();
  }

  return (
    <View className="flex-1" ref={ref} tabIndex={-1} onKeyDown={handleKeyDown}>
      {customerId ? (
        <CustomerDetail key={customerId} customerId={customerId} onDeleted={onDeleted} />
      ) : (
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title="Choose a customer"
          message="Type to search, move with ↑ and ↓, and press Enter to open. Ctrl+K returns to this search from any page."
        />
      )}
    </View>
  );
}
