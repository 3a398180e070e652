import { formatAmount } from '@qistwar/core/money.js';
import { useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

/** Lists `notes` (`{ row, message }`), which are the first of `totalCount`, a few at a time. */
export function RowNotesCard({ title, description, tone, notes, totalCount, children }) {
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  if (totalCount === 0) return null;
  const unlistedCount = totalCount - notes.length;

  return (
    <Card title={title} action={<Badge label={formatAmount(totalCount)} tone={tone} />}>
      <Text variant="caption">{description}</Text>
      {notes.slice(0, shownCount).map(({ row, message }, index) => (
        <View key={index} className="flex-row gap-3 border-t border-line pt-3">
          <Text variant="label" tone={tone} className="min-w-12 font-semibold">
            Row {row}
          </Text>
          <Text selectable className="flex-1 text-sm">
            {message}
          </Text>
        </View>
      ))}
      {notes.length > shownCount && (
        <Button
          variant="secondary"
          size="small"
          title="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {notes.length <= shownCount && unlistedCount > 0 && (
        <Text variant="caption">And {formatAmount(unlistedCount)} more.</Text>
      )}
      {children}
    </Card>
  );
}
