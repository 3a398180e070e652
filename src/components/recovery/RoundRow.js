import { groupRoundItems } from '@qistwar/core/rounds/round.js';
import { EmptyState } from '../EmptyState.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { RoundCard } from './RoundCard.js';

/** Returns a round's items in order. The first item of each group carries it as `group`. */
export function listRoundRows(items) {
  return groupRoundItems(items).flatMap((group) =>
    group.items.map((item, index) => (index === 0 ? { ...item, group } : item)),
  );
}

function GroupHeading({ group: { key, title, items } }) {
  return (
    <View className="mt-2 flex-row items-baseline gap-3">
      <Text
        role="heading"
        aria-level={2}
        variant="strong"
        tone={key === 'broken' ? 'danger' : undefined}
        className="flex-1"
      >
        {title}
      </Text>
      <Text variant="caption">
        {items.filter((item) => item.isDone).length} of {items.length}
      </Text>
    </View>
  );
}

export function RoundRow({ row: { group, ...item }, today }) {
  return (
    <View className="gap-3">
      {group && <GroupHeading group={group} />}
      <RoundCard item={item} today={today} />
    </View>
  );
}

export function EmptyRound(actionProps) {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="Nobody to visit today"
      message="Accounts join the round when an installment or a promise falls due."
      {...actionProps}
    />
  );
}
