import { formatDay } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { twMerge } from 'tailwind-merge';
import { TONES } from '../../styles/tones.js';
import { Badge } from '../Badge.js';
import { joinDetails } from '../bidiText.js';
import { Money } from '../Money.js';
import { STATUS_TONES, StatusBadge } from '../StatusBadge.js';
import { Text } from '../Text.js';
import { View } from '../View';

function InstallmentRow({ installment, isFirst, isPreview }) {
  const { seq, dueDate, amount, paid, outstanding, status, daysLate } = installment;
  // On a closed plan an unpaid installment keeps its last status, but is no longer owed.
  const isWaived = paid < amount && outstanding === 0;
  const tone = isWaived ? 'neutral' : STATUS_TONES[status];
  const isDateOnly = isPreview && status === 'pending';
  const progress = joinDetails([
    paid > 0 && paid < amount && `${formatRupees(paid)} paid`,
    outstanding > 0 && daysLate > 0 && `${formatCount(daysLate, 'day')} late`,
  ]);

  return (
    <View
      role="listitem"
      className={twMerge('flex-row items-center gap-3 border-line py-2.5', !isFirst && 'border-t')}
    >
      <View
        className={twMerge('h-7 w-7 items-center justify-center rounded-full', TONES[tone].tint)}
      >
        <Text variant="small" tone={tone} allowFontScaling={false} className="font-semibold">
          {seq}
        </Text>
      </View>
      <View className="flex-1">
        <Money amount={amount} variant="label" className="font-semibold" />
        {!isDateOnly && <Text variant="caption">{formatDay(dueDate)}</Text>}
        {progress ? (
          <Text variant="small" tone={tone}>
            {progress}
          </Text>
        ) : null}
      </View>
      {isDateOnly && <Text variant="caption">{formatDay(dueDate)}</Text>}
      {isWaived && <Badge label="Closed" />}
      {!isDateOnly && !isWaived && <StatusBadge status={status} />}
    </View>
  );
}

/** With `isPreview`, a pending installment takes one line and has no status badge. */
export function InstallmentList({ installments, isPreview = false }) {
  return (
    <View role="list" aria-label="Installments" className="-my-2.5">
      {installments.map((installment, index) => (
        <InstallmentRow
          key={installment.seq}
          installment={installment}
          isFirst={index === 0}
          isPreview={isPreview}
        />
      ))}
    </View>
  );
}
