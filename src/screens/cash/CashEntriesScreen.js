import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { CashEntryRow } from './CashEntryRow.js';
import { DayStepper, useSelectedDay } from './DayStepper.js';

export function CashEntriesScreen({ route }) {
  const memberId = route.params?.memberId;
  const date = useSelectedDay();
  const query = usePagedQuery('/cash/entries', { memberId, date });
  return (
    <Screen
      title="Money taken"
      subtitle={memberId && query.items[0]?.memberName}
      width="form"
      scroll={false}
      toolbar={<DayStepper />}
    >
      <PagedList
        query={query}
        resetKey={date}
        width="form"
        empty={
          <EmptyState
            icon="wallet-outline"
            title="Nothing on this day"
            message="Choose another day to see its payments, advances and hand-overs."
          />
        }
        renderItem={(entry) => (
          <Card bodyClassName="py-1">
            <CashEntryRow entry={entry} />
          </Card>
        )}
      />
    </Screen>
  );
}
