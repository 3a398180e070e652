import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { getMonthOfDay } from '@qistwar/core/rounds/calendar.js';
import { useCallback, useRef } from 'react';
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

// A typical card, down to its buttons.
const FIRST_CARD_HEIGHT = 220;

/** Scrolls the PagedList `list` past as little of the month above it as shows its first card. */
function revealFirstCard(list) {
  const offset = list.getFirstItemOffset() + FIRST_CARD_HEIGHT - list.getWindowSize().height;
  if (offset > 0) list.scrollToOffset({ offset, animated: true });
}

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
  const listRef = useRef(null);
  const splitViewRef = useRef(null);
  const openDay = useCallback(
    (day) => {
      onSelectDay(day);
      revealFirstCard(listRef.current);
      splitViewRef.current?.focusSecondary();
    },
    [onSelectDay],
  );

  const monthGrid = (
    <MonthGrid
      days={calendar?.days}
      today={today}
      selectedDay={selectedDay}
      onSelectDay={onSelectDay}
      onOpenDay={openDay}
    />
  );
  const dayList = (
    <PagedList
      ref={listRef}
      query={query}
      // In a narrow window the month is part of the list, and `revealFirstCard` scrolls it.
      resetKey={isWide ? selectedDay : undefined}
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
    <SplitView
      ref={splitViewRef}
      primary={<ScrollBody width="wide">{monthGrid}</ScrollBody>}
      secondary={dayList}
    />
  );
}
