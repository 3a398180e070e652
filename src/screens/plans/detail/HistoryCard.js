import { formatDateTime } from '@qistwar/core/days.js';
import { PLAN_EVENT_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import sortBy from 'lodash/sortBy.js';
import { isolateText, joinDetails } from '../../../components/bidiText.js';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { View } from '../../../components/View';
import { describeEvent } from './describeEvent.js';

/** Returns `{ title, description, time, memberName }` for each change to a plan, newest first. */
function listHistoryEntries(plan) {
  const creation = {
    title: plan.importId ? 'Imported' : 'Created',
    time: plan.createdAt,
    memberName: plan.createdByName,
  };
  const events = plan.events.map((event) => ({
    title: PLAN_EVENT_LABELS[event.kind],
    description: describeEvent(event),
    time: event.createdAt,
    memberName: event.createdByName,
  }));
  const deletions = plan.payments
    .filter((payment) => payment.deletedAt)
    .map((payment) => ({
      title: `Payment of ${formatRupees(payment.amount)} deleted`,
      description: `Reason: ${isolateText(payment.deleteReason)}`,
      time: payment.deletedAt,
      memberName: payment.deletedByName,
    }));
  return sortBy([creation, ...events, ...deletions], 'time').reverse();
}

function HistoryEntry({ entry, isLast }) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1.5 pt-1.5">
        <View className="h-2 w-2 rounded-full bg-primary" />
        {!isLast && <View className="w-px flex-1 bg-line" />}
      </View>
      <View className={isLast ? 'flex-1 gap-0.5' : 'flex-1 gap-0.5 pb-3'}>
        <Text variant="label">{entry.title}</Text>
        {entry.description && (
          <Text variant="caption" tone="neutral">
            {entry.description}
          </Text>
        )}
        <Text variant="small">{joinDetails([formatDateTime(entry.time), entry.memberName])}</Text>
      </View>
    </View>
  );
}

export function HistoryCard({ plan }) {
  const entries = listHistoryEntries(plan);
  return (
    <Card title="History">
      <View>
        {entries.map((entry, index) => (
          <HistoryEntry key={index} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}
