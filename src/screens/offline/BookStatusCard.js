import { formatDateTime } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useBookStatus } from '../../hooks/useBookStatus.js';

export function BookStatusCard() {
  const book = useBookStatus();
  return (
    <Card title="Available offline">
      {book ? (
        <>
          <DetailRow label="On this device" value={formatCount(book.accountCount, 'account')} />
          <DetailRow label="Last updated" value={formatDateTime(book.syncedAt)} />
        </>
      ) : (
        <Text variant="caption">
          The accounts are not on this device yet. Stay connected for a moment to get them.
        </Text>
      )}
      {book?.isPartial && (
        <Notice
          tone="warning"
          message="The shop has more accounts than fit on this device. It keeps yours and those due soonest; the others need a connection."
        />
      )}
    </Card>
  );
}
