import { formatDay } from '@qistwar/core/days.js';
import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { RowList } from '../../components/RowList.js';
import { showErrorToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { saveChange } from '../../stores/saveChange.js';

const PAGE_SIZE = 10;

function UnverifiedEntryRow({ entry }) {
  const { amount, unverifiedAmount } = entry;
  const title = `${formatRupees(unverifiedAmount)} · ${PAYMENT_METHOD_LABELS[entry.method]}`;
  const verifyEntry = () =>
    saveChange({ path: `/cash/entries/${entry.id}/verify` }).catch(showErrorToast);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatDay(entry.date),
        entry.customerName,
        entry.reference,
        `by ${entry.memberName}`,
        unverifiedAmount < amount &&
          `entered as ${formatRupees(amount)}, less ${formatRupees(amount - unverifiedAmount)} reversed`,
      ])}
      action={
        <Button
          size="small"
          variant="tint"
          icon="checkmark"
          title="Seen"
          aria-label={`Seen: ${title}`}
          onPress={verifyEntry}
        />
      }
    />
  );
}

/** The team's bank and wallet entries, of any day, that the owner has yet to find in the account. */
export function UnverifiedEntriesCard() {
  const { items, hasMore, loadMore } = usePagedQuery('/cash/entries', {
    unverified: true,
    limit: PAGE_SIZE,
  });
  if (items.length === 0) return null;
  return (
    <Card title="Bank and wallet entries to tick">
      <Text variant="caption">Tick each one when you see the money in the account.</Text>
      <RowList>
        {items.map((entry) => (
          <UnverifiedEntryRow key={entry.id} entry={entry} />
        ))}
      </RowList>
      {hasMore && <Button variant="secondary" size="small" title="Show more" onPress={loadMore} />}
    </Card>
  );
}
