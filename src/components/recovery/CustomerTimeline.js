import { formatDateTime, formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { twMerge } from 'tailwind-merge';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { Avatar } from '../Avatar.js';
import { Badge } from '../Badge.js';
import { joinDetails } from '../bidiText.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { UnsentBadge } from '../offline/UnsentBadge.js';
import { QueryView } from '../QueryView.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { describeTimelineEntry } from './describeTimelineEntry.js';

const PAGE_SIZE = 10;

/** A back-dated entry shows no time, because it was recorded on another day. */
function formatEntryTime({ date, recordedAt }) {
  return getBusinessDay(recordedAt) === date ? formatDateTime(recordedAt) : formatDay(date);
}

function TimelineEntry({ entry, isLast }) {
  const { icon, tone, title, details, badge } = describeTimelineEntry(entry);
  const detailText = joinDetails(details);
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <Avatar icon={icon} tone={tone} size={36} />
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={twMerge('flex-1 gap-0.5 pt-1.5', !isLast && 'pb-4')}>
        <Text className={twMerge('font-medium', entry.deletedAt && 'text-muted line-through')}>
          {title}
        </Text>
        {detailText ? (
          <Text variant="caption" tone="neutral">
            {detailText}
          </Text>
        ) : null}
        <Text variant="small">{joinDetails([formatEntryTime(entry), entry.memberName])}</Text>
        {badge && <Badge label={badge} tone={tone} className="mt-1" />}
        {entry.isPending && <UnsentBadge className="mt-1" />}
      </View>
    </View>
  );
}

/** A customer's sales, payments, reminders, visits and promises, latest first. */
export function CustomerTimeline({ customerId }) {
  const query = usePagedQuery(`/customers/${customerId}/timeline`, { limit: PAGE_SIZE });

  function renderEntries({ items, isPartial }) {
    return (
      <>
        {items.length > 0 && (
          <View role="list" aria-label="Timeline">
            {items.map((entry, index) => (
              <TimelineEntry key={entry.id} entry={entry} isLast={index === items.length - 1} />
            ))}
          </View>
        )}
        {isPartial && (
          <Text variant="caption">Connect to the internet to see the earlier history.</Text>
        )}
        {!isPartial && items.length === 0 && (
          <Text variant="caption">Sales, payments, reminders and visits will appear here.</Text>
        )}
        {query.hasMore && (
          <Button title="Show earlier" variant="secondary" size="small" onPress={query.loadMore} />
        )}
      </>
    );
  }

  return (
    <Card title="Timeline">
      <QueryView query={query} skeletonRowCount={2}>
        {renderEntries}
      </QueryView>
    </Card>
  );
}
