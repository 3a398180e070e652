import { useRef, useState } from 'react';
import { CustomerRow } from '../../components/customers/CustomerRow.js';
import { CustomersEmptyState } from '../../components/customers/CustomersEmptyState.js';
import { useListKeyboard } from '../../components/customers/useListKeyboard.js';
import { usePersonSearch } from '../../components/customers/usePersonSearch.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useIsWide } from '../../hooks/useIsWide.js';

/** At a desk, the arrow keys move the highlight and Enter picks the highlighted customer. */
export function PayerSearch({ onPick }) {
  const isWide = useIsWide();
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const findHighlighted = (customers) =>
    customers.find(({ id }) => id === selectedId) ?? customers[0];

  const { query, searchTerm, fieldProps, clearSearch } = usePersonSearch({
    path: '/customers',
    onSubmit(matches) {
      if (isWide ? matches.length > 0 : matches.length === 1) onPick(findHighlighted(matches));
    },
  });
  const highlightedId = isWide ? findHighlighted(query.items)?.id : undefined;
  const keyboardProps = useListKeyboard({
    listRef,
    items: query.items,
    selectedId: highlightedId,
    onSelect: (customer) => setSelectedId(customer.id),
    onEscape: clearSearch,
  });

  return (
    <Screen
      title="Record payment"
      subtitle="Who is paying?"
      width="form"
      scroll={false}
      toolbar={
        <SearchField
          label="Search customers"
          placeholder="Name, CNIC, phone, khata, IMEI"
          autoFocus
          {...fieldProps}
          {...keyboardProps}
        />
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        width="form"
        resetKey={searchTerm}
        empty={<CustomersEmptyState isFiltered={searchTerm !== ''} />}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === highlightedId}
            onPress={() => onPick(customer)}
          />
        )}
      />
    </Screen>
  );
}
