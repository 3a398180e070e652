import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { usePendingItems, useRefusedItems } from '../../hooks/useOutbox.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { BookStatusCard } from './BookStatusCard.js';
import { OutboxItemCard } from './OutboxItemCard.js';

export function OutboxScreen() {
  const { reconnect } = useWorkspace();
  const pendingItems = usePendingItems();
  const items = [...useRefusedItems(), ...pendingItems];
  const hasPendingItems = pendingItems.length > 0;

  return (
    <Screen
      title="Unsent changes"
      width="form"
      footer={
        hasPendingItems && (
          <Button title="Send now" icon="cloud-upload-outline" onPress={reconnect} />
        )
      }
    >
      {hasPendingItems && (
        <Text variant="caption">
          These are safe on this device, and are sent by themselves when there is a connection.
        </Text>
      )}
      {items.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title="Everything is sent"
          message="Payments, customers and visits saved without a connection wait here."
        />
      )}
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
      <BookStatusCard />
    </Screen>
  );
}
