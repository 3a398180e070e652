import { listRowsToRemind } from '@qistwar/core/messages/reminders.js';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useEffectEvent, useState } from 'react';

/** Steps through the customers of a paged list of installments who were not reminded today. */
export function useReminderQueue({ items, hasMore, loadMore }, today) {
  const [steps, setSteps] = useState([]);
  const handledIds = new Set(steps.map((step) => step.customerId));
  const unhandledRows = uniqBy(items, 'customer.id').filter(
    (row) => !handledIds.has(row.customer.id),
  );
  const waitingRows = listRowsToRemind(unhandledRows, today);
  const [currentRow] = waitingRows;
  const needsNextPage = hasMore && waitingRows.length <= 1;

  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, items.length]);

  const sentCount = steps.filter((step) => step.isSent).length;
  return {
    currentRow,
    isFinished: !currentRow && !hasMore,
    handledCount: steps.length,
    totalCount: steps.length + waitingRows.length,
    sentCount,
    skippedCount: steps.length - sentCount,
    alreadyRemindedCount: unhandledRows.length - waitingRows.length,
    advanceQueue: ({ isSent }) =>
      setSteps([...steps, { customerId: currentRow.customer.id, isSent }]),
  };
}
