import { isDay } from '@qistwar/core/days.js';
import { useCallback } from 'react';
import { joinDetails } from '../../components/bidiText.js';
import { useRecoveryFilter } from '../../components/recovery/useRecoveryFilter.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useToday } from '../../hooks/useToday.js';
import { CalendarTab } from './CalendarTab.js';
import { describeFilter } from './describeFilter.js';
import { FilterButton } from './FilterButton.js';
import { OverdueTab } from './OverdueTab.js';
import { RoundTab } from './RoundTab.js';
import { useEmptyAction } from './useEmptyAction.js';

const TABS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'round', label: 'Round' },
];

export function RecoveryScreen({ navigation, route: { params = {} } }) {
  const today = useToday();
  const isWide = useIsWide();
  const { filter, setFilter, options } = useRecoveryFilter();
  const emptyAction = useEmptyAction(filter, setFilter);
  const tab = TABS.some(({ value }) => value === params.tab) ? params.tab : 'calendar';
  const selectDay = useCallback(
    (date) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );

  const tabControl = (
    <SegmentedControl
      label="View"
      options={TABS}
      value={tab}
      onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      className={isWide && 'w-panel'}
    />
  );

  return (
    <Screen
      variant="tab"
      title="Recovery"
      subtitle={joinDetails(describeFilter(filter, options.members))}
      right={
        <>
          {isWide && tabControl}
          <FilterButton filter={filter} options={options} onChange={setFilter} />
        </>
      }
      toolbar={!isWide && tabControl}
      scroll={false}
    >
      {tab === 'calendar' && (
        <CalendarTab
          filter={filter}
          emptyAction={emptyAction}
          today={today}
          selectedDay={isDay(params.date) ? params.date : today}
          onSelectDay={selectDay}
        />
      )}
      {tab === 'overdue' && <OverdueTab filter={filter} emptyAction={emptyAction} />}
      {tab === 'round' && <RoundTab filter={filter} emptyAction={emptyAction} />}
    </Screen>
  );
}
