import { formatDateTime } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { Avatar } from '../../components/Avatar.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { OPERATIONS } from '../../stores/outbox/operations/index.js';
import { isPending } from '../../stores/outbox/outboxItem.js';
import { OutboxItemActions } from './OutboxItemActions.js';

const STATUS_APPEARANCES = {
  queued: { label: 'Not sent yet', tone: 'warning' },
  refused: { label: 'Not accepted', tone: 'danger' },
  holding: {
    label: 'Going to the owner',
    tone: 'danger',
    advice: 'Keep the money. The owner will be asked what to do with it.',
  },
  held: {
    label: 'Held for review',
    tone: 'danger',
    advice: 'The owner will apply it to a plan or record it as returned.',
  },
};

export function OutboxItemCard({ item }) {
  const { icon, describe } = OPERATIONS[item.op];
  const { label, tone, advice } = STATUS_APPEARANCES[item.status];
  return (
    <Card footer={!isPending(item) && <OutboxItemActions item={item} />}>
      <View className="flex-row items-center gap-3">
        <Avatar icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="strong">{describe(item.payload)}</Text>
          {item.label ? <Text variant="caption">{item.label}</Text> : null}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={label} tone={tone} />
        <Text variant="caption">{formatDateTime(item.createdAt)}</Text>
      </View>
      {item.status !== 'queued' && <Notice tone="danger" title={item.refusal} message={advice} />}
      {item.status === 'queued' && item.lastError ? (
        <Text variant="small">{`Tried ${formatCount(item.attempts, 'time')}: ${item.lastError}`}</Text>
      ) : null}
    </Card>
  );
}
