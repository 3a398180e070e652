import { RISK_BAND_LABELS } from '@qistwar/core/labels.js';
import { formatAmount } from '@qistwar/core/money.js';
import { useRef, useState } from 'react';
import { AddButton } from '../../components/AddButton.js';
import { CustomerRow } from '../../components/customers/CustomerRow.js';
import { CustomersEmptyState } from '../../components/customers/CustomersEmptyState.js';
import { useListKeyboard } from '../../components/customers/useListKeyboard.js';
import { usePersonSearch } from '../../components/customers/usePersonSearch.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { PagedList } from '../../components/PagedList.js';
import { PillFilter } from '../../components/PillFilter.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SplitView } from '../../components/SplitView.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { CustomerPane } from './CustomerPane.js';
import { RelatedListLinks } from './RelatedListLinks.js';

const FILTER_OPTIONS = buildOptions({
  all: 'All',
  ...RISK_BAND_LABELS,
  blacklisted: 'Blacklisted',
});

function getFilterParams(filter) {
  if (filter === 'all') return {};
  return filter === 'blacklisted' ? { blacklisted: true } : { band: filter };
}

export function CustomersScreen({ navigation, route }) {
  const isWide = useIsWide();
  const canEdit = usePermission('editAccounts');
  const listRef = useRef(null);
  const splitViewRef = useRef(null);
  const [filter, setFilter] = useState('all');
  const customerCount = useQuery('/customers/count').data?.count;
  const selectedId = isWide ? route.params?.customerId : undefined;
  const selectCustomer = (customer) => navigation.setParams({ customerId: customer.id });

  function openCustomer(customer) {
    if (isWide) {
      selectCustomer(customer);
      splitViewRef.current.focusSecondary();
    } else {
      navigation.navigate('CustomerDetail', { customerId: customer.id });
    }
  }

  function openMatch(matches) {
    const hasMatchToOpen = isWide ? matches.length > 0 : matches.length === 1;
    if (!hasMatchToOpen) return;
    openCustomer(matches.find(({ id }) => id === selectedId) ?? matches[0]);
  }

  const { query, searchTerm, fieldProps, clearSearch } = usePersonSearch({
    path: '/customers',
    params: getFilterParams(filter),
    onSubmit: openMatch,
  });
  const keyboardProps = useListKeyboard({
    listRef,
    items: query.items,
    selectedId,
    onSelect: selectCustomer,
    onEscape: clearSearch,
  });
  const isFiltered = searchTerm !== '' || filter !== 'all';
  const hasNoCustomers = !isFiltered && customerCount === 0;
  const isSearchRequested = Boolean(route.params?.startSearch);

  function startRequestedSearch() {
    clearSearch();
    setFilter('all');
    navigation.setParams({ startSearch: undefined });
  }

  return (
    <Screen
      variant="tab"
      title="Customers"
      width="full"
      scroll={false}
      right={
        <>
          {customerCount > 0 && (
            <Text className="mr-1 font-medium text-muted">{formatAmount(customerCount)} total</Text>
          )}
          {isWide && <RelatedListLinks />}
          {canEdit && (
            <AddButton label="Add customer" onPress={() => navigation.navigate('CustomerForm')} />
          )}
        </>
      }
      toolbar={
        !hasNoCustomers && (
          <View className={isWide ? 'flex-row items-start gap-5' : 'gap-3'}>
            <SearchField
              label="Search customers"
              placeholder="Name, CNIC, phone, khata, IMEI"
              className={isWide ? 'w-[340px]' : ''}
              autoFocus={isSearchRequested}
              onFocus={isSearchRequested ? startRequestedSearch : undefined}
              {...fieldProps}
              {...keyboardProps}
            />
            <PillFilter
              label="Filter"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
              className={isWide ? 'flex-1 pt-0.5' : ''}
            />
          </View>
        )
      }
    >
      <SplitView
        ref={splitViewRef}
        fixed="primary"
        primary={
          <PagedList
            ref={listRef}
            query={query}
            resetKey={`${filter} ${searchTerm}`}
            header={!isWide && !isFiltered && <RelatedListLinks />}
            empty={<CustomersEmptyState isFiltered={isFiltered} />}
            renderItem={(customer) => (
              <CustomerRow
                customer={customer}
                isSelected={customer.id === selectedId}
                onPress={() => openCustomer(customer)}
              />
            )}
          />
        }
        secondary={
          !hasNoCustomers && (
            <CustomerPane
              customerId={selectedId}
              onDeleted={() => navigation.setParams({ customerId: undefined })}
            />
          )
        }
      />
    </Screen>
  );
}
