import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { DueAccountCard } from '../../components/recovery/DueAccountCard.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { ListHeading } from './ListHeading.js';

// Each row is over a kilobyte, and a phone shows three at a time.
const PAGE_SIZE = 20;

export function OverdueTab({ filter, emptyAction }) {
  const query = usePagedQuery('/installments', {
    status: 'overdue',
    oldestOnly: true,
    limit: PAGE_SIZE,
    ...filter,
  });
  return (
    <PagedList
      query={query}
      resetKey={JSON.stringify(filter)}
      header={
        query.items.length > 0 && (
          <ListHeading title="Overdue accounts" caption="Most days late first" query={query} />
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nothing is overdue"
          message="An installment appears here the day after it was due."
          {...emptyAction}
        />
      }
      renderItem={(installment) => <DueAccountCard installment={installment} showsArrears />}
    />
  );
}
