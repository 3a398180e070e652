import { formatDateTime } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Money } from '../../components/Money.js';
import { QueryView } from '../../components/QueryView.js';
import { Text } from '../../components/Text.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { confirmUndoImport } from './confirmUndoImport.js';

function UndoControl({ record }) {
  if (record.undoneAt) return <Badge label="Undone" tone="neutral" />;
  if (!record.canUndo) return <Badge label="In use" tone="success" />;
  return (
    <Button
      size="small"
      variant="dangerTint"
      title="Undo"
      aria-label={`Undo ${record.fileName}`}
      onPress={() => confirmUndoImport(record)}
    />
  );
}

function ImportCard({ record }) {
  const footer = (
    <>
      <Money amount={record.balance} variant="strong" className="flex-1" />
      <UndoControl record={record} />
    </>
  );
  return (
    <Card footer={footer} bodyClassName="gap-0.5">
      <Text variant="strong">{record.fileName}</Text>
      <Text variant="caption">
        {formatCount(record.accounts, 'account')} · {formatDateTime(record.createdAt)}
      </Text>
    </Card>
  );
}

export function EarlierImports() {
  const query = usePagedQuery('/imports', { limit: 5 });
  return (
    <QueryView query={query}>
      {() =>
        query.items.length > 0 && (
          <>
            <Text role="heading" aria-level={2} variant="heading" className="pt-2">
              Earlier imports
            </Text>
            {query.items.map((record) => (
              <ImportCard key={record.id} record={record} />
            ))}
            {query.hasMore && (
              <Button variant="secondary" size="small" title="Show more" onPress={query.loadMore} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
