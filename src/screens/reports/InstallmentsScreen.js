import { formatDay, isDay } from '@qistwar/core/days.js';
import { formatRange } from '@qistwar/core/reports/ranges.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { DueAccountCard } from '../../components/recovery/DueAccountCard.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useToday } from '../../hooks/useToday.js';

/** The unpaid installments behind a figure, oldest first. */
export function InstallmentsScreen({ navigation, route: { params = {} } }) {
  const today = useToday();
  const dueFrom = isDay(params.dueFrom) ? params.dueFrom : undefined;
  const dueTo = isDay(params.dueTo) ? params.dueTo : today;
  const query = usePagedQuery('/installments', { dueFrom, dueTo });
  const rangeText = dueFrom
    ? formatRange({ from: dueFrom, to: dueTo })
    : `up to ${formatDay(dueTo)}`;

  return (
    <Screen title="Unpaid installments" subtitle={`Due ${rangeText}`} scroll={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title="Nothing is owed"
            message="No unpaid installment falls on these days."
            actionLabel="See open plans"
            onAction={() => navigation.navigate('Plans', { open: true })}
          />
        }
        renderItem={(installment) => <DueAccountCard installment={installment} />}
      />
    </Screen>
  );
}
