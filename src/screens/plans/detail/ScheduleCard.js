import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { Card } from '../../../components/Card.js';
import { InstallmentList } from '../../../components/plans/InstallmentList.js';
import { ShowAllButton } from '../../../components/ShowAllButton.js';
import { Text } from '../../../components/Text.js';
import { useIsWide } from '../../../hooks/useIsWide.js';

const COLLAPSED_ROW_COUNTS = { narrow: 6, wide: 12 };

/** A long schedule is collapsed to the rows from the last paid installment on. */
export function ScheduleCard({ installments }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = COLLAPSED_ROW_COUNTS[useIsWide() ? 'wide' : 'narrow'];
  if (installments.length === 0) return null;

  const paidCount = installments.filter(({ status }) => status === 'paid').length;
  const hiddenCount = Math.max(0, installments.length - rowCount);
  const startIndex = clamp(paidCount - 1, 0, hiddenCount);
  const rows = isExpanded ? installments : installments.slice(startIndex, startIndex + rowCount);

  return (
    <Card
      title="Schedule"
      action={
        <Text variant="caption">
          {paidCount} of {installments.length} paid
        </Text>
      }
    >
      <InstallmentList installments={rows} />
      {hiddenCount > 0 && (
        <ShowAllButton
          totalCount={installments.length}
          pluralName="installments"
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Card>
  );
}
