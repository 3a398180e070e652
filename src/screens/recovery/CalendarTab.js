import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { getMonthOfDay } from '@qistwar/core/rounds/calendar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { DueAccountCard } from '../../components/recovery/DueAccountCard.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SplitView } from '../../components/SplitView.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { describeDayCount } from './DayCell.js';
import { ListHeading } from './ListHeading.js';
import { MonthGrid } from './MonthGrid.js';

const describeDay = (totals) =>
  totals ? `${describeDayCount(totals)} · ${formatRupees(totals.amount)}` : 'Nothing due';

export function CalendarTab({ filter, emptyAction, today, selectedDay, onSelectDay }) {
  const isWide = useIsWide();
  const { data: calendar } = useQuery('/calendar', {
    month: getMonthOfDay(selectedDay),
    ...filter,
  });
  const query = usePagedQuery('/installments', { dueDate: selectedDay, ...filter });
  const dayTotals = calendar?.days.find(({ date }) => date === selectedDay);

  const monthGrid = (
    <MonthGrid
      days={calendar?.days}
      today={today}
      selectedDay={selectedDay}
      onSelectDay={onSelectDay}
    />
  );
  const dayList = (
    <PagedList
      query={query}
      header={
        <>
          {!isWide && monthGrid}
          <ListHeading
            title={selectedDay === today ? 'Today' : formatDay(selectedDay)}
            caption={calendar && describeDay(dayTotals)}
            query={query}
          />
        </>
      }
      empty={
        <EmptyState
          icon="calendar-clear-outline"
          title="Nothing to collect"
          message="No unpaid installment falls on this day."
          {...emptyAction}
        />
      }
      renderItem={(installment) => <DueAccountCard installment={installment} isInPanel={isWide} />}
    />
  );

  if (!isWide) return dayList;
  return (
    <SplitView primary={<ScrollBody width="wide">{monthGrid}</ScrollBody>} secondary={dayList} />
  );
}
