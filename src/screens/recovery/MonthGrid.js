import { addMonths } from '@qistwar/core/days.js';
import { formatAmount } from '@qistwar/core/money.js';
import { formatMonth, getMonthOfDay, listMonthWeeks } from '@qistwar/core/rounds/calendar.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useHasNarrowPanes } from '../../hooks/useHasNarrowPanes.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { CountChip, DayCell } from './DayCell.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function MonthHeader({ today, selectedDay, onSelectDay }) {
  function moveMonth(monthCount) {
    const firstDay = addMonths(selectedDay, monthCount, 1);
    onSelectDay(getMonthOfDay(firstDay) === getMonthOfDay(today) ? today : firstDay);
  }

  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text role="heading" aria-level={2} aria-live="polite" variant="strong" className="flex-1">
        {formatMonth(getMonthOfDay(selectedDay))}
      </Text>
      {selectedDay !== today && (
        <Button title="Today" variant="ghost" size="small" onPress={() => onSelectDay(today)} />
      )}
      <IconButton icon="chevron-back" label="Previous month" onPress={() => moveMonth(-1)} />
      <IconButton icon="chevron-forward" label="Next month" onPress={() => moveMonth(1)} />
    </View>
  );
}

function MonthCounts({ days }) {
  const dueCount = sumBy(days, 'due');
  const overdueCount = sumBy(days, 'overdue');
  if (dueCount + overdueCount === 0) return <Text variant="small">Nothing due in this month</Text>;
  return (
    <>
      {dueCount > 0 && <CountChip label={`${formatAmount(dueCount)} due`} />}
      {overdueCount > 0 && <CountChip label={`${formatAmount(overdueCount)} overdue`} isOverdue />}
      <Text variant="small">in this month</Text>
    </>
  );
}

/**
 * The month of `selectedDay`. `days` is the list of GET /calendar, and is absent while it loads.
 * A pressed day that has installments calls `onOpenDay` instead of `onSelectDay`.
 */
export function MonthGrid({ days, today, selectedDay, onSelectDay, onOpenDay }) {
  const hasNarrowPanes = useHasNarrowPanes();
  // In a narrower pane, a day's amount does not fit on one line of its cell.
  const isLarge = useIsWide() && !hasNarrowPanes;
  const totalsByDay = keyBy(days, 'date');

  function renderDay(day, weekdayIndex) {
    return (
      <View key={weekdayIndex} className="flex-1">
        {day && (
          <DayCell
            day={day}
            totals={totalsByDay[day]}
            isToday={day === today}
            isSelected={day === selectedDay}
            isLarge={isLarge}
            onSelect={totalsByDay[day] ? onOpenDay : onSelectDay}
          />
        )}
      </View>
    );
  }

  return (
    <Card bodyClassName={isLarge ? 'gap-1 p-2' : 'gap-0 px-0 py-1'}>
      <MonthHeader today={today} selectedDay={selectedDay} onSelectDay={onSelectDay} />
      <View aria-hidden className="flex-row px-1 pb-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="small" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {listMonthWeeks(getMonthOfDay(selectedDay)).map((week, weekIndex) => (
        <View
          key={weekIndex}
          className={isLarge ? 'flex-row border-t border-line px-1 pt-1' : 'flex-row px-1'}
        >
          {week.map(renderDay)}
        </View>
      ))}
      <View className="min-h-8 flex-row items-center justify-center gap-2">
        {days && <MonthCounts days={days} />}
      </View>
    </Card>
  );
}
