import { formatDay, getDayOfMonth } from '@qistwar/core/days.js';
import { formatAmount } from '@qistwar/core/money.js';
import { twMerge } from 'tailwind-merge';
import { memoByValue } from '../../components/memoByValue.js';
import { Money } from '../../components/Money.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable';
import { View } from '../../components/View';

// Seven columns share a phone's width, so their text cannot grow as far as other text.
const MAX_CELL_FONT_SCALE = 1.2;

export function describeDayCount({ due, overdue }) {
  return overdue > 0 ? `${formatAmount(overdue)} overdue` : `${formatAmount(due)} due`;
}

/** Overdue is solid and due is tinted, so that they differ by more than their hue. */
export function CountChip({ label, isOverdue = false }) {
  return (
    <View
      className={twMerge(
        'min-w-6 rounded-full px-1.5 py-px',
        isOverdue ? 'bg-danger' : 'bg-warning-tint',
      )}
    >
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        className={twMerge(
          'text-center font-semibold text-xs',
          isOverdue ? 'text-white' : 'text-warning',
        )}
      >
        {label}
      </Text>
    </View>
  );
}

export const DayCell = memoByValue(function DayCell({
  day,
  totals,
  isToday,
  isSelected,
  isLarge,
  onSelect,
}) {
  const labelParts = [
    formatDay(day),
    isToday && 'today',
    totals && describeDayCount(totals),
    isSelected && 'selected',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(day)}
      className={twMerge(
        'grow items-center rounded-xl border',
        isLarge ? 'min-h-24 gap-1 py-2' : 'min-h-12 py-0.5',
        isSelected ? 'border-primary bg-primary-tint' : 'border-transparent bg-transparent',
      )}
    >
      <Text
        variant={isLarge ? 'body' : 'label'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        className={isToday && 'font-bold text-primary-pressed underline'}
      >
        {getDayOfMonth(day)}
      </Text>
      {totals && <CountChip label={totals.due + totals.overdue} isOverdue={totals.overdue > 0} />}
      {totals && isLarge && (
        <Money amount={totals.amount} variant="small" tone="neutral" className="text-center" />
      )}
    </Touchable>
  );
});
